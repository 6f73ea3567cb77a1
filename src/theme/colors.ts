import { createContext, use } from "react";

import type { SubjectId } from "@/domain/content";

export type ToneName = "brand" | "accent" | "correct" | "incorrect" | "warning";

interface Tone {
  base: string;
  baseBorder: string;
  onBase: string;
  tint: string;
  tintBorder: string;
  /** Readable on `tint`, on cards and on the screen background. */
  text: string;
}

export interface Palette extends Record<ToneName, Tone> {
  screen: string;
  card: string;
  outline: string;
  muted: string;
  text: string;
  secondaryText: string;
  subjects: Record<SubjectId, string>;
}

export const LIGHT_PALETTE: Palette = {
  screen: "#F6F7FB",
  card: "#FFFFFF",
  outline: "#E2E5EE",
  muted: "#ECEEF5",
  text: "#1B2136",
  secondaryText: "#565E78",
  brand: {
    base: "#2559E8",
    baseBorder: "#1A3FAD",
    onBase: "#FFFFFF",
    tint: "#E4ECFF",
    tintBorder: "#B3C8FB",
    text: "#1F4FD6",
  },
  accent: {
    base: "#FFC629",
    baseBorder: "#D99E00",
    onBase: "#1B2136",
    tint: "#FFF4D1",
    tintBorder: "#F2D06B",
    text: "#1B2136",
  },
  correct: {
    base: "#17833B",
    baseBorder: "#0F5F2A",
    onBase: "#FFFFFF",
    tint: "#E0F7E5",
    tintBorder: "#A3DDB2",
    text: "#116B2F",
  },
  incorrect: {
    base: "#C62828",
    baseBorder: "#941C1C",
    onBase: "#FFFFFF",
    tint: "#FFE8E6",
    tintBorder: "#F6B8B3",
    text: "#C62828",
  },
  warning: {
    base: "#8F4C00",
    baseBorder: "#6B3900",
    onBase: "#FFFFFF",
    tint: "#FFF0DA",
    tintBorder: "#F3CD93",
    text: "#8F4C00",
  },
  subjects: {
    A: "#2559E8",
    B: "#7A4BD6",
    C: "#C8430D",
    D: "#C2338A",
    E: "#0A76A0",
    F: "#946200",
    G: "#0B7A6B",
    DEP: "#55720F",
  },
};

export const DARK_PALETTE: Palette = {
  screen: "#11162A",
  card: "#1B2240",
  outline: "#313A63",
  muted: "#2A3258",
  text: "#F1F3FB",
  secondaryText: "#B0B8D6",
  brand: {
    base: "#3567F0",
    baseBorder: "#2146B5",
    onBase: "#FFFFFF",
    tint: "#1F2F66",
    tintBorder: "#3650A3",
    text: "#A9C1FF",
  },
  accent: {
    base: "#FFC629",
    baseBorder: "#B98700",
    onBase: "#1B2136",
    tint: "#3A3318",
    tintBorder: "#7A6520",
    text: "#FFE08A",
  },
  correct: {
    base: "#1A863F",
    baseBorder: "#0F5F2A",
    onBase: "#FFFFFF",
    tint: "#15332A",
    tintBorder: "#25663F",
    text: "#7EDC9A",
  },
  incorrect: {
    base: "#D23636",
    baseBorder: "#941C1C",
    onBase: "#FFFFFF",
    tint: "#3B1E2B",
    tintBorder: "#7C3340",
    text: "#FFA39C",
  },
  warning: {
    base: "#A65A00",
    baseBorder: "#6B3900",
    onBase: "#FFFFFF",
    tint: "#3A2A1A",
    tintBorder: "#7A5524",
    text: "#FFC680",
  },
  subjects: {
    A: "#8AABFF",
    B: "#BDA0FA",
    C: "#FF9B6E",
    D: "#F78FCB",
    E: "#62C8F0",
    F: "#E8B84F",
    G: "#55D1BE",
    DEP: "#AED158",
  },
};

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  heroGradient: ["#2B62F0", "#1A3FAD"],
  onHero: "#FFFFFF",
  heroHighlight: "rgba(255, 255, 255, 0.14)",
  heroPill: "rgba(10, 22, 74, 0.4)",
  backdrop: "rgba(9, 12, 26, 0.6)",
  /** Road signs have black pictograms and need a light background. */
  signBackground: "#FFFFFF",
} as const;

/** Returns a `#RRGGBB` colour at 13 % opacity. */
export function getTint(color: string): string {
  return `${color}22`;
}

export const PaletteContext = createContext(LIGHT_PALETTE);

export function useColors(): Palette {
  return use(PaletteContext);
}
