import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { RowContent } from "@/components/ListRow";
import type { Passage } from "@/domain/content";
import { layout, spacing } from "@/theme";

export function PassageCard({
  passage,
  isInitiallyExpanded,
}: {
  passage: Passage;
  isInitiallyExpanded: boolean;
}) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => pressed && layout.pressedDim}
      >
        <RowContent
          title={passage.title}
          subtitle={isExpanded ? "La question est sous le texte" : "Lire le texte"}
          trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
        />
      </Pressable>
      {isExpanded &&
        passage.text
          .split(/\n+/)
          .map((paragraph) => <AppText key={paragraph}>{paragraph}</AppText>)}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
