import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { Question } from "@/domain/content";
import { useColors } from "@/theme";

export function AnswerComparison({ question, text }: { question: Question; text: string }) {
  const colors = useColors();
  return (
    <>
      {text !== "" && (
        <Card>
          <AppText variant="label">Votre réponse</AppText>
          <AppText>{text}</AppText>
        </Card>
      )}
      <Card tone="correct">
        <AppText variant="label" color={colors.correct.text}>
          Réponse attendue
        </AppText>
        <AppText>{question.modelAnswer}</AppText>
      </Card>
    </>
  );
}
