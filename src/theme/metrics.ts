export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 10, button: 14, card: 18, hero: 24, pill: 999 } as const;

export const sizes = {
  border: 2,
  bottomBorder: 4,
  smallIcon: 16,
  icon: 22,
  largeIcon: 26,
  badge: 30,
  tile: 40,
  touchTarget: 44,
  button: 52,
  row: 56,
  textArea: 120,
  smallMascot: 76,
  mascot: 116,
  largeMascot: 168,
  sign: 152,
  chart: 168,
  actionMaxWidth: 260,
  dialogMaxWidth: 420,
  contentMaxWidth: 640,
} as const;

export const durations = { short: 180, medium: 320 } as const;

export const raisedBorder = {
  borderWidth: sizes.border,
  borderBottomWidth: sizes.bottomBorder,
} as const;

export const centeredColumn = {
  width: "100%",
  maxWidth: sizes.contentMaxWidth,
  alignSelf: "center",
} as const;
