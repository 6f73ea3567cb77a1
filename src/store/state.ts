import type { StatsByTopic } from "@/domain/question-stats";
import type { Bookmark, LocalFares, Profile, Session } from "@/domain/records";

export interface StoreState {
  status: "LOADING" | "READY" | "UNAVAILABLE" | "NEWER_FORMAT";
  /** Null until onboarding is complete. */
  profile: Profile | null;
  statsByTopic: StatsByTopic;
  bookmarks: Bookmark[];
  localFares: LocalFares[];
  /** The sessions in progress, and the ended ones that were used since launch. */
  sessions: Readonly<Record<string, Session>>;
  /** Incremented whenever the stored history changes. */
  historyVersion: number;
  /** Latest clock reading during a paper. Kept outside the exam so that a tick changes nothing else. */
  observedAt: number;
  /** An exam that its last deadline finished, until the candidate sees its result. */
  expiredExamId: string | null;
  hasUnsavedChanges: boolean;
  hasUnreadableData: boolean;
  /** True during a reset or a restore, when sessions must not be written. */
  isReplacingData: boolean;
}

export const INITIAL_STATE: StoreState = {
  status: "LOADING",
  profile: null,
  statsByTopic: {},
  bookmarks: [],
  localFares: [],
  sessions: {},
  historyVersion: 0,
  observedAt: 0,
  expiredExamId: null,
  hasUnsavedChanges: false,
  hasUnreadableData: false,
  isReplacingData: false,
};
