import type { TextStyle } from 'react-native';

// Each weight is its own family. A `fontWeight` on top would make Android fall back to Roboto.
export const FONT = {
  bold: 'Montserrat-Bold',
  medium: 'Montserrat-Medium',
  regular: 'Montserrat-Regular',
  semiBold: 'Montserrat-SemiBold',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  barTitle: face(FONT.semiBold, 18, 24),
  body: face(FONT.regular, 16, 22),
  bodySmall: face(FONT.regular, 14, 20),
  caption: face(FONT.medium, 12, 16),
  cardTitle: face(FONT.semiBold, 16, 22),
  detail: face(FONT.regular, 13, 18),
  dialogTitle: face(FONT.bold, 20, 26),
  label: face(FONT.medium, 14, 20),
  pageTitle: face(FONT.bold, 28, 34),
  pill: face(FONT.bold, 11, 14),
  rowTitle: face(FONT.semiBold, 14, 20),
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPE;

export const SPACE = { gutter: 16, icon: 12, row: 10, tight: 4 } as const;

export const RADIUS = {
  card: 16,
  feedRow: 14,
  field: 10,
  hero: 20,
  menuRow: 12,
  pill: 6,
  round: 999,
} as const;

export const MIN_TARGET = 44;
export const ICON_STROKE = 1.8;
export const MAX_CONTENT_WIDTH = 720;
export const BREAKPOINT = { narrow: 360, wide: 800 } as const;
