import { useState } from "react";

import { IconButton } from "@/components/IconButton";
import { useServices } from "@/lib/services";
import { useActions, useStoreState } from "@/store/use-store";
import { useColors } from "@/theme";

import { DeleteBookmarkDialog } from "./DeleteBookmarkDialog";

export function BookmarkButton({ questionId }: { questionId: string }) {
  const colors = useColors();
  const { haptics } = useServices();
  const { saveBookmark, deleteBookmark } = useActions();
  const bookmark = useStoreState((state) =>
    state.bookmarks.find((other) => other.questionId === questionId),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function toggleBookmark(): void {
    haptics.signalSelection();
    if (!bookmark) saveBookmark(questionId, "");
    else if (bookmark.note === "") deleteBookmark(questionId);
    else setIsConfirming(true);
  }

  return (
    <>
      <IconButton
        icon={bookmark ? "bookmark" : "bookmark-outline"}
        label={bookmark ? "Retirer des favoris" : "Ajouter aux favoris"}
        color={bookmark && colors.brand.text}
        onPress={toggleBookmark}
      />
      {isConfirming && (
        <DeleteBookmarkDialog questionId={questionId} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
