import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { layout, radius, sizes, spacing, useColors, type ToneName } from "@/theme";

export type OptionState =
  "UNSELECTED" | "SELECTED" | "CORRECT" | "UNSELECTED_CORRECT" | "INCORRECT" | "NEUTRAL";

const APPEARANCES: Record<
  OptionState,
  { tone?: ToneName; icon?: IconName; isChecked: boolean; verdict?: string }
> = {
  UNSELECTED: { icon: "square-outline", isChecked: false },
  SELECTED: { tone: "brand", icon: "checkbox", isChecked: true },
  CORRECT: { tone: "correct", icon: "checkmark-circle", isChecked: true, verdict: "bonne réponse" },
  UNSELECTED_CORRECT: {
    tone: "correct",
    icon: "checkmark-circle-outline",
    isChecked: false,
    verdict: "bonne réponse",
  },
  INCORRECT: {
    tone: "incorrect",
    icon: "close-circle",
    isChecked: true,
    verdict: "mauvaise réponse",
  },
  NEUTRAL: { isChecked: false },
};

interface OptionCardProps {
  /** Null leaves the width to the text. */
  letter: string | null;
  text: string;
  state: OptionState;
  /** Undefined once the question is corrected. */
  onPress?(): void;
}

export function OptionCard({ letter, text, state, onPress }: OptionCardProps) {
  const colors = useColors();
  const handlePress = useLatestCallback(() => onPress?.());
  const { tone, icon, isChecked, verdict } = APPEARANCES[state];
  const letterTone = isChecked && tone ? colors[tone] : undefined;
  return (
    <PressableCard
      role="checkbox"
      aria-label={verdict ? `${text}, ${verdict}` : text}
      aria-checked={isChecked}
      disabled={!onPress}
      tone={tone}
      isEmphasized
      onPress={handlePress}
      style={[layout.row, styles.card]}
    >
      {letter !== null && (
        <View
          style={[
            layout.centered,
            styles.letter,
            { backgroundColor: letterTone?.base ?? colors.muted },
          ]}
        >
          <AppText variant="strongCaption" color={letterTone?.onBase ?? colors.secondaryText}>
            {letter}
          </AppText>
        </View>
      )}
      <AppText variant="strong" style={layout.fill}>
        {text}
      </AppText>
      {icon ? (
        <Icon name={icon} color={tone && colors[tone].text} />
      ) : (
        <View style={styles.iconSpacer} />
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: sizes.row, paddingVertical: spacing.sm },
  letter: { minWidth: sizes.badge, minHeight: sizes.badge, borderRadius: radius.badge },
  iconSpacer: { width: sizes.icon },
});
