import { BookmarkButton } from "@/features/bookmarks/BookmarkButton";
import { ProgressHeader } from "@/features/question/ProgressHeader";
import { useStackNavigation } from "@/lib/navigation";

import { useDeferredPracticeStep } from "./practice-step";

export function PracticeHeader() {
  const navigation = useStackNavigation();
  const { session, index, question } = useDeferredPracticeStep();
  return (
    <ProgressHeader
      subjectId={question.subjectId}
      index={index}
      count={session.questionIds.length}
      onClose={navigation.goBack}
    >
      <BookmarkButton questionId={question.id} />
    </ProgressHeader>
  );
}
