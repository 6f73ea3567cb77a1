import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { RadioRow } from "@/components/ListRow";
import { TRACKS, type Track } from "@/domain/content";
import { TRACK_NAMES } from "@/lib/labels";
import { layout, sizes, useColors } from "@/theme";

import { TrackTile } from "./TrackIcon";

const DESCRIPTIONS: Record<Track, string> = {
  VTC: "Voiture de transport avec chauffeur",
  TAXI: "Avec l’épreuve de votre département",
  VMDTR: "Moto-taxi, deux ou trois roues",
};

export function TrackList({
  value,
  onChange,
}: {
  value: Track | null;
  onChange(track: Track): void;
}) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Examen préparé" style={layout.column}>
      {TRACKS.map((track) => (
        <RadioRow
          key={track}
          title={TRACK_NAMES[track]}
          subtitle={DESCRIPTIONS[track]}
          leading={<TrackTile track={track} />}
          trailing={
            <Icon
              name={track === value ? "checkmark-circle" : "ellipse-outline"}
              size={sizes.largeIcon}
              color={track === value ? colors.brand.text : colors.outline}
            />
          }
          isSelected={track === value}
          onPress={() => onChange(track)}
        />
      ))}
    </View>
  );
}
