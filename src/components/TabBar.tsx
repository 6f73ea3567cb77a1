import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useServices } from "@/lib/services";
import { centeredColumn, durations, layout, radius, sizes, spacing, useColors } from "@/theme";

import { AppText } from "./AppText";

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const { haptics } = useServices();
  const tabWidthPercent = 100 / state.routes.length;
  const pillLeftPercent = state.index * tabWidthPercent;
  const pillPosition = useAnimatedStyle(() => ({
    left: withTiming(`${pillLeftPercent}%` as const, { duration: durations.short }),
  }));

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderTopColor: colors.outline,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        <Animated.View
          style={[
            styles.pill,
            { width: `${tabWidthPercent}%`, backgroundColor: colors.brand.tint },
            pillPosition,
          ]}
        />
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          const color = isSelected ? colors.brand.text : colors.secondaryText;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={options?.title}
              aria-selected={isSelected}
              style={[layout.fill, layout.centered, styles.tab]}
              onPress={() => {
                haptics.signalSelection();
                navigation.navigate(route.name);
              }}
            >
              {options?.tabBarIcon?.({ focused: isSelected, color, size: sizes.icon })}
              <AppText
                variant="footnote"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {options?.title}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: sizes.border, padding: spacing.sm },
  tabs: { ...centeredColumn, flexDirection: "row" },
  tab: { minHeight: sizes.button },
  pill: { position: "absolute", top: 0, bottom: 0, borderRadius: radius.card },
});
