import type { AlarmEvent, PlanEntry } from '../../src/domain/alarm-plan';
import type { AlarmScheduler } from '../../src/ports/alarm-scheduler';
import type { Clock } from '../../src/ports/clock';
import type { Unsubscribe } from '../../src/ports/subscription';
import { FakeAlarmQueue } from './fake-alarm-scheduler-queue';

export interface Ring {
  alarmId: string;
  meetingId: string;
  title: string;
  atMs: number;
}

export interface MissedNotification {
  meetingId: string;
  title: string;
  body: string;
}

/** Behaves as the Android module does, with the timers of `clock` as the OS alarms. */
export class FakeAlarmScheduler implements AlarmScheduler {
  /** Every ring start. A ring that resumes after `powerOn` is not a new start. */
  readonly rings: Ring[] = [];
  /** The notifications in the shade: the latest one for each `meetingId`. */
  missedNotifications: MissedNotification[] = [];
  /** Counts each attempt to set or cancel an OS alarm. */
  osCallCount = 0;
  /** Set by `confirmRingScreenVisible`, and cleared when none of the entries that rang then rings. */
  isRingScreenConfirmed = false;
  isLocked = false;
  /** Whether the user unlocks the phone when `requestUnlock` asks. */
  allowsUnlock = true;
  /** While true, the OS refuses new alarms and keeps those that it holds. */
  refusesAlarms = false;

  private queue = this.createQueue();
  private isPoweredOn = true;
  private confirmedAlarmIds = new Set<string>();
  private hasUnreportedEvent = false;
  private reportedRingingJson = '[]';
  private cancelRingTimeout: (() => void) | null = null;
  private readonly cancelOsAlarmById = new Map<string, () => void>();
  private readonly stateListeners = new Set<() => void>();
  private readonly ringingListeners = new Set<(ringingEntries: PlanEntry[]) => void>();

  constructor(private readonly clock: Clock) {}

  async replaceAlarms(entries: PlanEntry[]): Promise<string[]> {
    return this.updateQueue(() => this.queue.replaceAlarms(entries));
  }

  async getRingingAlarms(): Promise<PlanEntry[]> {
    this.endOverdueAlarms();
    return this.getRingingEntries();
  }

  async stopAlarm(alarmId: string): Promise<void> {
    this.updateQueue(() => this.queue.dismissAlarm(alarmId));
  }

  async getPendingEvents(): Promise<AlarmEvent[]> {
    this.endOverdueAlarms();
    return this.queue.getEvents();
  }

  async acknowledgeEvents(eventIds: string[]): Promise<void> {
    this.queue.acknowledgeEvents(eventIds);
  }

  async confirmRingScreenVisible(): Promise<void> {
    this.confirmedAlarmIds = new Set(this.getRingingEntries().map((entry) => entry.alarmId));
    this.isRingScreenConfirmed = this.confirmedAlarmIds.size > 0;
  }

  async requestUnlock(): Promise<boolean> {
    if (this.allowsUnlock) this.isLocked = false;
    return !this.isLocked;
  }

  onAlarmStateChanged(listener: () => void): Unsubscribe {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  }

  /** Returns the entries that wait or ring, by ascending `fireAtMs`. */
  getEntries(): PlanEntry[] {
    return this.queue.getEntries().sort((first, second) => first.fireAtMs - second.fireAtMs);
  }

  getRingingEntries(): PlanEntry[] {
    return this.isPoweredOn ? this.queue.getRingingEntries() : [];
  }

  /** Returns the ids for which the OS holds an alarm. */
  getOsAlarmIds(): string[] {
    return [...this.cancelOsAlarmById.keys()];
  }

  /** Reports what the speaker plays. `removeListeners` does not remove `listener`. */
  onRingingChanged(listener: (ringingEntries: PlanEntry[]) => void): Unsubscribe {
    this.ringingListeners.add(listener);
    return () => this.ringingListeners.delete(listener);
  }

  /** Simulates the death of the JavaScript process. Alarms keep ringing. */
  removeListeners(): void {
    this.stateListeners.clear();
  }

