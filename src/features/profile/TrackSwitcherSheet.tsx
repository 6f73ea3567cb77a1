import { useState } from "react";

import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { Sheet } from "@/components/Sheet";
import { TapGuard } from "@/components/TapGuard";
import type { Track } from "@/domain/content";
import { TRACK_NAMES } from "@/lib/labels";
import { selectActiveExam } from "@/store/selectors";
import { useProfile, useStoreState } from "@/store/use-store";

import { TrackList } from "./TrackList";
import { useSelectTrack } from "./use-select-track";

export function TrackSwitcherSheet({ onClose }: { onClose(): void }) {
  const currentTrack = useProfile().track;
  const selectTrack = useSelectTrack();
  const hasActiveExam = useStoreState((state) => selectActiveExam(state) !== undefined);
  const [unconfirmedTrack, setUnconfirmedTrack] = useState<Track | null>(null);

  function switchTrack(track: Track): void {
    onClose();
    selectTrack(track);
  }

  // The confirmation is a step of the sheet, because iOS cannot present one modal while dismissing another.
  return (
    <Sheet title="Changer d’examen" onClose={onClose}>
      {unconfirmedTrack ? (
        <TapGuard>
          <Callout
            tone="warning"
            title="Un examen blanc est en cours"
            message={`Si vous passez à l’examen ${TRACK_NAMES[unconfirmedTrack]}, cet examen blanc sera abandonné.`}
            isAnnounced
          />
          <Button
            label="Abandonner et changer"
            tone="incorrect"
            onPress={() => switchTrack(unconfirmedTrack)}
          />
          <Button label="Annuler" isOutlined onPress={onClose} />
        </TapGuard>
      ) : (
        <TrackList
          value={currentTrack}
          onChange={(track) =>
            hasActiveExam && track !== currentTrack
              ? setUnconfirmedTrack(track)
              : switchTrack(track)
          }
        />
      )}
    </Sheet>
  );
}
