import { MINUTE_MS } from '../src/domain/duration';
import { saveMeeting } from '../src/services/meetings/save-meeting';
import { createTestPhone } from '../tests/support/create-test-phone';
import { startServices } from '../tests/support/start-services';

test('rings the alarms of a scenario with no process running', async () => {
  const phone = await createTestPhone({ events: [{ summary: 'Review', startsInMin: 30 }] });
  await phone.clock.advance(25 * MINUTE_MS);
  expect(phone.alarmScheduler.rings).toMatchObject([
    { title: 'Review', atMs: Date.parse('2027-01-11T09:25+01:00') },
  ]);
});

test('keeps the database across a restart', async () => {
  const phone = await createTestPhone();
  await saveMeeting(await startServices(phone), {
    title: 'Dentist',
    startMs: Date.parse('2027-01-11T12:00+01:00'),
    endMs: null,
    joinUrl: null,
    offsetMin: null,
    alarmEnabled: true,
  });
  const { store } = await startServices(phone);
  expect(store.getState().meetings).toMatchObject([{ title: 'Dentist' }]);
});

test('runs no timer, listener or pending await of an ended process', async () => {
  const phone = await createTestPhone();
  const { clock, networkMonitor } = phone.startProcess();
  const calls: string[] = [];
  clock.startTimer(1, () => calls.push('timer'));
  networkMonitor.onChange(() => calls.push('listener'));
  void networkMonitor.isOnline().then(() => calls.push('await'));
  phone.endProcess();
  phone.setOnline(false);
  await phone.clock.advance(1);
  expect(calls).toEqual([]);
});

test('fires a suspended process timer once, at the end of the suspension', async () => {
  const phone = await createTestPhone({ nowMs: 0 });
  const { clock } = phone.startProcess();
  const firedAtMs: number[] = [];
  clock.startTimer(10, () => firedAtMs.push(clock.getNowMs()));
  await phone.process.suspendDuring(() => phone.clock.advance(500));
  expect(firedAtMs).toEqual([500]);
});
