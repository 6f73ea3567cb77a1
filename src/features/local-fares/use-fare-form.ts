import { useState } from "react";

import { formatFares, parseFares, type FareField, type FareTexts } from "@/domain/local-fares";
import type { LocalFares } from "@/domain/records";
import { useActions, useStoreState } from "@/store/use-store";

export interface FareForm {
  texts: FareTexts;
  /** Leaves out the field being typed, so that an unfinished figure shows no error. */
  visibleErrors: FareTexts;
  isValid: boolean;
  isEmpty: boolean;
  editField(field: FareField, text: string): void;
  finishEditing(): void;
}

export function useLocalFares(departmentCode: string): LocalFares {
  const fares = useStoreState(({ localFares }) =>
    localFares.find((other) => other.departmentCode === departmentCode),
  );
  return fares ?? { departmentCode, amounts: {}, times: {} };
}

/** Valid figures are saved as they are typed. */
export function useFareForm(departmentCode: string): FareForm {
  const { saveLocalFares } = useActions();
  const savedFares = useLocalFares(departmentCode);
  const [texts, setTexts] = useState(() => formatFares(savedFares));
  // An invalid "216" must fall back to the figure before the edit, not to its valid prefix "2".
  const [edit, setEdit] = useState<{ field: FareField; previousFares: LocalFares } | null>(null);
  const { errors } = parseFares(texts, savedFares);

  function editField(field: FareField, text: string): void {
    const previousFares = edit?.field === field ? edit.previousFares : savedFares;
    const nextTexts = { ...texts, [field]: text };
    setEdit({ field, previousFares });
    setTexts(nextTexts);
    saveLocalFares(parseFares(nextTexts, previousFares).fares);
  }

  return {
    texts,
    visibleErrors: edit ? { ...errors, [edit.field]: undefined } : errors,
    isValid: Object.keys(errors).length === 0,
    isEmpty: Object.values(texts).every((text) => text.trim() === ""),
    editField,
    finishEditing: () => setEdit(null),
  };
}
