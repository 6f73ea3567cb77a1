import DateTimePicker from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { toCalendarDay } from "@/domain/calendar";
import type { DatePickerProps } from "@/lib/services";

export function DeviceDatePicker({ initialDay, minimumDay, onSelect, onCancel }: DatePickerProps) {
  const [day, setDay] = useState(initialDay);
  const dates = { value: parseISO(day), minimumDate: parseISO(minimumDay) };

  // Android shows its own dialog, with its own buttons.
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...dates}
        onValueChange={(_, date) => onSelect(toCalendarDay(date))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      title="Date de l’examen"
      onClose={onCancel}
      footer={<Button label="Enregistrer" onPress={() => onSelect(day)} />}
    >
      <DateTimePicker
        {...dates}
        display="inline"
        locale="fr-FR"
        onValueChange={(_, date) => setDay(toCalendarDay(date))}
      />
    </Sheet>
  );
}
