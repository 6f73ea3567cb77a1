import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { SubjectIcon } from "@/components/SubjectIcon";
import { formatDecimal, formatNumber } from "@/domain/french-numbers";
import type { SessionSummary } from "@/domain/records";
import { getExamTitle, getVerdictLabel } from "@/features/mock-exam/exam-labels";
import { getPracticeTitle } from "@/features/practice/practice-title";
import { formatDate } from "@/lib/format";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { useActions } from "@/store/use-store";

export const HistoryRow = memo(function HistoryRow({ summary }: { summary: SessionSummary }) {
  const navigation = useStackNavigation();
  const { questionBank } = useServices();
  const { loadSession } = useActions();
  const date = formatDate(summary.startedAt);

  async function openSession(): Promise<void> {
    if (await loadSession(summary.id)) navigation.navigate("Session", { sessionId: summary.id });
  }

  if (summary.kind === "PRACTICE") {
    return (
      <ListRow
        title={getPracticeTitle(summary, questionBank)}
        subtitle={summary.status === "DONE" ? date : `${date} · interrompu`}
        leading={<SubjectIcon subjectId={summary.subjectId} />}
        trailing={
          <AppText variant="heading">{`${formatNumber(summary.score)}/${summary.questionCount}`}</AppText>
        }
        onPress={openSession}
      />
    );
  }
  const { weightedAverage, passed } = summary;
  const verdictTone = passed ? "correct" : "incorrect";
  return (
    <ListRow
      title={summary.format === "SINGLE" ? summary.firstPaperName : getExamTitle(summary)}
      subtitle={date}
      trailing={
        <View style={styles.result}>
          {weightedAverage !== null && (
            <AppText variant="heading">{formatDecimal(weightedAverage, 2)}</AppText>
          )}
          <Badge
            label={getVerdictLabel(summary)}
            tone={passed === null ? undefined : verdictTone}
          />
        </View>
      }
      onPress={openSession}
    />
  );
});

const styles = StyleSheet.create({ result: { alignItems: "flex-end" } });
