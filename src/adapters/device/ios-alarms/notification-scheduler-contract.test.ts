import { flushPromises } from '../../../../dev/fakes/flush-promises';
import {
  assertObservations,
  type ContractStep,
  loadContractCases,
  type Observation,
} from '../../../../modules/meeting-alarm/contract/contract-cases';
import { createNotificationPhone } from '../../../../tests/support/create-notification-phone';

/** iOS gives an app no signal of a delivery or a reboot. */
const ANDROID_ACTIONS = ['redeliver', 'powerOff', 'powerOn', 'setStoreWritable'];

/** The cases that describe Android's mechanism, by the reason that notifications differ. */
const ANDROID_TITLES = [
  // A notification holds its own text.
  'applies a changed text with no OS call',
  // A notification has no delivery to wait for, so the entry starts within the call.
  'rings an overdue entry at once, after the call returns',
  "discards the meeting's undelivered due entry with a dismissal",
  // The queue cannot tell a clock change from time that passed while the app was suspended.
  'rings an alarm that a clock change makes due',
  'rings at most maxRingMs more when the clock is set back',
  // While the app runs, it rings a refused entry with its own screen and tone.
  'expires a refused alarm when events are read',
  // The latest 1,000 ids are kept, whatever their expiry.
  'forgets an id that has expired and left the plan',
  // Event ids are not a sequence.
  'keeps events until each is acknowledged',
  'does not reuse an acknowledged eventId in a new process',
  // Missed notifications are scheduled in advance, one for each entry.
  'leaves one notification for each meeting',
];

async function runSteps(steps: ContractStep[]) {
  const phone = createNotificationPhone();
  const { clock, notificationCenter } = phone;
  let scheduler = phone.startProcess();

  async function runAction(step: ContractStep) {
    switch (step.action) {
      case 'replaceAlarms':
        return scheduler.replaceAlarms(step.entries);
      case 'getRingingAlarms':
        return (await scheduler.getRingingAlarms())
          .flatMap((entry) => Object.entries(entry).map((field) => field.map(String).join('=')))
          .sort();
      case 'getPendingEvents':
        return (await scheduler.getPendingEvents()).map(
          (e) => `${e.type} ${e.alarmId} ${e.occurredAtMs}`,
        );
      case 'stopAlarm':
        return scheduler.stopAlarm(step.alarmId);
      case 'advanceTo':
        return clock.advance(step.atMs - clock.getNowMs());
      case 'setClock':
        return clock.setNowMs(step.atMs);
      case 'setRefusesAlarms':
        notificationCenter.refusesNotifications = step.value;
        return;
      case 'corruptStore':
        phone.storedValues.forEach((json, key) => phone.storedValues.set(key, json.slice(0, -9)));
        scheduler = phone.startProcess();
        return;
      case 'restartProcess':
        scheduler = phone.startProcess();
        return;
      default:
        throw new Error(`The action ${step.action} does not apply to notifications`);
    }
  }

  const observations: Observation[] = [];
  for (const step of steps) {
    let stateChangeCount = 0;
    const unsubscribe = scheduler.onAlarmStateChanged(() => (stateChangeCount += 1));
    notificationCenter.callCount = 0;
    const result = (await runAction(step)) ?? [];
    const ringingIds = (await scheduler.getRingingAlarms()).map(({ alarmId }) => alarmId);
    await flushPromises();
    unsubscribe();
    const pendingRings = notificationCenter.getPending().filter(({ toneId }) => toneId !== null);
    const missedNotifications = notificationCenter
      .getDelivered()
      .filter(({ toneId }) => toneId === null);
    observations.push({
      result,
      ringingIds,
      osAlarmIds: pendingRings.map(({ alarmId }) => alarmId).sort(),
      missedNotifications: missedNotifications.map(({ alarmId, body }) => `${alarmId} ${body}`),
      osCallCount: notificationCenter.callCount,
      stateChangeCount,
    });
  }
  return observations;
}

/** An entry takes several notifications, so only an expected count of 0 calls carries over. */
function omitAndroidCallCount(step: ContractStep): ContractStep {
  const { osCallCount, ...expected } = step.expected ?? {};
  return osCallCount === 0 && expected.missedNotifications === undefined
    ? step
    : { ...step, expected };
}

const applicableCases = loadContractCases().filter(
  ({ title, steps }) =>
    !ANDROID_TITLES.includes(title) &&
    !steps.some(({ action }) => ANDROID_ACTIONS.includes(action)),
);

for (const contractCase of applicableCases) {
  test(contractCase.title, async () => {
    const steps = contractCase.steps.map(omitAndroidCallCount);
    assertObservations({ ...contractCase, steps }, await runSteps(steps));
  });
}
