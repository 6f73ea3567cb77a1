import { useState } from "react";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Screen } from "@/components/Screen";
import { BookmarkButton } from "@/features/bookmarks/BookmarkButton";
import { CorrectedQuestion } from "@/features/question/CorrectedQuestion";
import { ProgressHeader } from "@/features/question/ProgressHeader";
import { useQuestionAt } from "@/features/question/use-question-at";
import { useSession } from "@/features/review/use-session";
import type { ScreenProps } from "@/lib/navigation";

export function AnswerReviewScreen({ navigation, route }: ScreenProps<"AnswerReview">) {
  const { sessionId, questionIds, initialIndex } = route.params;
  const session = useSession(sessionId);
  const [index, setIndex] = useState(initialIndex);
  const { question } = useQuestionAt(questionIds, index);
  const isLast = index === questionIds.length - 1;
  const header = (
    <ProgressHeader
      subjectId={question.subjectId}
      index={index}
      count={questionIds.length}
      onClose={navigation.goBack}
    >
      <BookmarkButton questionId={question.id} />
    </ProgressHeader>
  );
  const footer = (
    <ButtonRow>
      <Button
        label="Précédent"
        isOutlined
        isDisabled={index === 0}
        flexGrow={1}
        onPress={() => setIndex(index - 1)}
      />
      <Button
        label={isLast ? "Terminer" : "Suivant"}
        flexGrow={3}
        onPress={isLast ? navigation.goBack : () => setIndex(index + 1)}
      />
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={footer}>
      <CorrectedQuestion question={question} session={session} />
    </Screen>
  );
}
