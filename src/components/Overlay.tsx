import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { FIXED_COLORS, layout } from "@/theme";

interface OverlayProps {
  label: string;
  justifyContent: "center" | "flex-end";
  /** Called for a tap on the backdrop and for the Android back button. */
  onClose(): void;
}

export function Overlay({
  label,
  justifyContent,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={layout.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { justifyContent }]}
          onAccessibilityEscape={onClose}
        >
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, backgroundColor: FIXED_COLORS.backdrop } });
