import { BackHeader } from "@/components/Header";
import { List } from "@/components/List";
import { ScreenFrame } from "@/components/Screen";
import { TopicRow } from "@/features/lessons/TopicRow";
import type { ScreenProps } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { useProfile } from "@/store/use-store";

export function LessonTopicsScreen({ route }: ScreenProps<"LessonTopics">) {
  const { subjectId } = route.params;
  const { questionBank } = useServices();
  const profile = useProfile();
  return (
    <ScreenFrame
      header={<BackHeader title={questionBank.getSubject(subjectId, [profile.track]).name} />}
    >
      <List
        data={questionBank.listSubjectTopics(profile, subjectId)}
        renderItem={({ item }) => <TopicRow topic={item} />}
      />
    </ScreenFrame>
  );
}
