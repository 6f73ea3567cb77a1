import { AppText } from "@/components/AppText";
import { BackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { LessonSubjectList } from "@/features/lessons/LessonSubjectList";
import { LocalFaresLink } from "@/features/local-fares/LocalFaresLink";

export function LessonSubjectsScreen() {
  return (
    <Screen header={<BackHeader title="Fiches" />}>
      <AppText variant="caption">L’essentiel de chaque thème, à lire en quelques minutes.</AppText>
      <LessonSubjectList />
      <LocalFaresLink />
    </Screen>
  );
}
