import type { SubjectId } from "@/domain/content";
import { formatPercentage } from "@/lib/format";
import { useColors } from "@/theme";

import { AppText } from "./AppText";

export function MasteryText({
  mastery,
  subjectId,
}: {
  mastery: number | null;
  subjectId: SubjectId;
}) {
  const colors = useColors();
  if (mastery === null)
    return (
      <AppText aria-hidden variant="caption">
        —
      </AppText>
    );
  return (
    <AppText variant="heading" color={colors.subjects[subjectId]}>
      {formatPercentage(mastery)}
    </AppText>
  );
}
