import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

import { layout } from "@/theme";

export const TAP_GUARD_DURATION_MS = 350;

interface TapGuardProps {
  /** Taps are ignored briefly after mounting, and after each change of this value. */
  step?: string;
  children: ReactNode;
}

/** Keeps the second half of a double tap from reaching a button that has just appeared. */
export function TapGuard({ step = "", children }: TapGuardProps) {
  const [enabledStep, setEnabledStep] = useState<string | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setEnabledStep(step), TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [step]);
  return (
    <View
      collapsable={false}
      pointerEvents={enabledStep === step ? "auto" : "none"}
      style={layout.tightColumn}
    >
      {children}
    </View>
  );
}
