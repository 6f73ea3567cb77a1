import { useEffect, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { centeredColumn, durations, layout, radius, sizes, spacing, useColors } from "@/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

export function Sheet({ title, footer, children, onClose }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const animatedPosition = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: durations.short })), [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0, { duration: durations.short }));
    });

  return (
    <Overlay label={title} justifyContent="flex-end" onClose={onClose}>
      <Animated.View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.screen,
            borderColor: colors.outline,
            marginTop: insets.top + spacing.lg,
            paddingBottom: insets.bottom,
          },
          animatedPosition,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            <View style={layout.row}>
              <AppText role="heading" variant="stem" style={layout.fill}>
                {title}
              </AppText>
              <IconButton icon="close" label="Fermer" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...centeredColumn,
    flexShrink: 1,
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  handle: { alignSelf: "center", width: sizes.tile, height: spacing.xs, borderRadius: radius.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
