import { Callout } from "@/components/Callout";
import { getSubjectTopics, type SubjectId, type Topic } from "@/domain/content";
import { countPracticeQuestions, type PracticeFilter } from "@/domain/practice-selection";
import { listStats } from "@/domain/question-stats";
import { useStudyProgress } from "@/store/use-progress";
import { useActions } from "@/store/use-store";

import { StartPracticeButton } from "./StartPracticeButton";

function getEmptyMessage({ mode, isShortOnly }: PracticeFilter, topics: Topic[]): string {
  if (isShortOnly && topics.every(({ shortQuestionCount }) => shortQuestionCount === 0)) {
    return "Cette matière n’a pas de réponse courte à l’examen";
  }
  if (mode === "ERRORS") return "Aucune erreur à revoir";
  if (mode === "UNSEEN") return "Vous avez déjà vu toutes ces questions";
  return "Aucune question dans cette matière";
}

export function PracticeLauncher({
  subjectId,
  filter,
}: {
  subjectId: SubjectId;
  filter: PracticeFilter;
}) {
  const { startPractice } = useActions();
  const progress = useStudyProgress();
  const topics = getSubjectTopics(subjectId, progress.topics);
  const isEmpty =
    countPracticeQuestions(topics, listStats(progress.statsByTopic, topics), filter) === 0;
  return (
    <>
      {isEmpty && <Callout tone="brand" message={getEmptyMessage(filter, topics)} isAnnounced />}
      <StartPracticeButton
        label="Commencer"
        subjectId={subjectId}
        mode={filter.mode}
        isDisabled={isEmpty}
        onStart={() => startPractice(subjectId, topics, filter)}
      />
    </>
  );
}
