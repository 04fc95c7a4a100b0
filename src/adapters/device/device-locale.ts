import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../../ports/device-locale';

export const deviceLocale: DeviceLocale = {
  getPreferences: () => ({
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  }),
};
