import { use, useRef, useState } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { formatNumber } from "@/domain/french-numbers";
import { useAnnouncement } from "@/hooks/use-announcement";
import { inputText, MAX_FONT_SCALE, radius, sizes, spacing, useColors } from "@/theme";

import { AppText } from "./AppText";
import { ScrollAreaContext, type ViewInstance } from "./ScrollArea";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  value: string;
  error?: string;
  onBlur?(): void;
}

function describeLength(length: number, maxLength: number): string {
  const limit = `${formatNumber(maxLength)} caractères`;
  return length < maxLength ? `${length} / ${limit}` : `Limite de ${limit} atteinte`;
}

export function TextField({ label, error, onBlur, ...inputProps }: TextFieldProps) {
  const { value, maxLength, multiline } = inputProps;
  const colors = useColors();
  const { revealView } = use(ScrollAreaContext);
  const fieldRef = useRef<ViewInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const neutralBorderColor = isFocused ? colors.brand.base : colors.outline;
  useAnnouncement(error ?? null);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        {...inputProps}
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => {
          setIsFocused(true);
          revealView(fieldRef.current);
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.incorrect.base : neutralBorderColor,
          },
        ]}
      />
      {error !== undefined && (
        <AppText variant="caption" color={colors.incorrect.text}>
          {error}
        </AppText>
      )}
      {maxLength !== undefined && (
        <AppText
          variant="footnote"
          color={value.length < maxLength ? undefined : colors.warning.text}
          style={styles.counter}
        >
          {describeLength(value.length, maxLength)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    ...inputText,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderRadius: radius.button,
  },
  // A fixed height scrolls long text inside the field, which keeps the caret above the keyboard.
  multiline: { height: sizes.textArea, textAlignVertical: "top" },
  counter: { textAlign: "right" },
});
