import { memo } from "react";

import { Dialog } from "@/components/Dialog";
import { IconButton } from "@/components/IconButton";
import { getOptionLetter, shuffleOptions } from "@/domain/answers";
import { ENGLISH_SUBJECT_ID, listExpectedAnswers, type Question } from "@/domain/content";
import { buildSpeechSegments } from "@/domain/speech-segments";
import { useServices } from "@/lib/services";

import { useSpeech } from "./use-speech";

interface ReadAloudButtonProps {
  question: Question;
  sessionId: string;
  /** Reads the answer and the explanation instead of the stem and the options. */
  isCorrected: boolean;
}

function listTexts({ question, sessionId, isCorrected }: ReadAloudButtonProps): string[] {
  if (isCorrected)
    return ["Réponse attendue", ...listExpectedAnswers(question), question.explanationMd];
  const options = shuffleOptions(question, sessionId);
  return [
    question.stem,
    ...options.flatMap(({ text }, index) => [`Réponse ${getOptionLetter(index)}`, text]),
  ];
}

export const ReadAloudButton = memo(function ReadAloudButton(props: ReadAloudButtonProps) {
  const { questionBank } = useServices();
  const { isSpeaking, errorMessage, startSpeaking, stopSpeaking, dismissError } = useSpeech(
    `${props.question.id}:${props.isCorrected}`,
  );
  const startLabel = props.isCorrected ? "Écouter l’explication" : "Écouter la question";

  function readAloud(): void {
    const isEnglish = (text: string): boolean =>
      props.question.subjectId === ENGLISH_SUBJECT_ID && questionBank.isEnglishText(text);
    void startSpeaking(buildSpeechSegments(listTexts(props), isEnglish));
  }

  return (
    <>
      <IconButton
        icon={isSpeaking ? "stop-circle" : "volume-high"}
        label={isSpeaking ? "Arrêter la lecture" : startLabel}
        onPress={isSpeaking ? stopSpeaking : readAloud}
      />
      {errorMessage !== null && (
        <Dialog
          title="Lecture impossible"
          message={errorMessage}
          actions={[]}
          cancelLabel="Fermer"
          onCancel={dismissError}
        />
      )}
    </>
  );
});
