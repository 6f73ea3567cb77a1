import { Dialog } from "@/components/Dialog";
import { FigureRow } from "@/components/FigureRow";
import { sumBy } from "@/domain/arrays";
import { formatNumber } from "@/domain/french-numbers";
import { formatDate } from "@/lib/format";
import { TRACK_NAMES } from "@/lib/labels";
import type { Backup } from "@/storage/backup-file";

interface RestoreDialogProps {
  backup: Backup;
  isBusy: boolean;
  onConfirm(backup: Backup): void;
  onCancel(): void;
}

export function RestoreDialog({ backup, isBusy, onConfirm, onCancel }: RestoreDialogProps) {
  const { profile, sessions, bookmarks } = backup.data;
  const answerCount = sumBy(
    sessions,
    ({ answers }) => answers.filter(({ skipped }) => !skipped).length,
  );
  return (
    <Dialog
      title="Restaurer cette sauvegarde ?"
      message={`Examen ${TRACK_NAMES[profile.track]}, sauvegarde du ${formatDate(backup.exportedAt)}. Elle remplacera toute la progression et les favoris de ce téléphone.`}
      actions={[
        {
          label: isBusy ? "Restauration…" : "Restaurer",
          tone: "incorrect",
          onPress: () => onConfirm(backup),
        },
      ]}
      isBusy={isBusy}
      onCancel={onCancel}
    >
      <FigureRow
        figures={[
          { label: "Réponses", value: formatNumber(answerCount) },
          {
            label: "Examens",
            value: sessions.filter(({ status }) => status === "FINISHED").length,
          },
          { label: "Favoris", value: bookmarks.length },
        ]}
      />
    </Dialog>
  );
}
