import { MINUTE_MS } from '../../../src/domain/duration';
import type { Settings } from '../../../src/domain/settings';
import type { KnownData, KnownMeeting } from './known-data';

export const FINAL_LEAD_MS = 15 * MINUTE_MS;

const hourFormats = new Map<string, Intl.DateTimeFormat>();

function isNight(atMs: number, timeZone: string): boolean {
  const format =
    hourFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' });
  hourFormats.set(timeZone, format);
  const hour = Number(format.format(atMs));
  return hour >= 22 || hour < 7;
}

/** A ring that falls in a pause moves to 15 minutes before the start, or to the pause's end. */
export function applyPause(atMs: number, startMs: number, { pausedUntilMs }: Settings): number {
  if (pausedUntilMs === null || atMs >= pausedUntilMs) return atMs;
  return Math.max(pausedUntilMs, startMs - FINAL_LEAD_MS);
}

export function getRingTimeMs({ key, startMs }: KnownMeeting, known: KnownData): number {
  return applyPause(startMs - known.getChoices(key).offsetMs, startMs, known.settings);
}

function isFilteredOut(meeting: KnownMeeting, settings: Settings): boolean {
  return [
    meeting.response === 'declined' && !settings.ringDeclined,
    meeting.response === 'tentative' && !settings.ringTentative,
    meeting.response === 'needsAction' && !settings.ringUnanswered,
    meeting.eventType === 'focusTime' && !settings.ringFocusTime,
    !meeting.hasLink && settings.requireJoinUrl,
    settings.silencedKeywords.some((keyword) => meeting.title.split(' ').includes(keyword)),
  ].includes(true);
}

/** True if a switch, a filter or a pause silences `meeting`, which would ring at `ringTimesMs`. */
export function isSilenced(
  meeting: KnownMeeting,
  known: KnownData,
  { nowMs, timeZone, ringTimesMs }: { nowMs: number; timeZone: string; ringTimesMs: number[] },
): boolean {
  const { settings } = known;
  const { isSwitchOn } = known.getChoices(meeting.key);
  if (!settings.allAlarmsEnabled) return true;
  if (Math.max(nowMs, meeting.startMs) < (settings.pausedUntilMs ?? 0)) return true;
  if (isSwitchOn !== null) return !isSwitchOn;
  const isUnansweredAtNight =
    meeting.response === 'needsAction' &&
    !settings.ringUnansweredAtNight &&
    ringTimesMs.some((atMs) => isNight(atMs, timeZone));
  return isUnansweredAtNight || isFilteredOut(meeting, settings);
}
