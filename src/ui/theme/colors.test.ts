import { COLORS } from './colors';

const GENERAL_TEXT_COLORS = ['text', 'textMuted', 'accent', 'warning', 'danger', 'success'];
const TEXT_COLORS_BY_BACKGROUND = {
  background: GENERAL_TEXT_COLORS,
  surface: GENERAL_TEXT_COLORS,
  surfaceVariant: GENERAL_TEXT_COLORS,
  accentContainer: GENERAL_TEXT_COLORS,
  warningContainer: ['warning', 'text'],
  dangerContainer: ['danger', 'text'],
  selectedSegment: ['text'],
  accent: ['onAccent'],
  inverseSurface: ['onInverse'],
  nextAlarmCard: ['onCard', 'onCardMuted'],
  onCard: ['nextAlarmCard'],
  ringGlow: ['text', 'textMuted', 'accent'],
};
const PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
  textColors.map((textColor) => [textColor, background]),
);

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s colors', (_colorScheme, colors) => {
  test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (textColor, background) => {
    expect(getContrastRatio(colors[textColor], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
