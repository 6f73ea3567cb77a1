import { View } from "react-native";

import { ListRow } from "@/components/ListRow";
import { SubjectIcon } from "@/components/SubjectIcon";
import type { Subject } from "@/domain/content";
import { formatCount } from "@/lib/format";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { useProfile } from "@/store/use-store";
import { layout } from "@/theme";

export function LessonSubjectList() {
  const navigation = useStackNavigation();
  const { questionBank } = useServices();
  const profile = useProfile();

  function renderRow({ id: subjectId, name }: Subject) {
    const topics = questionBank.listSubjectTopics(profile, subjectId);
    const onlyTopic = topics.length === 1 ? topics[0] : undefined;
    return (
      <ListRow
        key={subjectId}
        title={name}
        subtitle={onlyTopic?.title ?? formatCount(topics.length, "fiche")}
        leading={<SubjectIcon subjectId={subjectId} />}
        onPress={() =>
          onlyTopic
            ? navigation.navigate("Lesson", { topicId: onlyTopic.id })
            : navigation.navigate("LessonTopics", { subjectId })
        }
      />
    );
  }

  return (
    <View style={layout.tightColumn}>
      {questionBank.listSubjects(profile.track).map(renderRow)}
    </View>
  );
}
