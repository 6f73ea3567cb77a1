import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import type { SubjectId, Track } from "@/domain/content";
import { getTint, layout, radius, sizes, useColors } from "@/theme";

const COLOR_KEYS: Record<Track, SubjectId> = { VTC: "A", TAXI: "F", VMDTR: "G" };

function Car({ color, detailColor }: { color: string; detailColor: string }) {
  return (
    <>
      <Path d="M8 25l3-10q1-4 6-4h14q5 0 6 4l3 10z" fill={color} />
      <Rect x={4} y={22} width={40} height={15} rx={6} fill={color} />
      <Rect x={8} y={33} width={8} height={9} rx={3} fill={color} />
      <Rect x={32} y={33} width={8} height={9} rx={3} fill={color} />
      <Path d="M13 22l1.6-6q.4-1.500 2.400-1.500h14q2 0 2.400 1.500l1.600 6z" fill={detailColor} />
      <Circle cx={12} cy={29.5} r={3} fill={detailColor} />
      <Circle cx={36} cy={29.5} r={3} fill={detailColor} />
    </>
  );
}

function Motorcycle({ color }: { color: string }) {
  const line = {
    fill: "none",
    stroke: color,
    strokeWidth: 4,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
  return (
    <>
      <Circle cx={10} cy={33} r={6.5} {...line} />
      <Circle cx={38} cy={33} r={6.5} {...line} />
      <Path d="M38 33l-7-22h-5" {...line} />
      <Path d="M4 17h9l5 2q3-4 8-4h8l2 6-9 12h-9l-4-9H6q-3-3-2-7z" fill={color} />
      <Circle cx={37} cy={16} r={3} fill={color} />
    </>
  );
}

export function TrackIcon({ track, size, color }: { track: Track; size: number; color: string }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {track === "VMDTR" ? (
        <Motorcycle color={color} />
      ) : (
        <Car color={color} detailColor={colors.card} />
      )}
      {track === "TAXI" && <Rect x={17} y={4} width={14} height={5.5} rx={2} fill={color} />}
    </Svg>
  );
}

export function TrackTile({ track }: { track: Track }) {
  const color = useColors().subjects[COLOR_KEYS[track]];
  return (
    <View style={[layout.centered, styles.tile, { backgroundColor: getTint(color) }]}>
      <TrackIcon track={track} size={sizes.tile} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.row, height: sizes.row, borderRadius: radius.button },
});
