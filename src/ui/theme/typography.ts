import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
  medium: { fontFamily: 'Inter_500Medium', fontWeight: '500' },
  semibold: { fontFamily: 'Inter_600SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Inter_700Bold', fontWeight: '700' },
} as const;

export type FontWeight = keyof typeof FONTS;

interface TypeSpecification {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** Sizes that are already large grow less, so that they still fit a 320 pt screen. */
  maxFontScale?: number;
}

const VARIANTS = {
  hero: { fontSize: 72, lineHeight: 80, weight: 'bold', letterSpacing: -2, maxFontScale: 1.1 },
  display: { fontSize: 48, lineHeight: 56, weight: 'bold', letterSpacing: -1.4, maxFontScale: 1.2 },
  title: { fontSize: 30, lineHeight: 36, weight: 'bold', letterSpacing: -0.8, maxFontScale: 1.3 },
  figure: { fontSize: 24, lineHeight: 30, weight: 'bold', letterSpacing: -0.3, maxFontScale: 1.5 },
  heading: { fontSize: 19, lineHeight: 24, weight: 'semibold', letterSpacing: -0.3 },
  button: { fontSize: 17, lineHeight: 22, weight: 'semibold', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', letterSpacing: -0.15 },
  label: { fontSize: 14, lineHeight: 19, weight: 'regular', letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 17, weight: 'regular', letterSpacing: -0.1 },
} satisfies Record<string, TypeSpecification>;

export type TextVariant = keyof typeof VARIANTS;

const DEFAULT_MAX_FONT_SCALE = 2;

export function getMaxFontScale(variant: TextVariant): number {
  const specification: TypeSpecification = VARIANTS[variant];
  return specification.maxFontScale ?? DEFAULT_MAX_FONT_SCALE;
}

interface FontOptions {
  weight: FontWeight | undefined;
  scale: number;
  usesSystemFont: boolean;
}

export function getFontStyle(variant: TextVariant, options: FontOptions): TextStyle {
  const { fontSize, lineHeight, letterSpacing, weight } = VARIANTS[variant];
  const { fontFamily, fontWeight } = FONTS[options.weight ?? weight];
  return {
    fontSize: fontSize * options.scale,
    lineHeight: lineHeight * options.scale,
    // Each Inter weight is its own family; adding fontWeight would embolden it a second time.
    ...(options.usesSystemFont ? { fontWeight } : { fontFamily, letterSpacing }),
  };
}
