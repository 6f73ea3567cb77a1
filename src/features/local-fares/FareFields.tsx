import { TextField } from "@/components/TextField";
import type { FareField } from "@/domain/local-fares";
import { AMOUNT_FIELDS, TIME_FIELDS } from "@/domain/records";

import type { FareForm } from "./use-fare-form";

const LABELS: Record<FareField, string> = {
  pickupCharge: "Prise en charge",
  rateA: "Tarif A, par km",
  rateB: "Tarif B, par km",
  rateC: "Tarif C, par km",
  rateD: "Tarif D, par km",
  hourlyRate: "Heure d’attente",
  nightStart: "Début du tarif de nuit",
  nightEnd: "Fin du tarif de nuit",
};

export function FareFields({ form }: { form: FareForm }) {
  function getFieldProps(field: FareField) {
    return {
      label: LABELS[field],
      value: form.texts[field] ?? "",
      error: form.visibleErrors[field],
      onChangeText: (text: string) => form.editField(field, text),
      onBlur: form.finishEditing,
    };
  }

  return (
    <>
      {AMOUNT_FIELDS.map((field) => (
        <TextField
          key={field}
          {...getFieldProps(field)}
          inputMode="decimal"
          placeholder="Prix en euros"
        />
      ))}
      {TIME_FIELDS.map((field) => (
        <TextField
          key={field}
          {...getFieldProps(field)}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          placeholder="Heure, par exemple 19:30"
        />
      ))}
    </>
  );
}
