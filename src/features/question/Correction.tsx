import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { MarkdownText } from "@/components/MarkdownText";
import { SourceList } from "@/components/SourceList";
import { getCorrectOptions, type Question } from "@/domain/content";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { layout, useColors } from "@/theme";

import type { Verdict } from "./verdict";

export interface CorrectionProps {
  question: Question;
  verdict: Verdict;
}

function describeCorrectOptions(question: Question): string {
  const texts = getCorrectOptions(question).map(({ text }) => text);
  return `${texts.length > 1 ? "Réponses attendues" : "Réponse attendue"} : ${texts.join(" ; ")}`;
}

export function Correction({ question, verdict }: CorrectionProps) {
  const color = useColors()[verdict.tone].text;
  const navigation = useStackNavigation();
  const topic = useServices().questionBank.findTopic(question.topicId);
  return (
    <Card tone={verdict.tone}>
      <View style={layout.tightRow}>
        <Icon name={verdict.icon} color={color} />
        <AppText role="heading" variant="heading" color={color} style={layout.fill}>
          {verdict.label}
        </AppText>
      </View>
      {question.type === "MCQ" && verdict.tone !== "correct" && (
        <AppText variant="strong">{describeCorrectOptions(question)}</AppText>
      )}
      <MarkdownText markdown={question.explanationMd} />
      <SourceList sources={question.sources} />
      {topic && (
        <Chip
          icon="document-text"
          label={`Fiche · ${topic.title}`}
          onPress={() =>
            navigation.navigate("Lesson", { topicId: topic.id, isFromCorrection: true })
          }
        />
      )}
    </Card>
  );
}
