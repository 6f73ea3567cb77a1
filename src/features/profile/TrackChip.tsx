import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { TRACK_NAMES } from "@/lib/labels";
import { useProfile } from "@/store/use-store";
import { layout, radius, sizes, spacing, useColors } from "@/theme";

import { TrackIcon } from "./TrackIcon";
import { TrackSwitcherSheet } from "./TrackSwitcherSheet";

export function TrackChip() {
  const color = useColors().brand.text;
  const { track, departmentCode } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = track === "TAXI" ? `${TRACK_NAMES[track]} ${departmentCode}` : TRACK_NAMES[track];
  return (
    <>
      <PressableCard
        aria-label={`${label}, changer d’examen`}
        tone="brand"
        isEmphasized
        onPress={() => setIsSheetOpen(true)}
        style={[layout.row, styles.chip]}
      >
        <TrackIcon track={track} size={sizes.icon} color={color} />
        <AppText variant="strongCaption" color={color}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={sizes.smallIcon} color={color} />
      </PressableCard>
      {isSheetOpen && <TrackSwitcherSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingVertical: 0,
    borderRadius: radius.hero,
  },
});
