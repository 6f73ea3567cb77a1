import type { HistoryPage, HistoryQuery } from "@/storage/history-reader";

import type { ActionContext } from "./action-context";

export function createHistoryActions(context: ActionContext) {
  return {
    readHistory(query: HistoryQuery): Promise<HistoryPage> {
      return context.repository.readHistory(query);
    },

    /** Adds an ended session to the state. Resolves to false, with a notice, when it is unreadable. */
    async loadSession(sessionId: string): Promise<boolean> {
      if (context.state.sessions[sessionId]) return true;
      const session = await context.repository.readSession(sessionId).catch(() => undefined);
      context.setState(
        session
          ? { sessions: { ...context.state.sessions, [sessionId]: session } }
          : { hasUnreadableData: true },
      );
      return session !== undefined;
    },
  };
}
