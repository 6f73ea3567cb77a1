import { useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { TapGuard } from "@/components/TapGuard";
import { sumBy } from "@/domain/arrays";
import { buildFareDrill } from "@/domain/fare-drill";
import type { LocalFares } from "@/domain/records";
import { scoreMultipleChoiceAnswer } from "@/domain/scoring";
import { LiveCorrection } from "@/features/question/LiveCorrection";
import { OptionList } from "@/features/question/OptionList";
import { ProgressHeader } from "@/features/question/ProgressHeader";
import { QuestionPrompt } from "@/features/question/QuestionPrompt";
import { getVerdict } from "@/features/question/verdict";
import { formatCount } from "@/lib/format";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";

/** Keeps its answers in component state: the drill must not reach the store. */
export function FareDrill({ fares }: { fares: LocalFares }) {
  const navigation = useStackNavigation();
  const { random, createId } = useServices();
  const [{ drillId, questions }] = useState(() => ({
    drillId: createId(),
    questions: buildFareDrill(fares, random),
  }));
  const [index, setIndex] = useState(0);
  const [selectedOptionIds, setSelectedOptionIds] = useState<string[]>([]);
  const [scores, setScores] = useState<number[]>([]);
  const question = questions[index];
  const score = scores[index];

  function showNextQuestion(): void {
    setSelectedOptionIds([]);
    setIndex(index + 1);
  }

  if (!question) {
    const correctCount = sumBy(scores, Number);
    return (
      <Screen>
        <EmptyState
          pose={correctCount === questions.length ? "celebrating" : "happy"}
          title={`${formatCount(correctCount, "bonne réponse", "bonnes réponses")} sur ${questions.length}`}
          message="Cet exercice ne compte ni dans votre progression ni dans vos examens blancs."
          action={{ label: "Revenir à mes tarifs", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  const button =
    score === undefined ? (
      <Button
        label="Valider"
        isDisabled={selectedOptionIds.length === 0}
        onPress={() =>
          setScores([...scores, scoreMultipleChoiceAnswer(question, selectedOptionIds)])
        }
      />
    ) : (
      <Button label="Suivant" onPress={showNextQuestion} />
    );
  return (
    <Screen
      header={
        <ProgressHeader
          subjectId={question.subjectId}
          index={index}
          count={questions.length}
          onClose={navigation.goBack}
        />
      }
      footer={<TapGuard step={`${index}:${score}`}>{button}</TapGuard>}
    >
      <QuestionPrompt question={question} />
      <OptionList
        question={question}
        sessionId={drillId}
        selectedOptionIds={selectedOptionIds}
        onChange={score === undefined ? setSelectedOptionIds : undefined}
      />
      {score !== undefined && (
        <LiveCorrection question={question} verdict={getVerdict({ score, skipped: false })} />
      )}
    </Screen>
  );
}
