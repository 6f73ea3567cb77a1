import { ListRow } from "@/components/ListRow";
import { MasteryText } from "@/components/MasteryText";
import { SubjectIcon } from "@/components/SubjectIcon";
import type { Topic } from "@/domain/content";
import { computeMastery } from "@/domain/mastery";
import { formatCount } from "@/lib/format";
import { useStackNavigation } from "@/lib/navigation";
import { useFocusedStoreState } from "@/store/use-store";

export function TopicRow({ topic: { id, title, subjectId, questionCount } }: { topic: Topic }) {
  const navigation = useStackNavigation();
  const stats = useFocusedStoreState(({ statsByTopic }) => statsByTopic[id]) ?? [];
  const mastery = computeMastery(stats);
  return (
    <ListRow
      title={title}
      subtitle={
        stats.length === 0
          ? formatCount(questionCount, "question")
          : `${formatCount(stats.length, "question vue", "questions vues")} sur ${questionCount}`
      }
      leading={<SubjectIcon subjectId={subjectId} />}
      trailing={
        mastery === null ? undefined : <MasteryText mastery={mastery} subjectId={subjectId} />
      }
      onPress={() => navigation.navigate("Lesson", { topicId: id })}
    />
  );
}
