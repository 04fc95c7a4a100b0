import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import type { Language } from '../../domain/settings';
import { COLORS, type Colors, type ColorScheme } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** True for Chinese, which Inter does not cover. */
  usesSystemFont: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  colorScheme,
  language,
  children,
}: PropsWithChildren<{ colorScheme: ColorScheme; language: Language }>): ReactElement {
  const usesSystemFont = language === 'zh';
  const theme = useMemo(
    () => ({ colorScheme, colors: COLORS[colorScheme], usesSystemFont }),
    [colorScheme, usesSystemFont],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (theme === null) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}
