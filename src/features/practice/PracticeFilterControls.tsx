import { CheckboxRow } from "@/components/CheckboxRow";
import { SegmentedControl, type Segment } from "@/components/SegmentedControl";
import type { PracticeFilter } from "@/domain/practice-selection";

const MODES: Segment<PracticeFilter["mode"]>[] = [
  { value: "ALL", label: "Toutes" },
  { value: "UNSEEN", label: "Non vues" },
  { value: "ERRORS", label: "Erreurs" },
  { value: "WEAK", label: "Points faibles" },
];

const SIZES: Segment<number>[] = [
  { value: 10, label: "10" },
  { value: 20, label: "20" },
  { value: 40, label: "40" },
  { value: Infinity, label: "Tout" },
];

interface PracticeFilterControlsProps {
  filter: PracticeFilter;
  onChange(filter: PracticeFilter): void;
}

export function PracticeFilterControls({ filter, onChange }: PracticeFilterControlsProps) {
  return (
    <>
      <SegmentedControl
        label="Choix des questions"
        segments={MODES}
        value={filter.mode}
        onChange={(mode) => onChange({ ...filter, mode })}
      />
      <SegmentedControl
        label="Nombre de questions"
        segments={SIZES}
        value={filter.size}
        onChange={(size) => onChange({ ...filter, size })}
      />
      <CheckboxRow
        label="Réponses courtes seulement"
        isChecked={filter.isShortOnly}
        onChange={(isShortOnly) => onChange({ ...filter, isShortOnly })}
      />
    </>
  );
}
