import { useMemo } from "react";

import { computeSubjectProgress, type SubjectProgress } from "@/domain/mastery";
import type { StudyProgress } from "@/domain/question-stats";
import { useServices } from "@/lib/services";

import { useFocusedStoreState, useProfile } from "./use-store";

export function useStudyProgress(): StudyProgress {
  const { questionBank } = useServices();
  const profile = useProfile();
  const statsByTopic = useFocusedStoreState((state) => state.statsByTopic);
  return useMemo(
    () => questionBank.buildStudyProgress(profile, statsByTopic),
    [questionBank, profile, statsByTopic],
  );
}

export function useSubjectProgress(): SubjectProgress[] {
  const { questionBank } = useServices();
  const progress = useStudyProgress();
  return useMemo(
    () =>
      questionBank
        .listSubjects(progress.blueprint.track)
        .map((subject) => computeSubjectProgress(subject, progress)),
    [questionBank, progress],
  );
}
