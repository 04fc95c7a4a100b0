import type { AlarmEvent, AlarmEventType, PlanEntry } from '../../src/domain/alarm-plan';

/** The effects of the queue. Mirrors `AlarmQueueHost` of the Android module. */
export interface AlarmQueueHost {
  getNowMs(): number;
  /** Replaces any OS alarm with the same `alarmId`. Returns false if the OS refuses. */
  setOsAlarm(alarmId: string, atMs: number): boolean;
  cancelOsAlarm(alarmId: string): void;
  postMissedNotification(entry: PlanEntry, body: string): void;
  onEventLogged(event: AlarmEvent, entry: PlanEntry): void;
}

interface QueuedAlarm {
  entry: PlanEntry;
  osAlarmAtMs: number | null;
  ringStartedAtMs: number | null;
}

function getEndMs({ entry, ringStartedAtMs }: QueuedAlarm): number {
  return Math.min((ringStartedAtMs ?? Infinity) + entry.maxRingMs, entry.expiresAtMs);
}

/** The TypeScript counterpart of the Android module's `AlarmQueue`. Both pass the contract cases. */
export class FakeAlarmQueue {
  private readonly alarms = new Map<string, QueuedAlarm>();
  /** `expiresAtMs` by `alarmId`, for the ids that must not ring again. */
  private readonly finishedAlarms = new Map<string, number>();
  private events: AlarmEvent[] = [];
  private nextEventNumber = 1;

  constructor(private readonly host: AlarmQueueHost) {}

  getEntries(): PlanEntry[] {
    return [...this.alarms.values()].map((alarm) => alarm.entry);
  }

  getRingingEntries(): PlanEntry[] {
    return this.getRingingAlarms().map((alarm) => alarm.entry);
  }

  /** Returns the instant at which the first of the current rings ends, or null if none rings. */
  getNextRingEndMs(): number | null {
    const endTimesMs = this.getRingingAlarms().map(getEndMs);
    return endTimesMs.length === 0 ? null : Math.min(...endTimesMs);
  }

  getEvents(): AlarmEvent[] {
    return [...this.events];
  }

  acknowledgeEvents(eventIds: string[]): void {
    const acknowledgedIds = new Set(eventIds);
    this.events = this.events.filter((event) => !acknowledgedIds.has(event.eventId));
  }

  replaceAlarms(entries: PlanEntry[]): string[] {
    this.endOverdueAlarms();
    const plannedIds = new Set(entries.map((entry) => entry.alarmId));
    for (const alarm of [...this.alarms.values()]) {
      if (plannedIds.has(alarm.entry.alarmId)) continue;
      if (alarm.ringStartedAtMs === null) this.removeAlarm(alarm);
      else this.finishAlarm(alarm);
    }
    for (const [alarmId, expiresAtMs] of this.finishedAlarms) {
      if (expiresAtMs <= this.host.getNowMs() && !plannedIds.has(alarmId)) {
        this.finishedAlarms.delete(alarmId);
      }
    }
    entries.forEach((entry) => this.putEntry(entry));
    this.endOverdueAlarms();
    return this.setMissingOsAlarms();
  }

  /** Handles the delivery of an OS alarm. Every due entry starts, so that they share one ring. */
  deliverAlarm(alarmId: string): void {
    const deliveredAlarm = this.alarms.get(alarmId);
    if (deliveredAlarm) deliveredAlarm.osAlarmAtMs = null;
    this.endOverdueAlarms();
    const nowMs = this.host.getNowMs();
    for (const alarm of this.alarms.values()) {
      if (alarm.ringStartedAtMs !== null || alarm.entry.fireAtMs > nowMs) continue;
      alarm.ringStartedAtMs = nowMs;
      this.logEvent(alarm.entry, 'fired', nowMs);
    }
    this.setMissingOsAlarms();
  }

