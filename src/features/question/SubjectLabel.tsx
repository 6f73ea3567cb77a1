import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { SubjectIcon } from "@/components/SubjectIcon";
import type { Question } from "@/domain/content";
import { useServices } from "@/lib/services";
import { layout, sizes, useColors } from "@/theme";

interface SubjectLabelProps {
  question: Pick<Question, "subjectId" | "tracks">;
}

export function SubjectLabel({
  question: { subjectId, tracks },
  children,
}: PropsWithChildren<SubjectLabelProps>) {
  const colors = useColors();
  const { name } = useServices().questionBank.getSubject(subjectId, tracks);
  return (
    <View style={layout.tightRow}>
      <SubjectIcon subjectId={subjectId} size={sizes.badge} />
      <AppText variant="label" color={colors.subjects[subjectId]} style={layout.fill}>
        {name}
      </AppText>
      {children}
    </View>
  );
}
