import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { COLORS, type Colors } from './colors';
import { useTheme } from './theme-provider';

/** Builds a style sheet per color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Readonly<Styles> {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
