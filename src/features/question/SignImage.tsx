import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";

import type { QuestionImage } from "@/domain/content";
import { FIXED_COLORS, radius, raisedBorder, sizes, spacing, useColors } from "@/theme";

export function SignImage({ image }: { image: QuestionImage }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={image.description}
      style={[styles.frame, { borderColor: colors.outline }]}
    >
      <SvgXml xml={image.svg} width={sizes.sign} height={sizes.sign} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...raisedBorder,
    alignSelf: "center",
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: FIXED_COLORS.signBackground,
  },
});
