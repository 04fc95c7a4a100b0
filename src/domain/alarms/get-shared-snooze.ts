import type { RingingMeeting, SnoozeOffer } from './get-ringing-meetings';

export interface SharedSnooze extends SnoozeOffer {
  /** The number of meetings that it silences. The others keep ringing. */
  snoozedCount: number;
}

/** Returns the result of one Snooze for all of `ringingMeetings`: its earliest end and lowest count. */
export function getSharedSnooze(
  ringingMeetings: readonly Pick<RingingMeeting, 'snooze'>[],
): SharedSnooze | null {
  const offers = ringingMeetings.map(({ snooze }) => snooze).filter((offer) => offer !== null);
  if (offers.length === 0) return null;
  return {
    untilMs: Math.min(...offers.map(({ untilMs }) => untilMs)),
    endsAtStart: offers.some(({ endsAtStart }) => endsAtStart),
    remainingCount: Math.min(...offers.map(({ remainingCount }) => remainingCount)),
    snoozedCount: offers.length,
  };
}
