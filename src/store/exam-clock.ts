import type { SessionContext } from "@/domain/answers";
import { toTimestamp } from "@/domain/calendar";
import { enforceDeadline, findDeadline } from "@/domain/mock-exam";
import type { MockExam } from "@/domain/records";

import { createSessionContext, type ActionContext } from "./action-context";
import { selectActiveExam } from "./selectors";

/** Bounds the time that a crash followed by a clock change can give back. */
const CHECKPOINT_INTERVAL_MS = 10_000;

type ExamTransition = (exam: MockExam, sessionContext: SessionContext) => MockExam;

/** Applies the deadline before every change to the active exam, and persists `lastObservedAt`. */
export class ExamClock {
  private checkpointAt = 0;

  constructor(private readonly context: ActionContext) {}

  applyTransition(transition: ExamTransition): void {
    const { state } = this.context;
    const exam = selectActiveExam(state);
    if (!exam || state.isReplacingData) return;

    const sessionContext = createSessionContext(this.context.services);
    const { now } = sessionContext;
    const timedExam = enforceDeadline(exam, state.observedAt, sessionContext);
    const nextExam =
      timedExam.status === "IN_PROGRESS" ? transition(timedExam, sessionContext) : timedExam;
    this.context.setState({ observedAt: now });
    if (timedExam.status === "FINISHED") this.context.setState({ expiredExamId: exam.id });
    if (nextExam === exam) return;
    this.checkpointAt = now;
    this.context.commitSession({ ...nextExam, lastObservedAt: toTimestamp(now) });
  }

  observeTime(): void {
    this.applyTransition((exam) => exam);
    if (this.context.state.observedAt - this.checkpointAt >= CHECKPOINT_INTERVAL_MS)
      this.saveCheckpoint();
  }

  /** Writes to storage only, so that no screen renders again. */
  saveCheckpoint(): void {
    const { state } = this.context;
    const exam = selectActiveExam(state);
    if (!exam || findDeadline(exam) === null || state.isReplacingData) return;
    this.checkpointAt = state.observedAt;
    this.context.repository.saveSession({ ...exam, lastObservedAt: toTimestamp(state.observedAt) });
  }
}
