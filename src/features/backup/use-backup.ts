import { useState } from "react";

import { toCalendarDay } from "@/domain/calendar";
import { useServices } from "@/lib/services";
import {
  MAX_BACKUP_MEGABYTES,
  readBackupFile,
  type Backup,
  type BackupRejection,
} from "@/storage/backup-file";
import { useActions } from "@/store/use-store";
import type { ToneName } from "@/theme";

const REJECTION_MESSAGES: Record<BackupRejection, string> = {
  OVERSIZED: `Ce fichier dépasse la taille maximale de ${MAX_BACKUP_MEGABYTES} Mo.`,
  EMPTY: "Ce fichier est vide. Exportez de nouveau votre sauvegarde.",
  FOREIGN: "Ce fichier n’est pas une sauvegarde de Casquette.",
  TRUNCATED:
    "Cette sauvegarde est incomplète ou abîmée : son transfert a peut-être été interrompu. Envoyez-la de nouveau.",
  NEWER_VERSION:
    "Cette sauvegarde vient d’une version plus récente de Casquette. Mettez l’application à jour.",
  INVALID_DATA: "Le contenu de cette sauvegarde a été modifié ou abîmé. Exportez-la de nouveau.",
};

interface Outcome {
  tone: ToneName;
  message: string;
}

interface BackupControls {
  isBusy: boolean;
  outcome: Outcome | null;
  /** A valid file that awaits the candidate's confirmation. */
  pendingBackup: Backup | null;
  exportFile(): Promise<void>;
  pickFile(): Promise<void>;
  confirmRestore(backup: Backup): Promise<void>;
  cancelRestore(): void;
}

function createFailure(cause: string): Outcome {
  return { tone: "incorrect", message: `${cause} Vos données n’ont pas changé.` };
}

export function useBackup(): BackupControls {
  const { backupFiles, getNow } = useServices();
  const { exportBackup, restoreBackup } = useActions();
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [pendingBackup, setPendingBackup] = useState<Backup | null>(null);

  async function runOperation(failureCause: string, operation: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    setOutcome(null);
    await operation().catch(() => setOutcome(createFailure(failureCause)));
    setIsBusy(false);
  }

  return {
    isBusy,
    outcome,
    pendingBackup,
    exportFile: () =>
      runOperation(
        "La sauvegarde n’a pas pu être créée. Libérez de l’espace, puis réessayez.",
        async () => {
          await backupFiles.shareFile(
            `casquette-${toCalendarDay(getNow())}.json`,
            await exportBackup(),
          );
        },
      ),
    pickFile: () =>
      runOperation("Ce fichier n’a pas pu être ouvert.", async () => {
        const file = await backupFiles.pickFile();
        if (!file) return;
        const result = await readBackupFile(file);
        if ("backup" in result) setPendingBackup(result.backup);
        else setOutcome(createFailure(REJECTION_MESSAGES[result.rejection]));
      }),
    confirmRestore: (backup) =>
      runOperation("La restauration a échoué. Libérez de l’espace, puis réessayez.", async () => {
        await restoreBackup(backup).finally(() => setPendingBackup(null));
        setOutcome({ tone: "correct", message: "Votre progression est restaurée." });
      }),
    cancelRestore: () => setPendingBackup(null),
  };
}
