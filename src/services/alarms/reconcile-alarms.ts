import { readCurrentAlarmInstances, replaceAlarmInstances } from '../../database/alarm-queries';
import type { AlarmEvent } from '../../domain/alarm-plan';
import { indexByMeetingId } from '../../domain/alarms/alarm-inputs';
import type { AlarmInstance } from '../../domain/alarms/alarm-instance';
import { applyAlarmAction, type AlarmAction } from '../../domain/alarms/apply-alarm-action';
import {
  applyAlarmEvents,
  expireOverdueAlarms,
  isOverdue,
} from '../../domain/alarms/apply-alarm-events';
import { createPlanEntries } from '../../domain/alarms/create-plan-entries';
import { planAlarms, type AlarmPlan } from '../../domain/alarms/plan-alarms';
import { DAY_MS } from '../../domain/duration';
import { logFailure } from '../log-failure';
import type { ServiceContext } from '../service-context';
import { getAlarmTexts, notifyMissedAlarms, updateHorizonNotice } from './alarm-notifications';

/** Instances of meetings that started this long ago are history, not input to the planner. */
const INSTANCE_LOOKBACK_MS = 2 * DAY_MS;

interface CommittedPlan extends AlarmPlan {
  nowMs: number;
  /** The alarms that were missed without the scheduler's knowledge. */
  overdueAlarms: AlarmInstance[];
  /** False if the write failed. The events then stay in the scheduler's log and apply again. */
  isStored: boolean;
}

/** Applies `events`, then `action`, and stores the resulting plan in one transaction. */
function commitPlan(
  { clock, database, logger, store }: ServiceContext,
  events: AlarmEvent[],
  action?: AlarmAction,
): CommittedPlan {
  const nowMs = clock.getNowMs();
  const timeZone = clock.getTimeZone();
  const state = { ...store.getState(), nowMs, timeZone };
  const stored = readCurrentAlarmInstances(database, nowMs - INSTANCE_LOOKBACK_MS);
  const reported = applyAlarmEvents(stored, events);
  let alarmInstances = indexByMeetingId(expireOverdueAlarms(reported, nowMs));
  if (action !== undefined) {
    alarmInstances = indexByMeetingId(applyAlarmAction(action, { ...state, alarmInstances }));
  }
  const plan = planAlarms({ ...state, alarmInstances });
  const overdueAlarms = reported.filter((instance) => isOverdue(instance, nowMs));
  store.setState({ timeZone });
  try {
    replaceAlarmInstances(database, stored, plan.instances);
    return { ...plan, nowMs, overdueAlarms, isStored: true };
  } catch (error) {
    // On a full disk the ring screen must still open and close. The scheduler logs rings and
    // dismissals itself, but any other action exists only in the database and would be lost.
    if (action !== undefined && action.type !== 'dismiss') throw error;
    logger.logError('replaceAlarmInstances failed', error);
    return { ...plan, nowMs, overdueAlarms, isStored: false };
  }
}

/** Hands the plan to the OS. Returns the instances with the refused ones flagged and stored. */
async function schedulePlan(context: ServiceContext, plan: AlarmPlan): Promise<AlarmInstance[]> {
  const { alarmScheduler, database, store } = context;
  const entries = createPlanEntries(plan.alarms, store.getState().settings, (alarm) =>
    getAlarmTexts(context, alarm),
  );
  const refusedIds = new Set(await alarmScheduler.replaceAlarms(entries));
  const instances = plan.instances.map((instance) => ({
    ...instance,
    hasSchedulingError: refusedIds.has(instance.id),
  }));
  replaceAlarmInstances(database, plan.instances, instances);
  return instances;
}

async function runReconcile(context: ServiceContext, action?: AlarmAction): Promise<void> {
  const { alarmScheduler } = context;
  const events = await alarmScheduler.getPendingEvents();
  const plan = commitPlan(context, events, action);
  let { instances } = plan;
  try {
    instances = await schedulePlan(context, plan);
  } finally {
    // The ring screen closes on this update. Until the OS has stopped the alarm, the app still shows
    // over the lock screen, so an earlier update would expose the meeting list.
    context.store.setState({
      // One update for both, because Home computes every meeting's status when either changes.
      nowMs: plan.nowMs,
      alarmInstances: indexByMeetingId(instances),
      firstUnplannedAtMs: plan.firstUnplannedAtMs,
      hasSchedulingError:
        !plan.isStored || instances.some((instance) => instance.hasSchedulingError),
    });
  }
  if (!plan.isStored) return;
  if (events.length > 0) {
    await alarmScheduler.acknowledgeEvents(events.map(({ eventId }) => eventId));
  }
  await logFailure(context, 'notifyMissedAlarms', notifyMissedAlarms(context, plan.overdueAlarms));
  await logFailure(context, 'updateHorizonNotice', updateHorizonNotice(context, plan));
}

/**
 * Makes the OS alarms match the meetings, the settings and the user's `action`. Every trigger ends
 * here. It is idempotent and its calls run one at a time. It never rejects: a failure is logged,
 * shown through `hasSchedulingError`, and resolves to false.
 */
export function reconcileAlarms(context: ServiceContext, action?: AlarmAction): Promise<boolean> {
  return context.locks.reconcile.runExclusive(async () => {
    try {
      await runReconcile(context, action);
      return true;
    } catch (error) {
      context.logger.logError('reconcileAlarms failed', error);
      context.store.setState({ hasSchedulingError: true });
      return false;
    }
  });
}
