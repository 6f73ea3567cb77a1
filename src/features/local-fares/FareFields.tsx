import { StyleSheet, View } from "react-native";

import { TextField } from "@/components/TextField";
import type { FareField } from "@/domain/local-fares";
import { AMOUNT_FIELDS, TIME_FIELDS } from "@/domain/records";
import { useIsNarrowScreen } from "@/hooks/use-screen-size";
import { spacing } from "@/theme";

import type { FareForm } from "./use-fare-form";

const LABELS: Record<FareField, string> = {
  pickupCharge: "Prise en charge",
  rateA: "Tarif A, par km",
  rateB: "Tarif B, par km",
  rateC: "Tarif C, par km",
  rateD: "Tarif D, par km",
  hourlyRate: "Heure d’attente",
  nightStart: "Début de la nuit",
  nightEnd: "Fin de la nuit",
};

export function FareFields({ form }: { form: FareForm }) {
  const cellStyle = useIsNarrowScreen() ? styles.wideCell : styles.cell;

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
    <View style={styles.grid}>
      {AMOUNT_FIELDS.map((field) => (
        <View key={field} style={cellStyle}>
          <TextField {...getFieldProps(field)} inputMode="decimal" placeholder="En euros" />
        </View>
      ))}
      {TIME_FIELDS.map((field) => (
        <View key={field} style={cellStyle}>
          <TextField
            {...getFieldProps(field)}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            placeholder="hh:mm"
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  cell: { flexGrow: 1, width: "40%" },
  wideCell: { width: "100%" },
});
