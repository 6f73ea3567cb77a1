import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { List } from "@/components/List";
import { MarkdownText } from "@/components/MarkdownText";
import { SourceList } from "@/components/SourceList";
import type { Topic } from "@/domain/content";
import { useServices } from "@/lib/services";
import { useColors, type ToneName } from "@/theme";

const SECTION_TONES: Record<string, ToneName> = {
  "Les chiffres clés": "brand",
  "Les pièges": "warning",
  Exemple: "correct",
};

function LessonSection({ markdown }: { markdown: string }) {
  const colors = useColors();
  const [headingLine = "", heading] = /^## (.+)\n/.exec(markdown) ?? [];
  const tone = SECTION_TONES[heading ?? ""];
  return (
    <Card tone={tone}>
      {heading !== undefined && (
        <AppText role="heading" variant="heading" color={tone && colors[tone].text}>
          {heading}
        </AppText>
      )}
      <MarkdownText markdown={markdown.slice(headingLine.length)} />
    </Card>
  );
}

export function LessonContent({ topic }: { topic: Topic }) {
  const { bodyMd, sources } = useServices().questionBank.getLesson(topic.id);
  return (
    <List
      data={bodyMd.split(/\n(?=## )/)}
      initialNumToRender={2}
      renderItem={({ item }) => <LessonSection markdown={item} />}
      ListHeaderComponent={
        <AppText role="heading" variant="title">
          {topic.title}
        </AppText>
      }
      ListFooterComponent={<SourceList sources={sources} />}
    />
  );
}
