import type { DeviceStatus } from '../src/domain/device-status';
import type { AlarmOverrides } from '../src/domain/meeting';
import type { Settings } from '../src/domain/settings';
import type { PlatformProfile } from './fakes/fake-permission-manager';
import type { GoogleEventInput } from './google/google-event';

/** An instant, or whole minutes after the start of the scenario's current minute. */
export type ScenarioStart = { startMs: number } | { startsInMin: number };

/** An event of the primary calendar. The default `id` is `event-<index + 1>`. */
export type ScenarioEvent = Partial<Omit<GoogleEventInput, 'startMs'>> & ScenarioStart;

/** A manual meeting. Without `durationMin` it has no end. */
export type ScenarioMeeting = ScenarioStart &
  Partial<Pick<AlarmOverrides, 'offsetMin'>> & {
    title: string;
    durationMin?: number;
    joinUrl?: string;
    alarmEnabled?: boolean;
  };

/** A phone and its data before the app starts, for tests and for the preview. It is plain JSON. */
export interface Scenario {
  /** Defaults to Monday 2027-01-11 09:00 in Berlin. */
  nowMs?: number;
  /** Defaults to `Europe/Berlin`. */
  timeZone?: string;
  /** The system language. Defaults to `en-GB`. */
  languageTag?: string;
  /** Defaults to true. */
  uses24HourClock?: boolean;
  /** Defaults to `android`. */
  platform?: PlatformProfile;
  /** Defaults to true, with every permission granted. False gives those of a first launch. */
  isOnboarded?: boolean;
  permissions?: DeviceStatus['permissions'];
  conditions?: DeviceStatus['conditions'];
  settings?: Partial<Settings>;
  events?: ScenarioEvent[];
  /** Adds the two-week sample. Its first meeting, "Design review", starts in 30 minutes. */
  hasSampleCalendar?: boolean;
  /** Connects and syncs. Defaults to true if onboarded with `events` or `hasSampleCalendar`. */
  isSignedIn?: boolean;
  /** False models a build without an OAuth client id. */
  isSignInConfigured?: boolean;
  meetings?: ScenarioMeeting[];
  /** False goes offline after the first sync. */
  isOnline?: boolean;
  isDatabaseFailing?: boolean;
  randomSeed?: number;
}
