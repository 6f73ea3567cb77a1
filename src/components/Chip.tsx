import { StyleSheet } from "react-native";

import { layout, radius, sizes, spacing, useColors, type ToneName } from "@/theme";

import { AppText } from "./AppText";
import { PressableCard } from "./Card";
import { Icon, type IconName } from "./Icon";

interface ChipProps {
  icon: IconName;
  label: string;
  tone?: ToneName;
  onPress(): void;
}

export function Chip({ icon, label, tone, onPress }: ChipProps) {
  const colors = useColors();
  return (
    <PressableCard
      aria-label={label}
      tone={tone}
      onPress={onPress}
      style={[layout.tightRow, styles.chip]}
    >
      <Icon name={icon} size={sizes.smallIcon} color={colors[tone ?? "brand"].text} />
      <AppText variant="strongCaption" style={layout.shrink}>
        {label}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    borderRadius: radius.hero,
    paddingVertical: spacing.xs,
  },
});
