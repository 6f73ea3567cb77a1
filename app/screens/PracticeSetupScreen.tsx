import { useState } from "react";

import { BackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import type { PracticeFilter } from "@/domain/practice-selection";
import { LocalFaresLink } from "@/features/local-fares/LocalFaresLink";
import { PracticeFilterControls } from "@/features/practice/PracticeFilterControls";
import { PracticeLauncher } from "@/features/practice/PracticeLauncher";
import { PracticeSubjectList } from "@/features/practice/PracticeSubjectList";
import { useIsShortScreen } from "@/hooks/use-screen-size";
import type { ScreenProps } from "@/lib/navigation";

const DEFAULT_FILTER: PracticeFilter = { mode: "ALL", size: 20, isShortOnly: false };

export function PracticeSetupScreen({ route: { params } }: ScreenProps<"PracticeSetup">) {
  const [subjectId, setSubjectId] = useState(params.subjectId ?? "A");
  const [filter, setFilter] = useState({ ...DEFAULT_FILTER, ...params.filter });
  const isShortScreen = useIsShortScreen();
  const controls = <PracticeFilterControls filter={filter} onChange={setFilter} />;
  const footer = (
    <>
      {!isShortScreen && controls}
      <PracticeLauncher subjectId={subjectId} filter={filter} />
    </>
  );
  return (
    <Screen header={<BackHeader title="Entraînement" />} footer={footer}>
      {isShortScreen && controls}
      <PracticeSubjectList value={subjectId} onChange={setSubjectId} />
      <LocalFaresLink />
    </Screen>
  );
}
