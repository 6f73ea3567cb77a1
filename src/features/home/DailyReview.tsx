import { useMemo } from "react";

import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { planDailyReview } from "@/domain/daily-review";
import { useToday } from "@/hooks/use-today";
import { formatCount } from "@/lib/format";
import { useStackNavigation } from "@/lib/navigation";
import { useStudyProgress } from "@/store/use-progress";
import { useActions, useProfile } from "@/store/use-store";

export function DailyReview({ isPrimary }: { isPrimary: boolean }) {
  const navigation = useStackNavigation();
  const { startDailyReview } = useActions();
  const { track, examDay, dailyReviewDays } = useProfile();
  const today = useToday();
  const progress = useStudyProgress();
  const plan = useMemo(() => planDailyReview(progress, today, examDay), [progress, today, examDay]);
  const questionCount = plan.dueQuestionIds.length + plan.unseenCount;

  function openReview(): void {
    const sessionId = startDailyReview();
    if (sessionId !== null) navigation.navigate("Session", { sessionId });
  }

  if (dailyReviewDays[track] === today || questionCount === 0) {
    return (
      <Callout
        tone="correct"
        title="Révision du jour terminée"
        message="Revenez demain : une nouvelle sélection vous attendra."
      />
    );
  }
  return (
    <Button
      label={`Révision du jour · ${formatCount(questionCount, "question")}`}
      isOutlined={!isPrimary}
      onPress={openReview}
    />
  );
}
