import { LineChart } from "react-native-chart-kit/v2";

import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import type { SessionSummary } from "@/domain/records";
import { MAX_MARK } from "@/domain/scoring";
import { formatDecimal, formatNumber } from "@/domain/french-numbers";
import { useOpenMockExam } from "@/features/mock-exam/use-open-mock-exam";
import { formatCount } from "@/lib/format";
import { useStudyProgress } from "@/store/use-progress";
import { spacing, textVariants, useColors } from "@/theme";

import { ChartCard } from "./ChartCard";

const MAX_POINT_COUNT = 12;
const AXIS_MARGIN = 2;

function Trend({ averages }: { averages: number[] }) {
  const colors = useColors();
  const change = Math.round(((averages.at(-1) ?? 0) - (averages[0] ?? 0)) * 10) / 10;
  if (change === 0) return null;
  return (
    <AppText variant="strongCaption" color={colors[change > 0 ? "correct" : "incorrect"].text}>
      {`${change > 0 ? "+" : "−"} ${formatCount(Math.abs(change), "point")}`}
    </AppText>
  );
}

/** Plots finished full exams only: the average of a shorter exam is not comparable. */
export function ExamTrendChart({ summaries }: { summaries: SessionSummary[] }) {
  const colors = useColors();
  const openMockExam = useOpenMockExam();
  const { passAverage } = useStudyProgress().blueprint;
  const averages = summaries
    .flatMap((summary) =>
      summary.kind === "MOCK" && summary.format === "FULL" ? (summary.weightedAverage ?? []) : [],
    )
    .slice(0, MAX_POINT_COUNT)
    .reverse();

  if (averages.length === 0) {
    return (
      <ListRow
        title="Examens blancs"
        subtitle="Terminez un examen complet pour suivre votre moyenne."
        leading={<IconTile icon="analytics" />}
        onPress={openMockExam}
      />
    );
  }
  return (
    <ChartCard
      title="Examens blancs"
      trailing={<Trend averages={averages} />}
      caption="Du plus ancien au plus récent."
      renderChart={(frame) => (
        <LineChart
          {...frame}
          accessibilityLabel={`Moyennes des examens blancs : ${averages.map((average) => formatDecimal(average, 2)).join(" ; ")}`}
          data={averages.map((average, index) => ({ label: String(index + 1), average }))}
          xKey="label"
          yKey="average"
          yDomain={[
            Math.max(0, Math.floor(Math.min(passAverage, ...averages)) - AXIS_MARGIN),
            Math.min(MAX_MARK, Math.ceil(Math.max(passAverage, ...averages)) + AXIS_MARGIN),
          ]}
          area
          labelStrategy="hide"
          formatYLabel={(value) => `${formatNumber(value)}  `}
          dots={{ radius: 5, fill: colors.card, stroke: colors.brand.text, strokeWidth: 3 }}
          referenceLines={[
            {
              y: passAverage,
              label: `Moyenne requise : ${passAverage}`,
              labelColor: colors.secondaryText,
              labelFontSize: textVariants.footnote.fontSize,
              labelPlacement: "auto",
              color: colors.secondaryText,
              strokeDasharray: [spacing.xs, spacing.xs],
            },
          ]}
        />
      )}
    />
  );
}
