import { AppText } from "@/components/AppText";
import { ButtonRow } from "@/components/ButtonRow";
import { FigureRow } from "@/components/FigureRow";
import { BackHeader } from "@/components/Header";
import { HomeButton } from "@/components/HomeButton";
import { ResultHero } from "@/components/ResultHero";
import { ScreenFrame } from "@/components/Screen";
import { TapGuard } from "@/components/TapGuard";
import { isInScope } from "@/domain/content";
import { formatNumber } from "@/domain/french-numbers";
import {
  computePracticeScore,
  listMissedQuestionIds,
  listReachedQuestionIds,
} from "@/domain/practice-session";
import type { PracticeSession } from "@/domain/records";
import { AnswerList } from "@/features/review/AnswerList";
import { formatDuration } from "@/lib/format";
import { useServices } from "@/lib/services";
import { useActions, useProfile } from "@/store/use-store";

import { getPracticeTitle } from "./practice-title";
import { StartPracticeButton } from "./StartPracticeButton";

const HIGH_SCORE_RATIO = 0.7;

export function PracticeSummary({ session }: { session: PracticeSession }) {
  const { questionBank } = useServices();
  const { startErrorReview } = useActions();
  const profile = useProfile();
  const score = computePracticeScore(session);
  const questionCount = listReachedQuestionIds(session).length;
  const missedQuestionIds = listMissedQuestionIds(session);
  const skippedCount = questionCount - session.answers.length;
  const isHighScore = score >= questionCount * HIGH_SCORE_RATIO;
  // A past session can hold questions of a department that the candidate has since left.
  const repeatableQuestions = questionBank
    .findQuestions(missedQuestionIds)
    .filter((question) => isInScope(question, profile));
  const hasErrors = repeatableQuestions.length > 0;

  const footer = (
    <TapGuard>
      <ButtonRow>
        <HomeButton isOutlined={hasErrors} />
        {hasErrors && (
          <StartPracticeButton
            label="Revoir les erreurs"
            flexGrow={2}
            subjectId={session.subjectId}
            mode="ERRORS"
            onStart={() => startErrorReview(session.subjectId, repeatableQuestions)}
          />
        )}
      </ButtonRow>
    </TapGuard>
  );
  return (
    <ScreenFrame
      header={<BackHeader title={getPracticeTitle(session, questionBank)} />}
      footer={footer}
    >
      <AnswerList session={session} questionIds={missedQuestionIds}>
        <ResultHero
          tone={isHighScore ? "correct" : "brand"}
          title={isHighScore ? "Bravo !" : "Votre score"}
          score={{ value: formatNumber(score), maximum: questionCount }}
        >
          <AppText>
            {missedQuestionIds.length === 0
              ? "Aucune erreur dans cette série."
              : "Relisez les explications : c’est le moyen le plus sûr de gagner des points."}
          </AppText>
        </ResultHero>
        <FigureRow
          figures={[
            { label: "Temps", value: formatDuration(session.activeDurationMs) },
            { label: "Erreurs", value: missedQuestionIds.length - skippedCount },
            { label: "Passées", value: skippedCount },
          ]}
        />
        {missedQuestionIds.length > 0 && (
          <AppText role="heading" variant="heading">
            À revoir
          </AppText>
        )}
      </AnswerList>
    </ScreenFrame>
  );
}
