import { Dialog } from "@/components/Dialog";
import { listBlankQuestionIds } from "@/domain/mock-exam";
import type { MockExam, SubjectRun } from "@/domain/records";
import { formatCount } from "@/lib/format";
import { useActions } from "@/store/use-store";

export function SubmitPaperDialog({
  exam,
  run,
  onCancel,
}: {
  exam: MockExam;
  run: SubjectRun;
  onCancel(): void;
}) {
  const { submitPaper } = useActions();
  const blankCount = listBlankQuestionIds(exam, run).length;
  const flaggedCount = run.questionIds.filter((id) => exam.flaggedQuestionIds.includes(id)).length;
  const sentences = [
    blankCount === 0
      ? "Vous avez répondu à toutes les questions."
      : `Il reste ${formatCount(blankCount, "question")} sans réponse.`,
    flaggedCount > 0 && `Vous avez marqué ${formatCount(flaggedCount, "question")} à revoir.`,
    "Vous ne pourrez plus revenir sur cette matière.",
  ];
  return (
    <Dialog
      title="Terminer la matière ?"
      message={sentences.filter(Boolean).join(" ")}
      actions={[{ label: "Terminer", onPress: () => submitPaper(exam.currentSubjectIndex) }]}
      cancelLabel="Revenir aux questions"
      onCancel={onCancel}
    />
  );
}
