import type { SubjectId } from "@/domain/content";
import { useColors } from "@/theme";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

const SUBJECT_ICONS: Record<SubjectId, IconName> = {
  A: "library",
  B: "calculator",
  C: "warning",
  D: "book",
  E: "chatbubbles",
  F: "trending-up",
  G: "shield-checkmark",
  DEP: "map",
};

interface SubjectIconProps {
  /** Null for a session that mixes subjects. */
  subjectId: SubjectId | null;
  size?: number;
}

export function SubjectIcon({ subjectId, size }: SubjectIconProps) {
  const colors = useColors();
  if (subjectId === null) return <IconTile icon="layers" size={size} />;
  return (
    <IconTile icon={SUBJECT_ICONS[subjectId]} color={colors.subjects[subjectId]} size={size} />
  );
}
