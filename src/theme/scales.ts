export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52 } as const;

/** Each weight is its own family. Setting `fontWeight` as well makes Android use the system font. */
export const fonts = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

export const typography = {
  display: { fontSize: 40, lineHeight: 46, letterSpacing: -0.8, weight: 'bold' },
  largeTitle: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, weight: 'bold' },
  heading: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'semibold' },
  small: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular' },
} as const;

/** Limits of the system's text size. Headlines are large already, so they grow less. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.2,
  largeTitle: 1.3,
  title: 1.6,
  heading: 2,
  body: 2,
  label: 2,
  small: 2,
  caption: 2,
};

export type FontWeight = keyof typeof fonts;
export type TextVariant = keyof typeof typography;
