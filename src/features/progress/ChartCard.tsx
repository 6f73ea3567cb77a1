import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CartesianChartTheme } from "react-native-chart-kit/v2";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { fonts, sizes, spacing, textVariants, useColors } from "@/theme";

export interface ChartFrame {
  width: number;
  height: number;
  theme: CartesianChartTheme;
}

interface ChartCardProps {
  title: string;
  trailing?: ReactNode;
  caption?: string;
  /** Extends the chart over the card's side padding. */
  isFullWidth?: boolean;
  renderChart(frame: ChartFrame): ReactNode;
}

export function ChartCard({ title, trailing, caption, isFullWidth, renderChart }: ChartCardProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const theme: CartesianChartTheme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.outline,
    axis: colors.outline,
    text: colors.text,
    mutedText: colors.secondaryText,
    series: [colors.brand.text],
    typography: { fontFamily: fonts.bold, axisLabelSize: textVariants.footnote.fontSize },
  };
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {trailing}
      </View>
      <View
        testID="chart"
        style={[styles.chart, isFullWidth && styles.fullWidth]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && renderChart({ width, height: sizes.chart, theme })}
      </View>
      {caption !== undefined && <AppText variant="footnote">{caption}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  chart: { minHeight: sizes.chart },
  fullWidth: { marginHorizontal: -spacing.lg },
});
