import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { inputText, layout, MAX_FONT_SCALE, radius, sizes, spacing, useColors } from "@/theme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(value: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        layout.tightRow,
        styles.field,
        {
          backgroundColor: colors.card,
          borderColor: isFocused ? colors.brand.base : colors.outline,
        },
      ]}
    >
      <Icon name="search" />
      <TextInput
        {...inputProps}
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close-circle"
          label="Effacer la recherche"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: sizes.border,
    borderRadius: radius.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    ...inputText,
  },
});
