import { useState } from "react";

import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import type { Track } from "@/domain/content";
import { OnboardingIntro } from "@/features/profile/OnboardingIntro";
import { TrackList } from "@/features/profile/TrackList";
import { useSelectTrack } from "@/features/profile/use-select-track";

export function TrackChoiceScreen() {
  const selectTrack = useSelectTrack();
  const [track, setTrack] = useState<Track | null>(null);
  return (
    <Screen
      footer={
        <Button
          label="Continuer"
          isDisabled={track === null}
          onPress={() => track && selectTrack(track)}
        />
      }
    >
      <OnboardingIntro
        stepIndex={1}
        title={"Quel examen\npréparez-vous ?"}
        subtitle="Vous pourrez changer à tout moment."
      />
      <TrackList value={track} onChange={setTrack} />
    </Screen>
  );
}
