import { useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { ScrollArea } from "@/components/ScrollArea";
import { SegmentedControl, type Segment } from "@/components/SegmentedControl";
import type { Session } from "@/domain/records";
import { useStackNavigation } from "@/lib/navigation";
import { useSubjectProgress } from "@/store/use-progress";

import { ExamTrendChart } from "./ExamTrendChart";
import { HistoryRow } from "./HistoryRow";
import { MasteryChart } from "./MasteryChart";
import { useHistory, type History } from "./use-history";

const PRACTICE_PAGE_SIZE = 30;

const KINDS: Segment<Session["kind"]>[] = [
  { value: "MOCK", label: "Examens" },
  { value: "PRACTICE", label: "Entraînements" },
];

function EmptyHistory({ history }: { history: History }) {
  if (history.status === "LOADING") return <AppText variant="caption">Chargement…</AppText>;
  if (history.status === "READY")
    return <AppText variant="caption">Rien de terminé pour l’instant.</AppText>;
  return (
    <Callout tone="warning" message="L’historique n’a pas pu être lu. Il n’est pas effacé.">
      <Button label="Réessayer" isSmall isOutlined onPress={history.retryLoading} />
    </Callout>
  );
}

export function ProgressOverview() {
  const navigation = useStackNavigation();
  const subjectProgress = useSubjectProgress();
  // The chart needs the full exams, however many shorter exams came after them.
  const histories = {
    MOCK: useHistory("MOCK", Infinity),
    PRACTICE: useHistory("PRACTICE", PRACTICE_PAGE_SIZE),
  };
  const [selectedKind, setSelectedKind] = useState<Session["kind"] | null>(null);
  const hasNoExam = histories.MOCK.status === "READY" && histories.MOCK.summaries.length === 0;
  const kind = selectedKind ?? (hasNoExam ? "PRACTICE" : "MOCK");

  if (
    histories.MOCK.summaries.length === 0 &&
    subjectProgress.every(({ seenCount }) => seenCount === 0)
  ) {
    return (
      <ScrollArea>
        <EmptyState
          title="Aucune donnée pour l’instant"
          message="Votre maîtrise par matière et vos notes d’examen blanc s’afficheront ici."
          action={{ label: "S’entraîner", onPress: () => navigation.navigate("PracticeSetup", {}) }}
        />
      </ScrollArea>
    );
  }
  return (
    <List
      data={histories[kind].summaries}
      initialNumToRender={3}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HistoryRow summary={item} />}
      onEndReached={histories[kind].loadMore}
      ListEmptyComponent={<EmptyHistory history={histories[kind]} />}
      ListHeaderComponent={
        <>
          <MasteryChart subjectProgress={subjectProgress} />
          {histories.MOCK.status === "READY" && (
            <ExamTrendChart summaries={histories.MOCK.summaries} />
          )}
          <AppText role="heading" variant="heading">
            Historique
          </AppText>
          <SegmentedControl
            label="Historique affiché"
            segments={KINDS}
            value={kind}
            onChange={setSelectedKind}
          />
        </>
      }
    />
  );
}
