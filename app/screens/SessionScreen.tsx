import { ExamFlow } from "@/features/mock-exam/ExamFlow";
import { PracticeFlow } from "@/features/practice/PracticeFlow";
import { useSession } from "@/features/review/use-session";
import type { ScreenProps } from "@/lib/navigation";

export function SessionScreen({ route }: ScreenProps<"Session">) {
  const session = useSession(route.params.sessionId);
  return session.kind === "MOCK" ? (
    <ExamFlow exam={session} />
  ) : (
    <PracticeFlow key={session.id} session={session} />
  );
}
