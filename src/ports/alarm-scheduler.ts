import type { AlarmEvent, PlanEntry } from '../domain/alarm-plan';
import type { Unsubscribe } from './subscription';

/** Rings a finished plan with JavaScript stopped. It holds no product rule. */
export interface AlarmScheduler {
  /**
   * Makes `entries` the whole plan, with OS calls only for the entries that differ. It keeps a
   * ringing entry that is still planned, stops one that is not (with no event), and never rings an
   * `alarmId` twice. Resolves to the ids that the OS refused; the next call retries them.
   */
  replaceAlarms(entries: PlanEntry[]): Promise<string[]>;
  getRingingAlarms(): Promise<PlanEntry[]>;
  /** Dismisses a ringing entry and logs `dismissed`. Does nothing for any other `alarmId`. */
  stopAlarm(alarmId: string): Promise<void>;
  /** Returns the unacknowledged events, oldest first, after ending every entry that is overdue. */
  getPendingEvents(): Promise<AlarmEvent[]>;
  acknowledgeEvents(eventIds: string[]): Promise<void>;
  /** Removes the native cover that hides the app over the lock screen until the ring screen draws. */
  confirmRingScreenVisible(): Promise<void>;
  /** Asks the user to unlock the phone. Resolves to true if it is, or becomes, unlocked. */
  requestUnlock(): Promise<boolean>;
  /** Calls `listener` after an event is logged. */
  onAlarmStateChanged(listener: () => void): Unsubscribe;
}
