import { getStartCountdown } from './get-start-countdown';

const ALARM = { fireAtMs: 0, meetingStartMs: 300_000 };

test.each([
  [-60_000, 'upcoming', 6, 1],
  [0, 'upcoming', 5, 1],
  [270_000, 'upcoming', 1, 0.1],
  [300_000, 'starting', 0, 0],
  [359_999, 'starting', 0, 0],
  [360_000, 'started', 1, 0],
])(
  'at nowMs %d the phase is %s with %d minutes',
  (nowMs, phase, minuteCount, remainingFraction) => {
    expect(getStartCountdown(ALARM, nowMs)).toEqual({ phase, minuteCount, remainingFraction });
  },
);