  /** Drops the OS alarms and silences the ring. The stored plan and the listeners remain. */
  powerOff(): void {
    this.isPoweredOn = false;
    this.getOsAlarmIds().forEach((alarmId) => this.clearOsAlarm(alarmId));
    this.publishChanges();
  }

  powerOn(): void {
    this.isPoweredOn = true;
    this.updateQueue(() => this.queue.restoreAlarms());
  }

  /** Simulates the broadcast that follows a change of the clock or the time zone. */
  handleClockChange(): void {
    if (this.isPoweredOn) this.updateQueue(() => this.queue.restoreAlarms());
  }

  /** Delivers the OS alarm of `alarmId` now, whether or not it is due or was delivered before. */
  redeliver(alarmId: string): void {
    if (!this.isPoweredOn) return;
    this.clearOsAlarm(alarmId);
    this.updateQueue(() => this.queue.deliverAlarm(alarmId));
  }

  /** Presses the notification's Dismiss action, which applies to entries in tap mode only. */
  dismissFromNotification(): void {
    const tapEntries = this.getRingingEntries().filter((entry) => entry.dismissMode === 'tap');
    this.updateQueue(() => tapEntries.forEach((entry) => this.queue.dismissAlarm(entry.alarmId)));
  }

  /** Simulates a start with a corrupt store file: the plan and the log are lost, OS alarms remain. */
  corruptStore(): void {
    this.queue = this.createQueue();
    this.publishChanges();
  }

  private createQueue(): FakeAlarmQueue {
    return new FakeAlarmQueue({
      getNowMs: () => this.clock.getNowMs(),
      setOsAlarm: (alarmId, atMs) => this.setOsAlarm(alarmId, atMs),
      cancelOsAlarm: (alarmId) => {
        this.osCallCount += 1;
        this.clearOsAlarm(alarmId);
      },
      postMissedNotification: ({ meetingId, title }, body) => {
        const others = this.missedNotifications.filter((other) => other.meetingId !== meetingId);
        this.missedNotifications = [...others, { meetingId, title, body }];
      },
      onEventLogged: ({ type, occurredAtMs }, { alarmId, meetingId, title }) => {
        this.hasUnreportedEvent = true;
        if (type === 'fired') this.rings.push({ alarmId, meetingId, title, atMs: occurredAtMs });
      },
    });
  }

  private setOsAlarm(alarmId: string, atMs: number): boolean {
    this.osCallCount += 1;
    if (this.refusesAlarms) return false;
    this.clearOsAlarm(alarmId);
    const cancelTimer = this.startTimerAt(atMs, () => this.redeliver(alarmId));
    this.cancelOsAlarmById.set(alarmId, cancelTimer);
    return true;
  }

  private clearOsAlarm(alarmId: string): void {
    this.cancelOsAlarmById.get(alarmId)?.();
    this.cancelOsAlarmById.delete(alarmId);
  }

  private startTimerAt(atMs: number, callback: () => void): () => void {
    return this.clock.startTimer(Math.max(0, atMs - this.clock.getNowMs()), callback);
  }

  private endOverdueAlarms(): void {
    this.updateQueue(() => this.queue.endOverdueAlarms());
  }

  private updateQueue<Result>(operation: () => Result): Result {
    const result = operation();
    this.publishChanges();
    return result;
  }

  /** Listeners run last and after the flags are reset, because they may call this scheduler. */
  private publishChanges(): void {
    this.cancelRingTimeout?.();
    const ringEndMs = this.isPoweredOn ? this.queue.getNextRingEndMs() : null;
    this.cancelRingTimeout =
      ringEndMs === null ? null : this.startTimerAt(ringEndMs, () => this.endOverdueAlarms());

    const ringingEntries = this.getRingingEntries();
    this.isRingScreenConfirmed &&= ringingEntries.some((entry) =>
      this.confirmedAlarmIds.has(entry.alarmId),
    );
    const ringingJson = JSON.stringify(ringingEntries);
    if (ringingJson !== this.reportedRingingJson) {
      this.reportedRingingJson = ringingJson;
      [...this.ringingListeners].forEach((listener) => listener(ringingEntries));
    }
    if (this.hasUnreportedEvent) {
      this.hasUnreportedEvent = false;
      [...this.stateListeners].forEach((listener) => listener());
    }
  }
}
