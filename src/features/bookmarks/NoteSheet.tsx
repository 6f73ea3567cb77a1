import { useState } from "react";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { MAX_NOTE_LENGTH, type Bookmark } from "@/domain/records";
import { useActions } from "@/store/use-store";

/** Saves as the candidate types, so that closing the sheet loses nothing. */
export function NoteSheet({
  bookmark: { questionId, note },
  onClose,
}: {
  bookmark: Bookmark;
  onClose(): void;
}) {
  const { saveBookmark } = useActions();

  const [erasedNote, setErasedNote] = useState("");

  function eraseNote(): void {
    setErasedNote(note);
    saveBookmark(questionId, "");
  }

  function closeSheet(): void {
    saveBookmark(questionId, note.trim());
    onClose();
  }

  const footer = (
    <ButtonRow>
      {note !== "" && (
        <Button
          label="Effacer la note"
          tone="incorrect"
          isOutlined
          flexGrow={1}
          onPress={eraseNote}
        />
      )}
      {note === "" && erasedNote !== "" && (
        <Button
          label="Rétablir la note"
          isOutlined
          flexGrow={1}
          onPress={() => saveBookmark(questionId, erasedNote)}
        />
      )}
      <Button label="Terminé" flexGrow={2} onPress={closeSheet} />
    </ButtonRow>
  );
  return (
    <Sheet title="Ma note" footer={footer} onClose={closeSheet}>
      <TextField
        multiline
        autoFocus
        label="Votre note"
        placeholder="Un moyen de retenir, un doute à lever…"
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={(text) => saveBookmark(questionId, text)}
      />
    </Sheet>
  );
}
