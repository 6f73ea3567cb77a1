import { TextField } from "@/components/TextField";
import { findAnswer, getDraft } from "@/domain/answers";
import type { Question } from "@/domain/content";
import { MAX_ANSWER_LENGTH, type Draft, type Session } from "@/domain/records";

import { OptionList } from "./OptionList";

interface AnswerInputProps {
  session: Session;
  question: Question;
  onChange(changes: Partial<Draft>): void;
}

export function AnswerInput({ session, question, onChange }: AnswerInputProps) {
  const draft = getDraft(session, question.id);
  const answer = findAnswer(session, question.id);
  if (question.type === "MCQ") {
    return (
      <OptionList
        question={question}
        sessionId={session.id}
        selectedOptionIds={(answer ?? draft).selectedOptionIds}
        onChange={answer ? undefined : (selectedOptionIds) => onChange({ selectedOptionIds })}
      />
    );
  }
  // Spelling counts on exam day, so the keyboard must not correct it.
  return (
    <TextField
      key={question.id}
      multiline
      label="Votre réponse"
      placeholder="Répondez en quelques mots"
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      maxLength={MAX_ANSWER_LENGTH}
      value={draft.text}
      onChangeText={(text) => onChange({ text })}
    />
  );
}
