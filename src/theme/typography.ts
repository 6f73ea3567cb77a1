export const fonts = {
  semiBold: "Nunito_600SemiBold",
  bold: "Nunito_700Bold",
  extraBold: "Nunito_800ExtraBold",
  black: "Nunito_900Black",
} as const;

export const MAX_FONT_SCALE = 2;

const upperCase = { fontFamily: fonts.extraBold, textTransform: "uppercase" } as const;

export const textVariants = {
  display: { fontFamily: fonts.black, fontSize: 40, lineHeight: 50 },
  title: { fontFamily: fonts.black, fontSize: 26, lineHeight: 34 },
  stem: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 27 },
  heading: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  strongCaption: { fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  label: { ...upperCase, fontSize: 12, lineHeight: 17, letterSpacing: 0.8 },
  button: { ...upperCase, fontSize: 15, lineHeight: 21, letterSpacing: 0.4 },
  smallButton: { ...upperCase, fontSize: 13, lineHeight: 18, letterSpacing: 0.2 },
} as const;

/** No line height, which misplaces the caret on iOS. Fields draw their own focus border. */
export const inputText = {
  fontFamily: fonts.semiBold,
  fontSize: textVariants.body.fontSize,
  outlineStyle: "solid",
  outlineWidth: 0,
} as const;

export type TextVariant = keyof typeof textVariants;
