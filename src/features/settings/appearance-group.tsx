import { useField } from '@tanstack/react-form';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, THEME_SETTINGS, type Language, type Settings } from '../../domain/settings';
import { resolveLanguage } from '../../i18n/resolve-language';
import { Group } from '../../ui/group';
import { useAppState } from '../app-state/use-app-state';
import { ChoiceRow } from './choice-row';
import type { SettingsFormProps } from './use-settings-form';

/** Not translated: users must find their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português (Brasil)',
  zh: '简体中文',
};

export function AppearanceGroup({ form }: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const systemLanguage = useAppState((state) =>
    resolveLanguage('system', state.localePreferences.languageTags),
  );
  const themeField = useField({ form, name: 'theme' });
  const languageField = useField({ form, name: 'language' });
  return (
    <Group title={t('settings.appearance.title')}>
      <ChoiceRow
        icon={SunMoon}
        title={t('settings.theme.label')}
        options={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={themeField.state.value}
        onChange={themeField.handleChange}
      />
      <ChoiceRow<Settings['language']>
        icon={Languages}
        title={t('settings.language.label')}
        options={[
          {
            value: 'system',
            label: t('settings.language.system'),
            explanation: LANGUAGE_NAMES[systemLanguage],
          },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={languageField.state.value}
        onChange={languageField.handleChange}
      />
    </Group>
  );
}
