import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { radius, sizes, spacing, useColors } from "@/theme";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Overlay } from "./Overlay";
import { TapGuard } from "./TapGuard";

interface DialogProps {
  title: string;
  message: string;
  actions: ButtonProps[];
  cancelLabel?: string;
  /** Disables every action, and dismissal, while an operation runs. */
  isBusy?: boolean;
  children?: ReactNode;
  onCancel(): void;
}

export function Dialog({
  title,
  message,
  actions,
  cancelLabel = "Annuler",
  isBusy,
  children,
  onCancel,
}: DialogProps) {
  const colors = useColors();
  return (
    <Overlay label={title} justifyContent="center" onClose={isBusy ? () => undefined : onCancel}>
      <View style={[styles.dialog, { backgroundColor: colors.card }]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="stem">
            {title}
          </AppText>
          <AppText color={colors.secondaryText}>{message}</AppText>
          {children}
          <TapGuard step={title}>
            {actions.map((action) => (
              <Button key={action.label} isDisabled={isBusy} {...action} />
            ))}
            <Button label={cancelLabel} isOutlined isDisabled={isBusy} onPress={onCancel} />
          </TapGuard>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    width: "90%",
    maxWidth: sizes.dialogMaxWidth,
    maxHeight: "85%",
    overflow: "hidden",
    borderRadius: radius.hero,
  },
  content: { padding: spacing.xl, gap: spacing.lg },
});
