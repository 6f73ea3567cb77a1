import type { PracticeSession } from "@/domain/records";
import type { QuestionBank } from "@/question-bank/question-bank";

export function getPracticeTitle(
  { subjectId, mode, track }: Pick<PracticeSession, "subjectId" | "mode" | "track">,
  questionBank: QuestionBank,
): string {
  if (subjectId !== null) return questionBank.getSubject(subjectId, [track]).name;
  return mode === "DAILY" ? "Révision du jour" : "Révision des erreurs";
}
