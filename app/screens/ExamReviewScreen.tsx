import { BackHeader } from "@/components/Header";
import { ScreenFrame } from "@/components/Screen";
import { ExamAnswerList } from "@/features/mock-exam/ExamAnswerList";
import { useSession } from "@/features/review/use-session";
import type { ScreenProps } from "@/lib/navigation";

export function ExamReviewScreen({ route }: ScreenProps<"ExamReview">) {
  const session = useSession(route.params.sessionId);
  return (
    <ScreenFrame header={<BackHeader title="Correction" />}>
      {session.kind === "MOCK" && <ExamAnswerList exam={session} />}
    </ScreenFrame>
  );
}
