import { retryOnce } from "./storage";

/** Must be idempotent: a task that fails halfway runs again from its start. */
type WriteTask = () => Promise<unknown>;

/** Runs writes one at a time. A task that fails twice stays pending and does not block the others. */
export class WriteQueue {
  private readonly pendingTasks = new Map<string, WriteTask>();
  private tail: Promise<unknown> = Promise.resolve();

  constructor(private readonly onFlush: (isSuccessful: boolean) => void) {}

  /** A task replaces the pending task with the same `taskKey`. */
  enqueueTask(taskKey: string, task: WriteTask): void {
    this.pendingTasks.set(taskKey, task);
    void this.flushTasks();
  }

  cancelTasks(shouldCancel: (taskKey: string) => boolean): void {
    for (const taskKey of [...this.pendingTasks.keys()].filter(shouldCancel)) {
      this.pendingTasks.delete(taskKey);
    }
  }

  /** Attempts every pending task. Resolves to false when one of them failed. */
  flushTasks(): Promise<boolean> {
    return this.runExclusively(async () => {
      let isSuccessful = true;
      for (const [taskKey, task] of [...this.pendingTasks]) {
        try {
          await retryOnce(task);
          if (this.pendingTasks.get(taskKey) === task) this.pendingTasks.delete(taskKey);
        } catch {
          isSuccessful = false;
        }
      }
      this.onFlush(isSuccessful);
      return isSuccessful;
    });
  }

  /** Runs `operation` after the writes requested so far, and before any later write. */
  runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(operation);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
