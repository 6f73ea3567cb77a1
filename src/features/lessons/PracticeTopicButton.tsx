import type { Topic } from "@/domain/content";
import type { PracticeFilter } from "@/domain/practice-selection";
import { StartPracticeButton } from "@/features/practice/StartPracticeButton";
import { useActions } from "@/store/use-store";

const TOPIC_FILTER: PracticeFilter = { mode: "WEAK", isShortOnly: false, size: 10 };

export function PracticeTopicButton({ topic }: { topic: Topic }) {
  const { startPractice } = useActions();
  return (
    <StartPracticeButton
      label="S’entraîner sur ce thème"
      subjectId={topic.subjectId}
      mode={TOPIC_FILTER.mode}
      onStart={() => startPractice(topic.subjectId, [topic], TOPIC_FILTER)}
    />
  );
}
