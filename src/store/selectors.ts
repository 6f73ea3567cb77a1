import { hasDepartmentQuestion } from "@/domain/practice-session";
import type { MockExam, PracticeSession, Profile, Session } from "@/domain/records";
import { getExclusivityKey, isInProgress, sortByLatestUpdate } from "@/domain/sessions";

import type { StoreState } from "./state";

export function selectProfile({ profile }: StoreState): Profile {
  if (!profile) throw new Error("profile is null: onboarding is not complete");
  return profile;
}

export function selectActiveExam({ sessions }: Pick<StoreState, "sessions">): MockExam | undefined {
  return Object.values(sessions)
    .filter(isInProgress)
    .find((session) => session.kind === "MOCK");
}

export function selectSessionInProgress(
  { sessions }: StoreState,
  exclusivityKey: string,
): Session | undefined {
  return Object.values(sessions).find(
    (session) => isInProgress(session) && getExclusivityKey(session) === exclusivityKey,
  );
}

/** Returns the current track and department's sessions in progress, latest first. */
export function selectResumableSessions(state: StoreState): PracticeSession[] {
  const { track, departmentCode } = selectProfile(state);
  const sessions = Object.values(state.sessions)
    .filter((session) => session.kind === "PRACTICE")
    .filter((session) => isInProgress(session) && session.track === track)
    .filter(
      (session) => session.departmentCode === departmentCode || !hasDepartmentQuestion(session),
    );
  return sortByLatestUpdate(sessions);
}
