import type { AlarmTexts } from '../domain/alarm-plan';
import type { TimeZone } from '../domain/local-time';
import type { Settings } from '../domain/settings';
import type { LocalePreferences } from './device-locale';
import type { LocalNotification } from './notifier';

export interface TextOptions {
  language: Settings['language'];
  localePreferences: LocalePreferences;
  timeZone: TimeZone;
}

export interface AlarmSubject {
  /** Empty for a meeting without a title. */
  title: string;
  startMs: number;
  fireAtMs: number;
  isTest: boolean;
}

export type NoticeKind = 'horizon' | 'reconnect' | 'syncFailing';

/** The texts that services hand to the OS. src/i18n implements it. */
export interface NotificationTexts {
  /** The texts are stored until the alarm rings, so they never depend on the current time. */
  getAlarmTexts(subject: AlarmSubject): AlarmTexts & { missedBody: string };
  getNotice(kind: NoticeKind): Omit<LocalNotification, 'id'>;
}

export type NotificationTextsFactory = (options: TextOptions) => NotificationTexts;
