import { Pressable, StyleSheet, View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { G, Rect, Text } from "react-native-svg";

import { SubjectIcon } from "@/components/SubjectIcon";
import type { SubjectProgress } from "@/domain/mastery";
import { formatPercentage } from "@/lib/format";
import { useStackNavigation } from "@/lib/navigation";
import { fonts, layout, sizes, spacing, textVariants, useColors } from "@/theme";

import { ChartCard, type ChartFrame } from "./ChartCard";

/** Leaves room above the highest bar for its label. */
const AXIS_MARGIN_RATIO = 1.1;
const MIN_AXIS_MAXIMUM = 0.5;

interface MasteryBarProps {
  progress: SubjectProgress;
  centerX: number;
  baselineY: number;
  height: number;
}

function MasteryBar({
  progress: { subject, mastery },
  centerX,
  baselineY,
  height,
}: MasteryBarProps) {
  const colors = useColors();
  const barHeight = Math.max(height, spacing.xs);
  const top = baselineY - barHeight;
  return (
    <G>
      <Rect
        x={centerX - sizes.largeIcon / 2}
        y={top}
        width={sizes.largeIcon}
        height={barHeight}
        rx={Math.min(spacing.sm, barHeight / 2)}
        fill={mastery === null ? colors.outline : colors.subjects[subject.id]}
      />
      <Text
        x={centerX}
        y={top - spacing.sm}
        textAnchor="middle"
        fontFamily={fonts.extraBold}
        fontSize={textVariants.footnote.fontSize}
        fill={colors.text}
      >
        {mastery === null ? "—" : formatPercentage(mastery)}
      </Text>
    </G>
  );
}

function SubjectColumn({ subject, mastery }: SubjectProgress) {
  const navigation = useStackNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${subject.name}, ${mastery === null ? "pas encore évaluée" : formatPercentage(mastery)}`}
      onPress={() =>
        navigation.navigate("PracticeSetup", { subjectId: subject.id, filter: { mode: "WEAK" } })
      }
      style={({ pressed }) => [styles.column, pressed && layout.pressedDim]}
    >
      <SubjectIcon subjectId={subject.id} size={sizes.badge} />
    </Pressable>
  );
}

export function MasteryChart({ subjectProgress }: { subjectProgress: SubjectProgress[] }) {
  const data = subjectProgress.map((progress) => ({
    name: progress.subject.name,
    value: progress.mastery ?? 0,
    progress,
  }));

  function renderChart(frame: ChartFrame) {
    const columnWidth = frame.width / data.length;
    return (
      <View>
        <BarChart
          {...frame}
          accessibilityLabel="Graphique de la maîtrise par matière"
          data={data}
          xKey="name"
          yKey="value"
          yDomain={[
            0,
            AXIS_MARGIN_RATIO * Math.max(MIN_AXIS_MAXIMUM, ...data.map(({ value }) => value)),
          ]}
          showXAxisLabels={false}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          renderBar={({ bar }) =>
            bar.raw && (
              <MasteryBar
                progress={bar.raw.progress}
                centerX={(bar.dataIndex + 0.5) * columnWidth}
                baselineY={bar.baselineY}
                height={bar.height}
              />
            )
          }
        />
        <View style={[StyleSheet.absoluteFill, styles.columns]}>
          {subjectProgress.map((progress) => (
            <SubjectColumn key={progress.subject.id} {...progress} />
          ))}
        </View>
      </View>
    );
  }

  return (
    <ChartCard
      title="Maîtrise par matière"
      caption="Touchez une matière pour la travailler."
      isFullWidth
      renderChart={renderChart}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
});
