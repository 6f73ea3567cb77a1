import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Mascot } from "@/components/Mascot";
import { StepIndicator } from "@/components/StepIndicator";
import { useIsShortScreen } from "@/hooks/use-screen-size";
import { layout, sizes, spacing, useColors } from "@/theme";

const STEP_COUNT = 2;

export function OnboardingIntro({
  stepIndex,
  title,
  subtitle,
}: {
  stepIndex: number;
  title: string;
  subtitle: string;
}) {
  const colors = useColors();
  const mascotSize = useIsShortScreen() ? sizes.smallMascot : sizes.largeMascot;
  return (
    <>
      <StepIndicator index={stepIndex} count={STEP_COUNT} />
      <View style={[layout.centered, styles.intro]}>
        <Mascot pose="happy" size={mascotSize} />
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color={colors.secondaryText} isCentered>
          {subtitle}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ intro: { flexGrow: 1, gap: spacing.xs } });
