import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";
import { layout, spacing, useColors, type ToneName } from "@/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

const TONE_ICONS: Record<ToneName, IconName> = {
  brand: "information-circle",
  accent: "bulb",
  correct: "checkmark-circle",
  incorrect: "alert-circle",
  warning: "alert-circle",
};

interface CalloutProps {
  tone: ToneName;
  title?: string;
  message: string;
  /** Has the screen reader say the message when it appears. */
  isAnnounced?: boolean;
  children?: ReactNode;
}

export function Callout({ tone, title, message, isAnnounced, children }: CalloutProps) {
  const colors = useColors();
  useAnnouncement(isAnnounced ? message : null);
  return (
    <Card tone={tone} style={styles.card}>
      <View style={[layout.tightRow, styles.row]}>
        <Icon name={TONE_ICONS[tone]} color={colors[tone].text} />
        <View style={layout.fill}>
          {title !== undefined && (
            <AppText variant="heading" color={colors[tone].text}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color={colors.text}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { alignItems: "flex-start" },
});
