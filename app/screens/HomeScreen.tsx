import { TabHeader } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { HomeHero } from "@/features/home/HomeHero";
import { NextActions } from "@/features/home/NextActions";
import { PastExamDateNotice } from "@/features/home/PastExamDateNotice";
import { Shortcuts } from "@/features/home/Shortcuts";
import { WeakSubjectsCard } from "@/features/home/WeakSubjectsCard";
import { TrackChip } from "@/features/profile/TrackChip";
import { EliminationWarning } from "@/features/score-estimate/EliminationWarning";
import { useScoreEstimate } from "@/features/score-estimate/use-score-estimate";
import { useStackNavigation } from "@/lib/navigation";

export function HomeScreen() {
  const navigation = useStackNavigation();
  const estimate = useScoreEstimate();
  const header = (
    <TabHeader title="Accueil">
      <IconButton icon="search" label="Rechercher" onPress={() => navigation.navigate("Search")} />
      <TrackChip />
    </TabHeader>
  );
  return (
    <Screen header={header} hasTabBar>
      <HomeHero estimate={estimate} />
      <NextActions />
      <PastExamDateNotice />
      <Shortcuts />
      <EliminationWarning estimate={estimate} />
      <WeakSubjectsCard />
    </Screen>
  );
}
