// Hermes has no Intl.PluralRules, and i18next would silently apply the English rules.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../domain/settings';
import { RESOURCES } from './resources';

/** Returns an initialized i18next instance that is fixed to `language`. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With inline resources and initAsync: false, init completes before it returns.
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: RESOURCES[language] } },
    initAsync: false,
    // skipOnVariables keeps `{{...}}` and `$t(...)` inside calendar text literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}
