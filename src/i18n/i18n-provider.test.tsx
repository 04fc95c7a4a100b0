import { render, screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { I18nProvider, useFormatters } from './i18n-provider';

const OPTIONS = {
  localePreferences: { languageTags: ['en-GB'], uses24HourClock: true },
  timeZone: { getOffsetMs: () => 0 },
};

function Label() {
  const { t } = useTranslation();
  return <Text>{`${t('shared.back')}, ${useFormatters().formatOffset(5)}`}</Text>;
}

test('switches texts and formatters when the language changes', async () => {
  const label = <Label />;
  await render(
    <I18nProvider {...OPTIONS} language="system">
      {label}
    </I18nProvider>,
  );

  await screen.rerender(
    <I18nProvider {...OPTIONS} language="de">
      {label}
    </I18nProvider>,
  );

  expect(screen.getByText('Zurück, 5 Min. vorher')).toBeOnTheScreen();
});
