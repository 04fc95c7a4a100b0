import type { AlarmEvent } from '../alarm-plan';
import { groupBy } from '../group-by';
import { endInstance, getExpiresAtMs, isActive, type AlarmInstance } from './alarm-instance';

/** An event for an instance that has ended changes nothing, so a redelivery is harmless. */
function applyAlarmEvent(instance: AlarmInstance, event: AlarmEvent): AlarmInstance {
  if (!isActive(instance)) return instance;
  const { occurredAtMs } = event;
  const fired = { ...instance, firedAtMs: instance.firedAtMs ?? occurredAtMs };
  switch (event.type) {
    case 'fired':
      return { ...fired, state: 'ringing' };
    case 'dismissed':
      return endInstance(fired, 'dismissed', occurredAtMs);
    case 'timedOut':
      return endInstance(fired, 'missed', occurredAtMs);
    case 'expired':
      return endInstance(instance, 'missed', occurredAtMs);
  }
}

export function applyAlarmEvents(
  instances: readonly AlarmInstance[],
  events: readonly AlarmEvent[],
): AlarmInstance[] {
  const eventsByAlarmId = groupBy(events, (event) => event.alarmId);
  return instances.map((instance) =>
    (eventsByAlarmId.get(instance.id) ?? []).reduce(applyAlarmEvent, instance),
  );
}

/** True for an alarm past its window that the scheduler never reported, because it never held it. */
export function isOverdue(instance: AlarmInstance, nowMs: number): boolean {
  return isActive(instance) && nowMs >= getExpiresAtMs(instance);
}

export function expireOverdueAlarms(
  instances: readonly AlarmInstance[],
  nowMs: number,
): AlarmInstance[] {
  return instances.map((instance) =>
    isOverdue(instance, nowMs) ? endInstance(instance, 'missed', nowMs) : instance,
  );
}
