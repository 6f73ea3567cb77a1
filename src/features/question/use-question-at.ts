import type { Question } from "@/domain/content";
import { useServices } from "@/lib/services";

export function useQuestionAt(
  questionIds: string[],
  index: number,
): { question: Question; isFirstOfPassage: boolean } {
  const { questionBank } = useServices();
  const [previousId, questionId] = [questionIds[index - 1], questionIds[index]];
  if (questionId === undefined)
    throw new Error(`index ${index} is outside ${questionIds.length} questionIds`);
  const question = questionBank.getQuestion(questionId);
  const previousPassageId =
    previousId === undefined ? null : questionBank.getQuestion(previousId).passageId;
  return { question, isFirstOfPassage: question.passageId !== previousPassageId };
}
