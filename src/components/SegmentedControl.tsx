import { Pressable, StyleSheet, View } from "react-native";

import { layout, radius, sizes, useColors } from "@/theme";

import { AppText } from "./AppText";

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.muted }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={({ pressed }) => [
              layout.centered,
              styles.segment,
              isSelected && { backgroundColor: colors.card, borderColor: colors.brand.tintBorder },
              pressed && layout.pressedDim,
            ]}
          >
            <AppText
              variant="strongCaption"
              color={isSelected ? colors.brand.text : colors.secondaryText}
            >
              {segment.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", borderRadius: radius.button },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    borderRadius: radius.button,
    borderWidth: sizes.border,
    borderColor: "transparent",
  },
});
