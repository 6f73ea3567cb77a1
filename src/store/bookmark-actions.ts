import { toTimestamp } from "@/domain/calendar";
import { MAX_NOTE_LENGTH, type Bookmark } from "@/domain/records";

import type { ActionContext } from "./action-context";

export function createBookmarkActions(context: ActionContext) {
  function commitBookmark(questionId: string, bookmark: Bookmark | null): void {
    const otherBookmarks = context.state.bookmarks.filter(
      (other) => other.questionId !== questionId,
    );
    context.setState({ bookmarks: otherBookmarks.concat(bookmark ?? []) });
    context.repository.saveBookmark(questionId, bookmark);
  }

  return {
    /** Creates the bookmark, or replaces its note. */
    saveBookmark(questionId: string, note: string): void {
      const existing = context.state.bookmarks.find(
        (bookmark) => bookmark.questionId === questionId,
      );
      const createdAt = existing?.createdAt ?? toTimestamp(context.services.getNow());
      commitBookmark(questionId, { questionId, note: note.slice(0, MAX_NOTE_LENGTH), createdAt });
    },

    deleteBookmark(questionId: string): void {
      commitBookmark(questionId, null);
    },
  };
}
