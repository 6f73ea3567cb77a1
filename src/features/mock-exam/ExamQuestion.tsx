import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";

import { AnswerInput } from "@/features/question/AnswerInput";
import { QuestionPrompt } from "@/features/question/QuestionPrompt";
import { useQuestionAt } from "@/features/question/use-question-at";
import { formatCount } from "@/lib/format";
import { useActions } from "@/store/use-store";
import { layout, useColors } from "@/theme";

import { usePaperStep } from "./paper-step";

interface ExamQuestionProps {
  /** Given when the grid is in a sheet. */
  onOpenGrid?(): void;
}

export function ExamQuestion({ onOpenGrid }: ExamQuestionProps) {
  const { exam, run, index } = usePaperStep();
  const colors = useColors();
  const { editExamDraft, toggleFlag } = useActions();
  const { question, isFirstOfPassage } = useQuestionAt(run.questionIds, index);
  const isFlagged = exam.flaggedQuestionIds.includes(question.id);
  return (
    <>
      <View style={layout.tightRow}>
        <AppText variant="label" color={colors.subjects[run.paper.subjectId]} style={layout.fill}>
          {`Question ${index + 1}/${run.questionIds.length} · ${formatCount(question.points, "point")}`}
        </AppText>
        {onOpenGrid && (
          <IconButton icon="apps" label="Voir toutes les questions" onPress={onOpenGrid} />
        )}
        <IconButton
          icon={isFlagged ? "flag" : "flag-outline"}
          label={isFlagged ? "Ne plus marquer à revoir" : "Marquer à revoir"}
          color={isFlagged ? colors.warning.text : undefined}
          onPress={() => toggleFlag(question.id)}
        />
      </View>
      <QuestionPrompt question={question} isPassageExpanded={isFirstOfPassage} />
      <AnswerInput
        session={exam}
        question={question}
        onChange={(changes) => editExamDraft(question.id, changes)}
      />
    </>
  );
}
