import { isDeepStrictEqual } from 'node:util';

import { HOUR_MS } from '../../../src/domain/duration';
import { NO_OVERRIDES, type AlarmOverrides, type Meeting } from '../../../src/domain/meeting';
import type { Settings } from '../../../src/domain/settings';
import { getMeetingKey, getSeriesKey } from './known-data';
import type { Oracle } from './oracle';
import type { CheckName } from './violation';

/** What the screens show. */
interface AppData {
  settings: Settings;
  meetings: readonly Meeting[];
  seriesOverrides: ReadonlyMap<string, AlarmOverrides>;
}

/** A Google meeting that started earlier may have left the sync window. */
const LOOKBACK_MS = 12 * HOUR_MS;

/** Checks that the app shows the known meetings, each once, and every choice of the user. */
export function checkAppData({ clock, known, report }: Oracle, app: AppData): void {
  function compare(check: CheckName, name: string, actual: unknown, expected: unknown) {
    if (isDeepStrictEqual(actual, expected)) return;
    report(check, `${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`);
  }
  function describeMeetings(meetings: readonly { title: string; startMs: number }[], fromMs = 0) {
    const current = meetings.filter(({ startMs }) => startMs >= fromMs);
    return current.map(({ title, startMs }) => `${title}@${startMs}`).sort();
  }

  compare('lostUserData', 'settings', app.settings, known.settings);
  compare(
    'lostUserData',
    'manual meetings',
    describeMeetings(app.meetings.filter(({ source }) => source === 'manual')),
    describeMeetings([...known.manualMeetings.values()]),
  );
  const fromMs = clock.getNowMs() - LOOKBACK_MS;
  compare(
    'wrongMeetings',
    'meetings',
    describeMeetings(app.meetings, fromMs),
    describeMeetings([...known.getMeetings().values()], fromMs),
  );
  for (const meeting of app.meetings.filter(({ startMs }) => startMs >= fromMs)) {
    const key = getMeetingKey(meeting.title);
    const { alarmEnabled, offsetMin, snoozeCountOverride } = meeting;
    const own = { alarmEnabled, offsetMin, snoozeCountOverride };
    const series = app.seriesOverrides.get(meeting.seriesKey ?? '') ?? NO_OVERRIDES;
    compare('lostUserData', `overrides of ${key}`, own, known.getOverrides(key));
    compare('lostUserData', `series of ${key}`, series, known.getOverrides(getSeriesKey(key)));
  }
}
