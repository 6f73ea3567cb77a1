import type { SubjectId } from "@/domain/content";
import { formatPercentage } from "@/lib/format";
import { useColors } from "@/theme";

import { AppText } from "./AppText";

interface MasteryTextProps {
  mastery: number | null;
  subjectId: SubjectId;
  /** Subject colours lack contrast on the tint of a selected row. */
  isSelected?: boolean;
}

export function MasteryText({ mastery, subjectId, isSelected }: MasteryTextProps) {
  const colors = useColors();
  if (mastery === null)
    return (
      <AppText aria-hidden variant="caption">
        —
      </AppText>
    );
  return (
    <AppText variant="heading" color={isSelected ? colors.brand.text : colors.subjects[subjectId]}>
      {formatPercentage(mastery)}
    </AppText>
  );
}
