import { StyleSheet, View } from "react-native";

import { layout, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";

export function FigureRow({ figures }: { figures: { label: string; value: string | number }[] }) {
  return (
    <Card style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={[layout.centered, styles.figure]}>
          <AppText variant="stem">{value}</AppText>
          <AppText variant="footnote">{label}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", padding: spacing.md },
  figure: { flexGrow: 1 },
});
