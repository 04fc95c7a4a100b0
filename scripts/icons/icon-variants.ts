import type { Gradient, MarkPalette } from './draw-mark';

export interface IconVariant {
  fileName: string;
  sizePx: number;
  /** Omitted for a transparent image. */
  background?: Gradient;
  /** `scale` is the diameter of the mark's bounding circle as a fraction of the image. */
  mark?: { palette: MarkPalette; scale: number };
}

const INDIGO_BACKGROUND: Gradient = ['#4144D6', '#1D1F5A'];

const ON_INDIGO: MarkPalette = { body: ['#FFFFFF', '#E9EAFF'], bells: ['#AEB2FF', '#AEB2FF'] };
const ON_DARK: MarkPalette = { body: ['#CDD0FF', '#9499FA'], bells: ['#6C70F0', '#6C70F0'] };
const ON_LIGHT: MarkPalette = { body: ['#4144D6', '#3538B8'], bells: ['#1D1F5A', '#1D1F5A'] };
const GRAYSCALE: MarkPalette = { body: ['#FFFFFF', '#D6D6D6'], bells: ['#A8A8A8', '#A8A8A8'] };
const WHITE: MarkPalette = { body: ['#FFFFFF', '#FFFFFF'], bells: ['#FFFFFF', '#FFFFFF'] };

const APP_ICON_SCALE = 0.88;
/** A launcher shows the central 72 of 108 dp, and never masks the central circle of 66 dp. */
const ADAPTIVE_ICON_SCALE = 56 / 108;

export const ICON_VARIANTS: readonly IconVariant[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    background: INDIGO_BACKGROUND,
    mark: { palette: ON_INDIGO, scale: APP_ICON_SCALE },
  },
  { fileName: 'icon-dark.png', sizePx: 1024, mark: { palette: ON_DARK, scale: APP_ICON_SCALE } },
  {
    fileName: 'icon-tinted.png',
    sizePx: 1024,
    background: ['#000000', '#000000'],
    mark: { palette: GRAYSCALE, scale: APP_ICON_SCALE },
  },
  {
    fileName: 'adaptive-icon-foreground.png',
    sizePx: 1024,
    mark: { palette: ON_INDIGO, scale: ADAPTIVE_ICON_SCALE },
  },
  { fileName: 'adaptive-icon-background.png', sizePx: 1024, background: INDIGO_BACKGROUND },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 1024,
    mark: { palette: WHITE, scale: ADAPTIVE_ICON_SCALE },
  },
  // A status bar icon is not masked, so the bounding circle can exceed the image.
  { fileName: 'notification-icon.png', sizePx: 96, mark: { palette: WHITE, scale: 1.1 } },
  { fileName: 'splash-icon.png', sizePx: 1024, mark: { palette: ON_LIGHT, scale: 1 } },
  { fileName: 'splash-icon-dark.png', sizePx: 1024, mark: { palette: ON_DARK, scale: 1 } },
];
