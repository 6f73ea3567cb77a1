import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { IconTile } from "@/components/IconTile";
import { SubjectIcon } from "@/components/SubjectIcon";
import { findCurrentRun, findDeadline } from "@/domain/mock-exam";
import { getResumeIndex } from "@/domain/practice-session";
import type { MockExam, PracticeSession } from "@/domain/records";
import { getExamTitle } from "@/features/mock-exam/exam-labels";
import { TimerPill } from "@/features/mock-exam/TimerPill";
import { getPracticeTitle } from "@/features/practice/practice-title";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { selectActiveExam, selectResumableSessions } from "@/store/selectors";
import { useActions, useFocusedStoreState } from "@/store/use-store";

import { DailyReview } from "./DailyReview";
import { ResumeCard } from "./ResumeCard";

function ExamResumeCard({ exam }: { exam: MockExam }) {
  const navigation = useStackNavigation();
  const deadline = findDeadline(exam);
  return (
    <ResumeCard
      isPrimary
      title={getExamTitle(exam)}
      subtitle={findCurrentRun(exam)?.paper.name ?? "Réponses courtes à évaluer"}
      leading={<IconTile icon="stopwatch" />}
      trailing={deadline !== null && <TimerPill deadline={deadline} />}
      onResume={() => navigation.navigate("Session", { sessionId: exam.id })}
    />
  );
}

function ExpiredExamNotice() {
  const navigation = useStackNavigation();
  const sessionId = useFocusedStoreState((state) => state.expiredExamId);
  if (sessionId === null) return null;
  return (
    <Callout
      tone="warning"
      title="Temps écoulé"
      message="Votre examen blanc est terminé."
      isAnnounced
    >
      <Button
        label="Voir le résultat"
        isSmall
        isOutlined
        onPress={() => navigation.navigate("Session", { sessionId })}
      />
    </Callout>
  );
}

function PracticeResumeCard({
  session,
  isPrimary,
}: {
  session: PracticeSession;
  isPrimary: boolean;
}) {
  const navigation = useStackNavigation();
  const { questionBank } = useServices();
  const { resumePractice } = useActions();
  return (
    <ResumeCard
      isPrimary={isPrimary}
      title={getPracticeTitle(session, questionBank)}
      subtitle={`Question ${getResumeIndex(session) + 1} sur ${session.questionIds.length}`}
      leading={<SubjectIcon subjectId={session.subjectId} />}
      onResume={() => {
        resumePractice(session.id);
        navigation.navigate("Session", { sessionId: session.id });
      }}
    />
  );
}

/** Exactly one action is primary: the mock exam in progress, or else the daily review. */
export function NextActions() {
  const exam = useFocusedStoreState(selectActiveExam);
  const latestSession = useFocusedStoreState((state) =>
    selectResumableSessions(state).find(({ mode }) => mode !== "DAILY"),
  );
  const dailySession = useFocusedStoreState((state) =>
    selectResumableSessions(state).find(({ mode }) => mode === "DAILY"),
  );
  return (
    <>
      <ExpiredExamNotice />
      {exam && <ExamResumeCard exam={exam} />}
      {latestSession && <PracticeResumeCard session={latestSession} isPrimary={false} />}
      {dailySession ? (
        <PracticeResumeCard session={dailySession} isPrimary={!exam} />
      ) : (
        <DailyReview isPrimary={!exam} />
      )}
    </>
  );
}
