import type { i18n as I18n } from 'i18next';

import type { TextOptions } from '../ports/notification-texts';
import { createFormatters, type Formatters } from './create-formatters';
import { createI18n } from './create-i18n';
import { resolveLanguage } from './resolve-language';

interface Localization {
  i18n: I18n;
  formatters: Formatters;
}

/** Returns the translations and formatters of the language that `options` resolve to. */
export function createLocalization(options: TextOptions): Localization {
  const language = resolveLanguage(options.language, options.localePreferences.languageTags);
  const i18n = createI18n(language);
  return { i18n, formatters: createFormatters({ ...options, language, t: i18n.t }) };
}
