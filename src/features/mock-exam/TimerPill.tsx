import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { useAnnouncement } from "@/hooks/use-announcement";
import { formatCountdown } from "@/lib/format";
import { useFocusedStoreState } from "@/store/use-store";
import { layout, radius, raisedBorder, sizes, spacing, useColors, type ToneName } from "@/theme";

const WARNINGS: { maxSeconds: number; tone: ToneName; announcement: string }[] = [
  { maxSeconds: 60, tone: "incorrect", announcement: "Il reste moins d’une minute" },
  { maxSeconds: 300, tone: "warning", announcement: "Il reste moins de cinq minutes" },
];

export function TimerPill({ deadline }: { deadline: number }) {
  const remainingSeconds = useFocusedStoreState(({ observedAt }) =>
    Math.max(0, Math.ceil((deadline - observedAt) / 1000)),
  );
  const warning = WARNINGS.find(({ maxSeconds }) => remainingSeconds <= maxSeconds);
  const { tint, tintBorder, text } = useColors()[warning?.tone ?? "brand"];
  const countdown = formatCountdown(remainingSeconds);
  useAnnouncement(warning?.announcement ?? null);
  return (
    <View
      accessible
      role="timer"
      aria-label={`Temps restant : ${countdown.replace(":", " min ")} s`}
      style={[layout.tightRow, styles.pill, { backgroundColor: tint, borderColor: tintBorder }]}
    >
      <Icon name={warning ? "alarm" : "stopwatch"} size={sizes.smallIcon} color={text} />
      <AppText variant="heading" color={text} maxFontSizeMultiplier={1.3} style={styles.countdown}>
        {countdown}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...raisedBorder,
    gap: spacing.xs,
    minHeight: sizes.tile,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  countdown: { fontVariant: ["tabular-nums"] },
});
