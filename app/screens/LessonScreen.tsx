import { Button } from "@/components/Button";
import { BackHeader } from "@/components/Header";
import { ScreenFrame } from "@/components/Screen";
import { LessonContent } from "@/features/lessons/LessonContent";
import { PracticeTopicButton } from "@/features/lessons/PracticeTopicButton";
import type { ScreenProps } from "@/lib/navigation";
import { useServices } from "@/lib/services";

export function LessonScreen({ navigation, route: { params } }: ScreenProps<"Lesson">) {
  const { questionBank } = useServices();
  const topic = questionBank.getTopic(params.topicId);
  return (
    <ScreenFrame
      header={<BackHeader title={questionBank.getSubject(topic.subjectId, topic.tracks).name} />}
      footer={
        params.isFromCorrection ? (
          <Button label="Revenir à la question" onPress={navigation.goBack} />
        ) : (
          <PracticeTopicButton topic={topic} />
        )
      }
    >
      <LessonContent topic={topic} />
    </ScreenFrame>
  );
}
