import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing: fontSize >= 20 ? -0.4 : 0,
  };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  display: createTextStyle(FONTS.bold, 32, 38),
  title: createTextStyle(FONTS.bold, 24, 30),
  heading: createTextStyle(FONTS.bold, 20, 26),
  subheading: createTextStyle(FONTS.semiBold, 17, 22),
  strong: createTextStyle(FONTS.semiBold, 15, 20),
  body: createTextStyle(FONTS.regular, 15, 21),
  label: createTextStyle(FONTS.semiBold, 13, 18),
  caption: createTextStyle(FONTS.regular, 13, 18),
  small: createTextStyle(FONTS.medium, 11, 14),
  valueLarge: { ...createTextStyle(FONTS.bold, 26, 32), ...TABULAR },
  value: { ...createTextStyle(FONTS.bold, 21, 27), ...TABULAR },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
