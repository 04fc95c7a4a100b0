import type { ColorName } from './theme/colors';

export const STATUS_TONES = {
  accent: { foreground: 'accent', background: 'accentContainer' },
  neutral: { foreground: 'textMuted', background: 'surfaceVariant' },
  success: { foreground: 'success', background: 'surfaceVariant' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type StatusTone = keyof typeof STATUS_TONES;
