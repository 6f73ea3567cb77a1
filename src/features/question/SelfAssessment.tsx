import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Card } from "@/components/Card";
import { CheckboxRow } from "@/components/CheckboxRow";
import { Screen } from "@/components/Screen";
import { TapGuard } from "@/components/TapGuard";
import { toggleItem } from "@/domain/arrays";
import type { Question } from "@/domain/content";
import { suggestSelfAssessment, type SelfAssessmentScore } from "@/domain/scoring";
import type { ToneName } from "@/theme";

import { AnswerComparison } from "./AnswerComparison";
import { Correction } from "./Correction";
import { QuestionPrompt } from "./QuestionPrompt";
import { NO_VERDICT } from "./verdict";

const CHOICES: { score: SelfAssessmentScore; label: string; tone: ToneName }[] = [
  { score: 0, label: "Faux", tone: "incorrect" },
  { score: 0.5, label: "Partiellement", tone: "accent" },
  { score: 1, label: "Juste", tone: "correct" },
];

interface SelfAssessmentProps {
  question: Question;
  text: string;
  header: ReactNode;
  /** Shown above the question. */
  children: ReactNode;
  onAssess(score: SelfAssessmentScore): void;
}

export function SelfAssessment({
  question,
  text,
  header,
  children,
  onAssess,
}: SelfAssessmentProps) {
  // Null until the candidate uses the list, so that no answer is suggested beforehand.
  const [checkedKeyPoints, setCheckedKeyPoints] = useState<string[] | null>(null);
  const suggestedScore =
    checkedKeyPoints && suggestSelfAssessment(checkedKeyPoints.length, question.keyPoints.length);
  const suggestion = CHOICES.find(({ score }) => score === suggestedScore);

  const footer = (
    <TapGuard>
      <AppText variant="caption" isCentered>
        {suggestion
          ? `Suggestion : ${suggestion.label.toLowerCase()}. À vous de décider.`
          : "Comment évaluez-vous votre réponse ?"}
      </AppText>
      <ButtonRow>
        {CHOICES.map(({ score, label, tone }) => (
          <Button
            key={label}
            label={label}
            tone={tone}
            isOutlined={score !== suggestedScore}
            isSmall
            flexGrow={1}
            onPress={() => onAssess(score)}
          />
        ))}
      </ButtonRow>
    </TapGuard>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
      <QuestionPrompt question={question} />
      <AnswerComparison question={question} text={text} />
      <Card>
        <AppText variant="label">Points clés : cochez ceux que vous citez</AppText>
        <View>
          {question.keyPoints.map((keyPoint) => (
            <CheckboxRow
              key={keyPoint}
              label={keyPoint}
              tone="correct"
              isChecked={checkedKeyPoints?.includes(keyPoint) ?? false}
              onChange={() => setCheckedKeyPoints(toggleItem(checkedKeyPoints ?? [], keyPoint))}
            />
          ))}
        </View>
      </Card>
      <Correction question={question} verdict={NO_VERDICT} />
    </Screen>
  );
}
