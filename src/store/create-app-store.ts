import { createStore, type StoreApi } from "zustand/vanilla";

import type { StoreServices } from "@/lib/services";

import { ActionContext } from "./action-context";
import { createBookmarkActions } from "./bookmark-actions";
import { ExamClock } from "./exam-clock";
import { createHistoryActions } from "./history-actions";
import { createLifecycleActions } from "./lifecycle-actions";
import { createMockExamActions } from "./mock-exam-actions";
import { createPracticeActions } from "./practice-actions";
import { createProfileActions } from "./profile-actions";
import { createSnapshotActions } from "./snapshot-actions";
import { INITIAL_STATE, type StoreState } from "./state";

function createActions(context: ActionContext) {
  const examClock = new ExamClock(context);
  return {
    ...createLifecycleActions(context, examClock),
    ...createProfileActions(context, examClock),
    ...createPracticeActions(context),
    ...createMockExamActions(context, examClock),
    ...createBookmarkActions(context),
    ...createHistoryActions(context),
    ...createSnapshotActions(context, examClock),
  };
}

export type Actions = ReturnType<typeof createActions>;

export interface AppStore extends StoreApi<StoreState> {
  actions: Actions;
}

export function createAppStore(services: StoreServices): AppStore {
  const store = createStore<StoreState>(() => INITIAL_STATE);
  return { ...store, actions: createActions(new ActionContext(services, store)) };
}
