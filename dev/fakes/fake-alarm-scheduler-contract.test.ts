import {
  assertObservations,
  loadContractCases,
  type ContractStep,
  type Observation,
} from '../../modules/meeting-alarm/contract/contract-cases';
import { FakeAlarmScheduler } from './fake-alarm-scheduler';
import { FakeClock } from './fake-clock';

async function runAction(scheduler: FakeAlarmScheduler, clock: FakeClock, step: ContractStep) {
  switch (step.action) {
    case 'replaceAlarms':
      return scheduler.replaceAlarms(step.entries);
    case 'getRingingAlarms':
      return (await scheduler.getRingingAlarms()).flatMap((entry) =>
        Object.entries(entry)
          .map(([key, value]) => `${key}=${value}`)
          .sort(),
      );
    case 'getPendingEvents':
      return (await scheduler.getPendingEvents()).map(
        (event) => `${event.type} ${event.alarmId} ${event.occurredAtMs}`,
      );
    case 'acknowledgeEvents':
      return scheduler.acknowledgeEvents(step.eventIds);
    case 'stopAlarm':
      return scheduler.stopAlarm(step.alarmId);
    case 'redeliver':
      return scheduler.redeliver(step.alarmId);
    case 'advanceTo':
      return clock.advance(step.atMs - clock.getNowMs());
    case 'setClock':
      clock.setNowMs(step.atMs);
      return scheduler.handleClockChange();
    case 'setRefusesAlarms':
      scheduler.refusesAlarms = step.value;
      return;
    case 'restartProcess':
      return scheduler.removeListeners();
    case 'powerOff':
      return scheduler.powerOff();
    case 'powerOn':
      return scheduler.powerOn();
    case 'corruptStore':
      return scheduler.corruptStore();
    case 'setStoreWritable':
      throw new Error('A case with setStoreWritable must have isKotlinOnly');
  }
}

async function runSteps(steps: ContractStep[]) {
  const clock = new FakeClock(0);
  const scheduler = new FakeAlarmScheduler(clock);
  const observations: Observation[] = [];
  for (const step of steps) {
    let stateChangeCount = 0;
    const unsubscribe = scheduler.onAlarmStateChanged(() => (stateChangeCount += 1));
    scheduler.osCallCount = 0;
    const result = await runAction(scheduler, clock, step);
    unsubscribe();
    observations.push({
      result: result ?? [],
      ringingIds: scheduler.getRingingEntries().map((entry) => entry.alarmId),
      osAlarmIds: scheduler.getOsAlarmIds().sort(),
      missedNotifications: scheduler.missedNotifications
        .map(({ meetingId, body }) => `${meetingId} ${body}`)
        .sort(),
      osCallCount: scheduler.osCallCount,
      stateChangeCount,
    });
  }
  return observations;
}

for (const contractCase of loadContractCases().filter(({ isKotlinOnly }) => !isKotlinOnly)) {
  test(contractCase.title, async () => {
    assertObservations(contractCase, await runSteps(contractCase.steps));
  });
}
