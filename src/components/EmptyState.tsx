import { StyleSheet, View } from "react-native";

import { useIsShortScreen } from "@/hooks/use-screen-size";
import { layout, radius, sizes, spacing, useColors } from "@/theme";
import type { MascotPose } from "@/theme/mascot";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Mascot } from "./Mascot";

interface EmptyStateProps {
  title: string;
  message: string;
  pose?: MascotPose;
  action?: ButtonProps;
}

export function EmptyState({ title, message, pose = "thinking", action }: EmptyStateProps) {
  const colors = useColors();
  const mascotSize = useIsShortScreen() ? sizes.smallMascot : sizes.mascot;
  return (
    <View style={[layout.centered, styles.container]}>
      <View style={[styles.circle, { backgroundColor: colors.brand.tint }]}>
        <Mascot pose={pose} size={mascotSize} />
      </View>
      <AppText role="heading" variant="stem" isCentered>
        {title}
      </AppText>
      <AppText color={colors.secondaryText} isCentered>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  circle: { padding: spacing.xxl, marginBottom: spacing.sm, borderRadius: radius.pill },
  action: { width: "100%", maxWidth: sizes.actionMaxWidth, marginTop: spacing.md },
});
