import type { Track } from "@/domain/content";
import { useStackNavigation } from "@/lib/navigation";
import { useActions, useStoreState } from "@/store/use-store";

/** Taxi without a department opens the picker, which saves the track and the department together. */
export function useSelectTrack(): (track: Track) => void {
  const navigation = useStackNavigation();
  const { setScope } = useActions();
  const departmentCode = useStoreState(({ profile }) => profile?.departmentCode ?? null);
  return (track) => {
    if (track === "TAXI" && departmentCode === null) navigation.navigate("DepartmentPicker");
    else setScope({ track, departmentCode });
  };
}
