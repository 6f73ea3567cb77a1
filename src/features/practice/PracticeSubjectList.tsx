import { View } from "react-native";

import { RadioRow } from "@/components/ListRow";
import { MasteryText } from "@/components/MasteryText";
import { SubjectIcon } from "@/components/SubjectIcon";
import type { SubjectId } from "@/domain/content";
import { formatCount } from "@/lib/format";
import { useServices } from "@/lib/services";
import { useSubjectProgress } from "@/store/use-progress";
import { useProfile } from "@/store/use-store";
import { layout } from "@/theme";

export function PracticeSubjectList({
  value,
  onChange,
}: {
  value: SubjectId;
  onChange(subjectId: SubjectId): void;
}) {
  const department = useServices().questionBank.findDepartment(useProfile().departmentCode);
  const subjectProgress = useSubjectProgress();
  return (
    <View role="radiogroup" aria-label="Matière" style={layout.tightColumn}>
      {subjectProgress.map(({ subject: { id, name }, questionCount, mastery }) => (
        <RadioRow
          key={id}
          title={name}
          subtitle={
            formatCount(questionCount, "question") +
            (id === "DEP" && department ? ` · ${department.name}` : "")
          }
          leading={<SubjectIcon subjectId={id} />}
          trailing={<MasteryText mastery={mastery} subjectId={id} isSelected={id === value} />}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}
