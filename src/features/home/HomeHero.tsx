import { LinearGradient } from "expo-linear-gradient";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Mascot } from "@/components/Mascot";
import { ProgressBar } from "@/components/ProgressBar";
import { formatDecimal } from "@/domain/french-numbers";
import type { ScoreEstimate } from "@/domain/score-estimate";
import { useIsNarrowScreen } from "@/hooks/use-screen-size";
import { formatCount } from "@/lib/format";
import { useStackNavigation } from "@/lib/navigation";
import { FIXED_COLORS, layout, radius, sizes, spacing, useColors } from "@/theme";

import { ExamCountdown } from "./ExamCountdown";

const { onHero, heroGradient, heroHighlight, heroPill } = FIXED_COLORS;

function EstimateFigure({ average, missingAnswerCount, requiredAnswerCount }: ScoreEstimate) {
  const colors = useColors();
  if (average !== null) {
    return (
      <AppText variant="display" color={onHero}>
        {formatDecimal(average, 1)}
        <AppText variant="heading" color={onHero}>
           / 20
        </AppText>
      </AppText>
    );
  }
  return (
    <View style={styles.missingAnswers}>
      <AppText
        variant="heading"
        color={onHero}
      >{`Encore ${formatCount(missingAnswerCount, "réponse")} pour la découvrir`}</AppText>
      <ProgressBar
        ratio={1 - missingAnswerCount / requiredAnswerCount}
        color={colors.accent.base}
        trackColor={heroPill}
      />
    </View>
  );
}

export function HomeHero({ estimate }: { estimate: ScoreEstimate }) {
  const navigation = useStackNavigation();
  const isNarrow = useIsNarrowScreen();
  return (
    <LinearGradient
      colors={heroGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[layout.tightRow, styles.hero]}
    >
      {!isNarrow && <View style={styles.highlight} />}
      <View style={layout.fill}>
        <Pressable
          role="button"
          onPress={() => navigation.navigate("ScoreEstimate")}
          style={({ pressed }) => pressed && layout.pressedDim}
        >
          <View style={styles.label}>
            <AppText variant="label" color={onHero} style={layout.shrink}>
              Note estimée
            </AppText>
            <Icon name="chevron-forward" size={sizes.smallIcon} color={onHero} />
          </View>
          <EstimateFigure {...estimate} />
        </Pressable>
        <ExamCountdown />
      </View>
      {!isNarrow && <Mascot pose="happy" size={sizes.mascot} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.hero,
    overflow: "hidden",
  },
  highlight: {
    position: "absolute",
    top: -spacing.xl,
    right: -spacing.xxl,
    width: sizes.largeMascot,
    height: sizes.largeMascot,
    borderRadius: radius.pill,
    backgroundColor: heroHighlight,
  },
  label: { flexDirection: "row", alignItems: "center" },
  missingAnswers: { gap: spacing.sm, paddingVertical: spacing.xs },
});
