import { REGULAR_SCREEN, SMALL_SCREEN, type ScreenSize } from '../../dev/preview/screen-size';
import type { Language } from '../../src/domain/settings';

export interface Variant {
  colorScheme: 'light' | 'dark';
  language: Language;
  languageTag: string;
  screenSize: ScreenSize;
  fontScale: number;
}

const LIGHT_VARIANT: Variant = {
  colorScheme: 'light',
  language: 'en',
  languageTag: 'en-GB',
  screenSize: REGULAR_SCREEN,
  fontScale: 1,
};

export const VARIANTS = {
  light: LIGHT_VARIANT,
  dark: { ...LIGHT_VARIANT, colorScheme: 'dark' },
  de: { ...LIGHT_VARIANT, language: 'de', languageTag: 'de-DE' },
  zh: { ...LIGHT_VARIANT, language: 'zh', languageTag: 'zh-Hans-CN' },
  small: { ...LIGHT_VARIANT, screenSize: SMALL_SCREEN },
  'large-text': { ...LIGHT_VARIANT, fontScale: 2 },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;