  dismissAlarm(alarmId: string): void {
    this.endOverdueAlarms();
    const entry = this.getRingingEntries().find((ringing) => ringing.alarmId === alarmId);
    if (!entry) return;
    const nowMs = this.host.getNowMs();
    for (const alarm of [...this.alarms.values()]) {
      // The dismissal also answers a ring of the same meeting that the OS delivers late.
      const isLate = alarm.ringStartedAtMs === null && alarm.entry.fireAtMs <= nowMs;
      const isAnswered = isLate && alarm.entry.meetingId === entry.meetingId;
      if (isAnswered || alarm.entry.groupId === entry.groupId) this.finishAlarm(alarm);
    }
    this.logEvent(entry, 'dismissed', nowMs);
  }

  /** Sets every OS alarm again. A ringing entry gets one that is due now, which resumes its sound. */
  restoreAlarms(): void {
    this.endOverdueAlarms();
    const nowMs = this.host.getNowMs();
    for (const alarm of this.alarms.values()) {
      alarm.osAlarmAtMs = null;
      if (alarm.ringStartedAtMs === null) continue;
      // A clock that was set back must not extend the ring by the size of the change.
      alarm.ringStartedAtMs = Math.min(alarm.ringStartedAtMs, nowMs);
      this.setOsAlarm(alarm, nowMs);
    }
    this.setMissingOsAlarms();
  }

  endOverdueAlarms(): void {
    const overdueAlarms = [...this.alarms.values()]
      .filter((alarm) => getEndMs(alarm) <= this.host.getNowMs())
      .sort((first, second) => getEndMs(first) - getEndMs(second));
    for (const alarm of overdueAlarms) {
      const { entry, ringStartedAtMs } = alarm;
      this.finishAlarm(alarm);
      this.logEvent(entry, ringStartedAtMs === null ? 'expired' : 'timedOut', getEndMs(alarm));
      if (entry.missedBody !== null) this.host.postMissedNotification(entry, entry.missedBody);
    }
  }

  private getRingingAlarms(): QueuedAlarm[] {
    return [...this.alarms.values()].filter((alarm) => alarm.ringStartedAtMs !== null);
  }

  private putEntry(entry: PlanEntry): void {
    const rememberedUntilMs = this.finishedAlarms.get(entry.alarmId);
    if (rememberedUntilMs !== undefined) {
      this.finishedAlarms.set(entry.alarmId, Math.max(rememberedUntilMs, entry.expiresAtMs));
      return;
    }
    const alarm = this.alarms.get(entry.alarmId) ?? { osAlarmAtMs: null, ringStartedAtMs: null };
    this.alarms.set(entry.alarmId, { ...alarm, entry: { ...entry } });
  }

  /** Returns the refused ids. Earliest first, so that an OS limit refuses the most distant ones. */
  private setMissingOsAlarms(): string[] {
    const refusedIds: string[] = [];
    const unsetAlarms = [...this.alarms.values()]
      .filter((alarm) => alarm.ringStartedAtMs === null)
      .filter((alarm) => alarm.osAlarmAtMs !== alarm.entry.fireAtMs)
      .sort((first, second) => first.entry.fireAtMs - second.entry.fireAtMs);
    for (const alarm of unsetAlarms) {
      if (!this.setOsAlarm(alarm, alarm.entry.fireAtMs)) refusedIds.push(alarm.entry.alarmId);
    }
    return refusedIds;
  }

  private setOsAlarm(alarm: QueuedAlarm, atMs: number): boolean {
    const isAccepted = this.host.setOsAlarm(alarm.entry.alarmId, atMs);
    if (isAccepted) alarm.osAlarmAtMs = atMs;
    return isAccepted;
  }

  private removeAlarm({ entry, osAlarmAtMs }: QueuedAlarm): void {
    this.alarms.delete(entry.alarmId);
    if (osAlarmAtMs !== null) this.host.cancelOsAlarm(entry.alarmId);
  }

  private finishAlarm(alarm: QueuedAlarm): void {
    this.removeAlarm(alarm);
    this.finishedAlarms.set(alarm.entry.alarmId, alarm.entry.expiresAtMs);
  }

  private logEvent(entry: PlanEntry, type: AlarmEventType, occurredAtMs: number): void {
    const eventId = String(this.nextEventNumber++);
    const event = { eventId, alarmId: entry.alarmId, type, occurredAtMs };
    this.events.push(event);
    this.host.onEventLogged(event, entry);
  }
}
