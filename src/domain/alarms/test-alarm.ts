import { SECOND_MS } from '../duration';
import { createAlarmInstance, type AlarmInstance } from './alarm-instance';

export const TEST_MEETING_ID = 'test-alarm';
const TEST_ALARM_DELAY_MS = 10 * SECOND_MS;

/** A test alarm has no meeting. It rings whatever the switches and the pause say. */
export function createTestAlarm(nowMs: number): AlarmInstance {
  const fireAtMs = nowMs + TEST_ALARM_DELAY_MS;
  const identity = { meetingId: TEST_MEETING_ID, meetingStartMs: fireAtMs, generation: 0 };
  return createAlarmInstance({ ...identity, kind: 'test', snoozesUsed: 0 }, '', fireAtMs);
}
