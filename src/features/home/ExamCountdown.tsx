import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { countDaysUntilExam } from "@/domain/daily-review";
import { ExamDatePicker } from "@/features/profile/ExamDatePicker";
import { useToday } from "@/hooks/use-today";
import { useProfile } from "@/store/use-store";
import { FIXED_COLORS, layout, radius, sizes, spacing } from "@/theme";

function describeCountdown(remainingDays: number | null): string {
  if (remainingDays === null) return "Fixer ma date d’examen";
  if (remainingDays === 0) return "Examen aujourd’hui";
  return remainingDays === 1 ? "Examen demain" : `Examen dans ${remainingDays} jours`;
}

export function ExamCountdown() {
  const label = describeCountdown(countDaysUntilExam(useToday(), useProfile().examDay));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setIsPickerOpen(true)}
        style={({ pressed }) => [styles.touchTarget, pressed && layout.pressedDim]}
      >
        <View style={[layout.tightRow, styles.pill]}>
          <Icon name="calendar" size={sizes.smallIcon} color={FIXED_COLORS.onHero} />
          <AppText variant="strongCaption" color={FIXED_COLORS.onHero} style={layout.shrink}>
            {label}
          </AppText>
        </View>
      </Pressable>
      {isPickerOpen && <ExamDatePicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignSelf: "flex-start",
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: FIXED_COLORS.heroPill,
  },
});
