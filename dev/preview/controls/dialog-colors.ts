/** The colours of the stand-ins for the OS's dialogs. */
export const DIALOG_COLORS = {
  light: {
    surface: '#FFFFFF',
    selection: '#E4E5FD',
    text: '#14162B',
    textMuted: '#5A5F78',
    accent: '#4144D6',
    onAccent: '#FFFFFF',
    danger: '#B3261E',
  },
  dark: {
    surface: '#262940',
    selection: '#3A3E6E',
    text: '#F1F2FA',
    textMuted: '#A2A7C0',
    accent: '#AEB2FF',
    onAccent: '#14164A',
    danger: '#FFB4AB',
  },
};

export type DialogColors = (typeof DIALOG_COLORS)['light'];
