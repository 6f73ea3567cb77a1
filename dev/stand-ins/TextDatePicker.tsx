import { useState } from "react";
import { z } from "zod";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import type { DatePickerProps } from "@/lib/services";

/** Stands in for the system date picker, which has no browser version. */
export function TextDatePicker({ initialDay, minimumDay, onSelect, onCancel }: DatePickerProps) {
  const [day, setDay] = useState(initialDay);
  const isValid = z.iso.date().safeParse(day).success && day >= minimumDay;
  return (
    <Sheet
      title="Date picker stand-in"
      onClose={onCancel}
      footer={<Button label="Select" isDisabled={!isValid} onPress={() => onSelect(day)} />}
    >
      <TextField label="yyyy-MM-dd" value={day} onChangeText={setDay} />
    </Sheet>
  );
}
