import { Dialog } from "@/components/Dialog";
import { useActions } from "@/store/use-store";

export function DeleteBookmarkDialog({
  questionId,
  onClose,
}: {
  questionId: string;
  onClose(): void;
}) {
  const { deleteBookmark } = useActions();

  function confirmDeletion(): void {
    onClose();
    deleteBookmark(questionId);
  }

  return (
    <Dialog
      title="Retirer ce favori ?"
      message="Votre note personnelle sur cette question sera supprimée aussi."
      actions={[{ label: "Retirer", tone: "incorrect", onPress: confirmDeletion }]}
      onCancel={onClose}
    />
  );
}
