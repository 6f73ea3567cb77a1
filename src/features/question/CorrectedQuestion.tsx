import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { findAnswer, getTypedText } from "@/domain/answers";
import type { Question } from "@/domain/content";
import type { Session } from "@/domain/records";

import { AnswerComparison } from "./AnswerComparison";
import { Correction } from "./Correction";
import { OptionList } from "./OptionList";
import { QuestionPrompt } from "./QuestionPrompt";
import { SubjectLabel } from "./SubjectLabel";
import { getSessionVerdict, NO_VERDICT } from "./verdict";

/** A read-only question with its correction and, when `session` is given, the candidate's answer. */
export function CorrectedQuestion({
  question,
  session,
}: {
  question: Question;
  session?: Session;
}) {
  const answer = session && findAnswer(session, question.id);
  const text = session ? getTypedText(session, question.id) : "";
  return (
    <>
      <SubjectLabel question={question} />
      <QuestionPrompt question={question} />
      {question.type === "MCQ" ? (
        <OptionList
          question={question}
          sessionId={session?.id ?? ""}
          selectedOptionIds={answer?.selectedOptionIds ?? []}
        />
      ) : (
        <>
          <AnswerComparison question={question} text={text} />
          <Card>
            <AppText variant="label">Points clés</AppText>
            {question.keyPoints.map((keyPoint) => (
              <AppText key={keyPoint}>{`• ${keyPoint}`}</AppText>
            ))}
          </Card>
        </>
      )}
      <Correction
        question={question}
        verdict={session ? getSessionVerdict(session, question.id) : NO_VERDICT}
      />
    </>
  );
}
