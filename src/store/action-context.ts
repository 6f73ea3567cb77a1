import type { StoreApi } from "zustand/vanilla";

import type { SessionContext } from "@/domain/answers";
import { toTimestamp } from "@/domain/calendar";
import { applyAnswersByTopic } from "@/domain/question-stats";
import type { Profile, Session } from "@/domain/records";
import { isInProgress } from "@/domain/sessions";
import type { StoreServices } from "@/lib/services";
import { Repository } from "@/storage/repository";

import { selectProfile } from "./selectors";
import type { StoreState } from "./state";

export function createSessionContext({
  questionBank,
  getNow,
  createId,
}: StoreServices): SessionContext {
  return {
    now: getNow(),
    contentRevision: questionBank.catalog.revision,
    createId,
    getQuestion: (questionId) => questionBank.getQuestion(questionId),
  };
}

/** What every group of actions shares. `commit*` methods update the state, then persist it. */
export class ActionContext {
  private openedRepository: Repository | null = null;

  constructor(
    readonly services: StoreServices,
    private readonly store: StoreApi<StoreState>,
  ) {}

  get state(): StoreState {
    return this.store.getState();
  }

  get profile(): Profile {
    return selectProfile(this.state);
  }

  get repository(): Repository {
    if (!this.openedRepository)
      throw new Error("repository was used before openRepository resolved");
    return this.openedRepository;
  }

  setState(changes: Partial<StoreState>): void {
    this.store.setState(changes);
  }

  async openRepository(): Promise<void> {
    this.openedRepository ??= await Repository.open(this.services.storage, {
      hasQuestion: (questionId) => this.services.questionBank.hasQuestion(questionId),
      onFlush: (isSuccessful) => this.setState({ hasUnsavedChanges: !isSuccessful }),
      onUnreadableData: () => this.setState({ hasUnreadableData: true }),
    });
  }

  commitProfile(profile: Profile): void {
    this.setState({ profile });
    this.repository.saveProfile(profile);
  }

  commitSession(changedSession: Session): void {
    const { sessions, statsByTopic, historyVersion, isReplacingData } = this.state;
    if (isReplacingData) return;
    const session = { ...changedSession, updatedAt: toTimestamp(this.services.getNow()) };
    const newAnswers = session.answers.slice(sessions[session.id]?.answers.length ?? 0);
    this.repository.saveSession(session);
    this.setState({
      sessions: { ...sessions, [session.id]: session },
      statsByTopic: applyAnswersByTopic(statsByTopic, newAnswers, []),
      historyVersion: isInProgress(session) ? historyVersion : historyVersion + 1,
    });
  }
}
