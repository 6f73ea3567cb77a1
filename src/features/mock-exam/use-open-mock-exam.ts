import { useStackNavigation } from "@/lib/navigation";
import { selectActiveExam } from "@/store/selectors";
import { useStoreState } from "@/store/use-store";

/** Opens the exam in progress if there is one, since only one can be in progress. */
export function useOpenMockExam(): () => void {
  const navigation = useStackNavigation();
  const sessionId = useStoreState((state) => selectActiveExam(state)?.id);
  return () =>
    sessionId
      ? navigation.navigate("Session", { sessionId })
      : navigation.navigate("MockExamIntro");
}
