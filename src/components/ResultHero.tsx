import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsNarrowScreen, useIsTextLarge } from "@/hooks/use-screen-size";
import { durations, layout, radius, sizes, useColors, type ToneName } from "@/theme";
import type { MascotPose } from "@/theme/mascot";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Mascot } from "./Mascot";

const POSES: Partial<Record<ToneName, MascotPose>> = { correct: "celebrating", brand: "happy" };

interface ResultHeroProps {
  tone: ToneName;
  title: string;
  score?: { value: string; maximum: number };
  children: ReactNode;
}

export function ResultHero({ tone, title, score, children }: ResultHeroProps) {
  const colors = useColors();
  const mascotSize = useIsNarrowScreen() ? sizes.smallMascot : sizes.mascot;
  const isTextLarge = useIsTextLarge();
  const scale = useSharedValue(0.6);
  const animatedScale = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withSpring(1, { duration: durations.short, dampingRatio: 0.6 })),
    [scale],
  );
  useAnnouncement(score ? `${title}, ${score.value} sur ${score.maximum}` : title);

  return (
    <Card tone={tone} style={styles.card}>
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <AppText role="heading" variant="title" color={colors[tone].text}>
            {title}
          </AppText>
          {score && (
            <AppText variant="display">
              {score.value}
              <AppText variant="heading">{` / ${score.maximum}`}</AppText>
            </AppText>
          )}
        </View>
        {!isTextLarge && (
          <Animated.View style={animatedScale}>
            <Mascot pose={POSES[tone] ?? "thinking"} size={mascotSize} />
          </Animated.View>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.hero } });
