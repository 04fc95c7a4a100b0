export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F3F4F9',
  surface: '#FFFFFF',
  surfaceVariant: '#E6E8F2',
  selectedSegment: '#FFFFFF',
  text: '#14162B',
  textMuted: '#5A5F78',
  divider: '#E3E5EE',
  accent: '#4144D6',
  onAccent: '#FFFFFF',
  accentContainer: '#E4E5FD',
  warning: '#8A4B00',
  warningContainer: '#FFEBC7',
  danger: '#B3261E',
  dangerContainer: '#FDE5E2',
  success: '#176B45',
  inverseSurface: '#14162B',
  onInverse: '#FFFFFF',
  nextAlarmCard: '#1D1F5A',
  onCard: '#FFFFFF',
  onCardMuted: '#C5C8F7',
  ringGlow: '#DADCFC',
  ringOverdue: '#C96A00',
  scrim: '#0C0D1880',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0C0D18',
  surface: '#181A2B',
  surfaceVariant: '#262940',
  selectedSegment: '#454A6E',
  text: '#F1F2FA',
  textMuted: '#A2A7C0',
  divider: '#272A40',
  accent: '#AEB2FF',
  onAccent: '#14164A',
  accentContainer: '#272A5C',
  warning: '#FFCB75',
  warningContainer: '#3B2A0B',
  danger: '#FFB4AB',
  dangerContainer: '#451613',
  success: '#7ADBAA',
  inverseSurface: '#F1F2FA',
  onInverse: '#0C0D18',
  nextAlarmCard: '#23266B',
  onCard: '#FFFFFF',
  onCardMuted: '#C5C8F7',
  ringGlow: '#2A2D80',
  ringOverdue: '#FFCB75',
  scrim: '#000000B3',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
