import type { DeviceLocale, LocalePreferences } from '../../src/ports/device-locale';

export class FakeDeviceLocale implements DeviceLocale {
  private preferences: LocalePreferences = { languageTags: ['en-GB'], uses24HourClock: true };

  getPreferences(): LocalePreferences {
    return this.preferences;
  }

  setPreferences(patch: Partial<LocalePreferences>): void {
    this.preferences = { ...this.preferences, ...patch };
  }
}
