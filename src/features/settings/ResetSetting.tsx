import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { Callout } from "@/components/Callout";
import { CheckboxRow } from "@/components/CheckboxRow";
import { Dialog } from "@/components/Dialog";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useActions } from "@/store/use-store";
import { useColors } from "@/theme";

export function ResetSetting() {
  const colors = useColors();
  const { resetProgress } = useActions();
  const [status, setStatus] = useState<"IDLE" | "CONFIRMING" | "RUNNING" | "FAILED" | "DONE">(
    "IDLE",
  );
  const [shouldDeleteBookmarks, setShouldDeleteBookmarks] = useState(false);
  useFocusEffect(useCallback(() => () => setStatus("IDLE"), []));

  function openDialog(): void {
    setShouldDeleteBookmarks(false);
    setStatus("CONFIRMING");
  }

  function confirmReset(): void {
    setStatus("RUNNING");
    resetProgress(shouldDeleteBookmarks).then(
      () => setStatus("DONE"),
      () => setStatus("FAILED"),
    );
  }

  return (
    <>
      <ListRow
        title="Réinitialiser la progression"
        leading={<IconTile icon="trash" color={colors.incorrect.text} />}
        onPress={openDialog}
      />
      {status === "DONE" && (
        <Callout tone="correct" message="Votre progression est réinitialisée." isAnnounced />
      )}
      {status === "FAILED" && (
        <Callout
          tone="incorrect"
          message="Rien n’a pu être effacé. Libérez de l’espace, puis réessayez."
          isAnnounced
        />
      )}
      {(status === "CONFIRMING" || status === "RUNNING") && (
        <Dialog
          title="Réinitialiser la progression ?"
          message="Vos réponses, vos séries et vos examens blancs seront effacés définitivement, pour les trois métiers."
          actions={[{ label: "Réinitialiser", tone: "incorrect", onPress: confirmReset }]}
          isBusy={status === "RUNNING"}
          onCancel={() => setStatus("IDLE")}
        >
          <CheckboxRow
            label="Supprimer les favoris"
            isChecked={shouldDeleteBookmarks}
            onChange={setShouldDeleteBookmarks}
          />
        </Dialog>
      )}
    </>
  );
}
