import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { TextOptions } from '../ports/notification-texts';
import type { Formatters } from './create-formatters';
import { createLocalization } from './create-localization';

const FormattersContext = createContext<Formatters | null>(null);

/** A new identity of `localePreferences` or `timeZone` re-renders every text below. */
export function I18nProvider({
  language,
  localePreferences,
  timeZone,
  children,
}: PropsWithChildren<TextOptions>): ReactElement {
  const { i18n, formatters } = useMemo(
    () => createLocalization({ language, localePreferences, timeZone }),
    [language, localePreferences, timeZone],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (formatters === null) throw new Error('useFormatters requires an I18nProvider ancestor');
  return formatters;
}
