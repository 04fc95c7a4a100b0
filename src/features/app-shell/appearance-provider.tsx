import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemeSetting } from '../../domain/settings';
import { I18nProvider } from '../../i18n/i18n-provider';
import { resolveLanguage } from '../../i18n/resolve-language';
import type { TextOptions } from '../../ports/notification-texts';
import { useNativeControls } from '../../ui/native-controls-context';
import { COLORS } from '../../ui/theme/colors';
import { ThemeProvider } from '../../ui/theme/theme-provider';

/** Applies the theme and language to `children` and the system bars, then hides the splash. */
export function AppearanceProvider({
  theme,
  children,
  ...textOptions
}: PropsWithChildren<TextOptions & { theme: ThemeSetting }>): ReactElement {
  const nativeControls = useNativeControls();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const { language, localePreferences } = textOptions;

  useEffect(() => {
    const backgroundColor = COLORS[colorScheme].background;
    nativeControls.applyAppearance({ theme, colorScheme, backgroundColor });
  }, [nativeControls, theme, colorScheme]);

  useEffect(() => nativeControls.hideSplashScreen(), [nativeControls]);

  return (
    <ThemeProvider
      colorScheme={colorScheme}
      language={resolveLanguage(language, localePreferences.languageTags)}
    >
      <I18nProvider {...textOptions}>{children}</I18nProvider>
    </ThemeProvider>
  );
}
