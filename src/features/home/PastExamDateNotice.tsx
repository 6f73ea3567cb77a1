import { useState } from "react";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Callout } from "@/components/Callout";
import { ExamDatePicker } from "@/features/profile/ExamDatePicker";
import { useToday } from "@/hooks/use-today";
import { formatDate } from "@/lib/format";
import { useActions, useProfile } from "@/store/use-store";

export function PastExamDateNotice() {
  const { examDay } = useProfile();
  const { setExamDay } = useActions();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (examDay === null || examDay >= today) return null;
  return (
    <Callout
      tone="brand"
      title="Votre date d’examen est passée"
      message={`C’était le ${formatDate(examDay)}. Vous visez une autre session ? Votre progression est toujours là.`}
    >
      <ButtonRow>
        <Button
          label="Retirer la date"
          isSmall
          isOutlined
          flexGrow={1}
          onPress={() => setExamDay(null)}
        />
        <Button
          label="Nouvelle date"
          isSmall
          isOutlined
          flexGrow={1}
          onPress={() => setIsPickerOpen(true)}
        />
      </ButtonRow>
      {isPickerOpen && <ExamDatePicker onClose={() => setIsPickerOpen(false)} />}
    </Callout>
  );
}
