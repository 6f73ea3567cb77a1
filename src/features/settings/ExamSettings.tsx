import { useState } from "react";

import { Chip } from "@/components/Chip";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ExamDatePicker } from "@/features/profile/ExamDatePicker";
import { TrackSwitcherSheet } from "@/features/profile/TrackSwitcherSheet";
import { formatDate } from "@/lib/format";
import { formatDepartment, TRACK_NAMES } from "@/lib/labels";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { useActions, useProfile } from "@/store/use-store";

export function ExamSettings() {
  const navigation = useStackNavigation();
  const { setExamDay } = useActions();
  const { track, departmentCode, examDay } = useProfile();
  const department = useServices().questionBank.findDepartment(departmentCode);
  const [overlay, setOverlay] = useState<"TRACK" | "DATE" | null>(null);
  return (
    <>
      <ListRow
        title="Examen préparé"
        subtitle={TRACK_NAMES[track]}
        leading={<IconTile icon="school" />}
        onPress={() => setOverlay("TRACK")}
      />
      {track === "TAXI" && (
        <ListRow
          title="Département"
          subtitle={department && formatDepartment(department)}
          leading={<IconTile icon="map" />}
          onPress={() => navigation.navigate("DepartmentPicker")}
        />
      )}

      <ListRow
        title="Date de l’examen"
        subtitle={examDay === null ? "Non fixée" : formatDate(examDay)}
        leading={<IconTile icon="calendar" />}
        onPress={() => setOverlay("DATE")}
      />
      {examDay !== null && (
        <Chip icon="close-circle" label="Retirer la date" onPress={() => setExamDay(null)} />
      )}
      {overlay === "TRACK" && <TrackSwitcherSheet onClose={() => setOverlay(null)} />}
      {overlay === "DATE" && <ExamDatePicker onClose={() => setOverlay(null)} />}
    </>
  );
}
