import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { Database } from '../src/database/database';
import type { AuthClient } from '../src/ports/auth-client';
import type { ServiceDependencies } from '../src/services/app-dependencies';
import { FakeAlarmScheduler } from './fakes/fake-alarm-scheduler';
import { FakeAppLifecycle } from './fakes/fake-app-lifecycle';
import type { FakeClock } from './fakes/fake-clock';
import { FakeDeviceLocale } from './fakes/fake-device-locale';
import { FakeLinkOpener } from './fakes/fake-link-opener';
import { FakeLogger } from './fakes/fake-logger';
import { FakeNetworkMonitor } from './fakes/fake-network-monitor';
import { FakeNotifier } from './fakes/fake-notifier';
import { FakePermissionManager } from './fakes/fake-permission-manager';
import { FakeProcess } from './fakes/fake-process';
import { FakeRandomSource } from './fakes/fake-random-source';
import { FakeTonePlayer } from './fakes/fake-tone-player';
import { createFakeGoogleAdapters } from './google/create-fake-google-adapters';
import { FakeGoogle } from './google/fake-google';

/** Everything that outlives the app's process: the OS, the database file and Google's servers. */
export class FakePhone {
  readonly alarmScheduler: FakeAlarmScheduler;
  readonly appLifecycle = new FakeAppLifecycle();
  readonly deviceLocale = new FakeDeviceLocale();
  readonly google: FakeGoogle;
  readonly linkOpener = new FakeLinkOpener();
  readonly logger = new FakeLogger();
  readonly networkMonitor = new FakeNetworkMonitor();
  readonly notifier: FakeNotifier;
  readonly permissionManager = new FakePermissionManager();
  readonly randomSource: FakeRandomSource;
  readonly sqlite: SqlJsDatabase;
  readonly tonePlayer = new FakeTonePlayer();
  /** While true, `openDatabase` throws. */
  isDatabaseFailing = false;
  /** False models a build without an OAuth client id. It applies from the next process on. */
  isSignInConfigured = true;
  /** Awaited at each sign-in, in place of the time that the user spends on Google's page. */
  waitForConsent: () => Promise<void> = async () => {};
  process = new FakeProcess();

  constructor(
    sqlJs: SqlJsStatic,
    readonly clock: FakeClock,
    randomSeed?: number,
  ) {
    this.alarmScheduler = new FakeAlarmScheduler(clock);
    this.google = new FakeGoogle(clock);
    this.notifier = new FakeNotifier(
      clock,
      () => this.permissionManager.getCurrentStatus().permissions.notifications === 'granted',
    );
    this.randomSource = new FakeRandomSource(randomSeed);
    this.sqlite = new sqlJs.Database();
  }

  setOnline(isOnline: boolean): void {
    this.google.isOnline = isOnline;
    this.networkMonitor.setOnline(isOnline);
  }

  /** Changes the date and time as a user does; the OS then restores its alarms. */
  setNowMs(nowMs: number): void {
    this.clock.setNowMs(nowMs);
    this.alarmScheduler.handleClockChange();
  }

  /** Kills the app. Alarms keep ringing. */
  endProcess(): void {
    this.process.end();
    this.tonePlayer.stop();
  }

  /** Ends the previous process and returns the dependencies of a new one. */
  startProcess(): ServiceDependencies {
    this.endProcess();
    const process = new FakeProcess();
    this.process = process;
    const clock = process.bindClock(this.clock);
    const { authClient, calendarSource } = createFakeGoogleAdapters(this.google, clock, {
      isConfigured: this.isSignInConfigured,
    });
    return {
      openDatabase: () => this.openDatabase(),
      alarmScheduler: process.bindPort(this.alarmScheduler),
      appLifecycle: process.bindPort(this.appLifecycle),
      authClient: process.bindPort(this.addConsentStep(authClient)),
      calendarSource: process.bindPort(calendarSource),
      clock,
      deviceLocale: this.deviceLocale,
      linkOpener: process.bindPort(this.linkOpener),
      logger: this.logger,
      networkMonitor: process.bindPort(this.networkMonitor),
      notifier: process.bindPort(this.notifier),
      permissionManager: process.bindPort(this.permissionManager),
      randomSource: this.randomSource,
      tonePlayer: process.bindPort(this.tonePlayer),
    };
  }

  /** Ends the process and frees the database's WebAssembly memory. */
  dispose(): void {
    this.endProcess();
    this.sqlite.close();
  }

  private openDatabase(): Database {
    if (this.isDatabaseFailing) throw new Error('unable to open database file');
    return drizzle(this.sqlite);
  }

  private addConsentStep(authClient: AuthClient): AuthClient {
    return {
      isConfigured: authClient.isConfigured,
      signIn: () => this.waitForConsent().then(() => authClient.signIn()),
      getAccessToken: (rejectedToken) => authClient.getAccessToken(rejectedToken),
      signOut: () => authClient.signOut(),
      deleteTokens: () => authClient.deleteTokens(),
    };
  }
}
