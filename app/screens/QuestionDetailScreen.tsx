import { BackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { BookmarkButton } from "@/features/bookmarks/BookmarkButton";
import { CorrectedQuestion } from "@/features/question/CorrectedQuestion";
import type { ScreenProps } from "@/lib/navigation";
import { useServices } from "@/lib/services";

export function QuestionDetailScreen({ route }: ScreenProps<"QuestionDetail">) {
  const question = useServices().questionBank.getQuestion(route.params.questionId);
  return (
    <Screen
      header={
        <BackHeader title="Question">
          <BookmarkButton questionId={question.id} />
        </BackHeader>
      }
    >
      <CorrectedQuestion question={question} />
    </Screen>
  );
}
