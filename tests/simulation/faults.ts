import { HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import { advanceClock, syncInBackground } from './routine';
import type { FaultHandlers } from './week-arbitrary';
import type { World } from './world';

function updateCanRing({ oracle, phone }: World): void {
  oracle.setCanRing(!phone.alarmScheduler.refusesAlarms);
}

async function shiftClock(world: World, shiftMin: number): Promise<void> {
  const { count, oracle, phone } = world;
  count(shiftMin < 0 ? 'clockSetBack' : 'clockSetForward');
  phone.clock.setNowMs(phone.clock.getNowMs() + shiftMin * MINUTE_MS);
  if (shiftMin < 0) oracle.handleClockSetBack();
  updateCanRing(world);
  phone.alarmScheduler.handleClockChange();
  await phone.clock.advance(0);
  oracle.checkSound();
}

export const FAULTS: FaultHandlers<World> = {
  queueHttpFault({ phone }, { fault, afterRequests, count }) {
    phone.google.queueFault(fault, { afterRequests, count });
  },
  /** Ends the network faults. After the longest backoff an automatic sync must succeed. */
  async recoverSync(world) {
    const { app, oracle, phone } = world;
    app.setKill(null);
    phone.google.clearFaults();
    phone.google.setLatencyMs(0);
    phone.setOnline(true);
    await advanceClock(world, HOUR_MS + MINUTE_MS);
    const hasTokens = phone.google.oauth.hasGrant && phone.google.tokenStore.value !== null;
    if (!(await syncInBackground(world)) && hasTokens) {
      oracle.report('syncNotRecovered', 'The background task failed with no fault left');
    }
  },
  revokeGrant({ count, phone }) {
    count('grantRevoked');
    phone.google.revokeGrant();
  },
  expireSyncTokens({ count, phone }) {
    count('syncTokensExpired');
    phone.google.expireSyncTokens();
  },
  failTokenRefresh({ count, phone }) {
    count('tokenRefreshTimeout');
    phone.google.failNextRefresh();
  },
  setOnline({ count, phone }, { isOnline }) {
    if (!isOnline) count('offline');
    phone.setOnline(isOnline);
  },
  setLatency({ phone }, { latencyMs, pageSize }) {
    phone.google.setLatencyMs(latencyMs);
    phone.google.pageSize = pageSize;
  },
  async reboot(world, { offMin }) {
    const { app, count, oracle, phone } = world;
    count('reboot');
    app.close();
    oracle.setCanRing(false);
    phone.alarmScheduler.powerOff();
    await phone.clock.advance(offMin * MINUTE_MS);
    oracle.checkDeadlines();
    updateCanRing(world);
    phone.alarmScheduler.powerOn();
  },
  setTimeZone({ count, phone }, { timeZone }) {
    count('timeZoneChange');
    phone.clock.setTimeZone(timeZone);
    phone.alarmScheduler.handleClockChange();
  },
  async shiftClock(world, { shiftMin, isCorrected }) {
    await shiftClock(world, shiftMin);
    if (isCorrected) await shiftClock(world, -shiftMin);
  },
  setPermissions(world, { isGranted }) {
    const { alarmScheduler, permissionManager } = world.phone;
    if (!isGranted) world.count('permissionsRevoked');
    permissionManager.setPermission('notifications', isGranted ? 'granted' : 'denied');
    permissionManager.setPermission('exactAlarms', isGranted ? 'granted' : 'denied');
    alarmScheduler.refusesAlarms = !isGranted;
    updateCanRing(world);
    // Android broadcasts the grant to the receiver that also handles a clock change.
    if (isGranted) alarmScheduler.handleClockChange();
  },
};
