import { router } from 'expo-router';
import { flushSync } from 'react-dom';
import type { SqlJsStatic } from 'sql.js';

import { getServiceContext } from '../../src/get-service-context';
import { runBackgroundTask } from '../../src/run-background-task';
import type { AppDependencies } from '../../src/services/app-dependencies';
import type { ServiceContext } from '../../src/services/service-context';
import { createScenarioPhone } from '../create-scenario-phone';
import type { FakePhone } from '../fake-phone';
import { buildGoogleEvent } from '../google/google-event';
import { loadSampleCalendar } from '../google/sample-calendar';
import type { Scenario } from '../scenario';
import { BrowserSpeaker } from './browser-speaker';
import * as services from './preview-services';
import { previewStore, type DisplayOptions } from './preview-store';
import { startPreviewProcess } from './start-preview-process';
import { waitUntilRendered } from './wait-until-rendered';

declare global {
  interface Window {
    preview?: PreviewHandle;
    /** Set by scripts/browser/ before the page loads. */
    isAutomated?: boolean;
  }
}

const TICK_INTERVAL_MS = 50;

function getDependencies(): AppDependencies {
  const { dependencies } = previewStore.getState();
  if (dependencies === null) throw new Error('The app is not running');
  return dependencies;
}

async function createPreviewPhone(sqlJs: SqlJsStatic, scenario: Scenario): Promise<FakePhone> {
  const phone = await createScenarioPhone(sqlJs, {
    ...scenario,
    nowMs: scenario.nowMs ?? Date.now(),
  });
  const { google, clock, logger } = phone;
  logger.listeners.add(({ message, error }) => console.error(message, error));
  phone.waitForConsent = async () => {
    if (scenario.events === undefined && google.getEvents().length === 0) {
      loadSampleCalendar(google, clock.getNowMs(), clock.getTimeZone());
    }
  };
  return phone;
}

/** What the control panel and the browser scripts drive. It is `window.preview`. */
export class PreviewHandle {
  readonly services = services;
  readonly buildGoogleEvent = buildGoogleEvent;
  private readonly speaker = new BrowserSpeaker();
  private lastTickMs = Date.now();

  private constructor(
    private readonly sqlJs: SqlJsStatic,
    public phone: FakePhone,
    private isClockRunning: boolean,
  ) {}

  /** Starts the app as on its first launch, in the browser's own zone and language. */
  static async start(sqlJs: SqlJsStatic): Promise<PreviewHandle> {
    const { timeZone, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
    const phone = await createPreviewPhone(sqlJs, {
      isOnboarded: false,
      timeZone,
      languageTag: navigator.language,
      uses24HourClock: !hour12,
    });
    const preview = new PreviewHandle(sqlJs, phone, true);
    setInterval(() => void preview.handleTick(), TICK_INTERVAL_MS);
    if (!window.isAutomated) preview.startApp();
    return preview;
  }

  /** The running app's service context. */
  get context(): ServiceContext {
    return getServiceContext(getDependencies());
  }

  get fontScale(): number {
    return previewStore.getState().fontScale;
  }

  setFontScale(fontScale: number): void {
    previewStore.setState({ fontScale });
  }

  /** Starts the app on a new phone. The clock is fixed if `scenario.nowMs` is set. */
  async reset(scenario: Scenario, display?: DisplayOptions): Promise<void> {
    this.stopApp();
    const previousPhone = this.phone;
    this.isClockRunning = scenario.nowMs === undefined;
    this.phone = await createPreviewPhone(this.sqlJs, scenario);
    previousPhone.dispose();
    flushSync(() => previewStore.setState({ ...display }));
    this.startApp();
  }

  restartApp(): void {
    this.stopApp();
    this.startApp();
  }

  runBackgroundTask(): Promise<boolean> {
    return runBackgroundTask(getDependencies());
  }

  navigate(path: string): void {
    router.push(path);
  }

  /** The app's own timers fire once, at the end, so that a day takes no longer than a minute. */
  advance(durationMs: number): Promise<void> {
    const { process, clock } = this.phone;
    return process.suspendDuring(() => clock.advance(durationMs));
  }

  /** Returns null if no alarm is planned after the current time. */
  getNextAlarmMs(): number | null {
    const nowMs = this.phone.clock.getNowMs();
    const entries = this.phone.alarmScheduler.getEntries();
    return entries.find(({ fireAtMs }) => fireAtMs > nowMs)?.fireAtMs ?? null;
  }

  advanceToNextAlarm(): Promise<void> {
    const nextAlarmMs = this.getNextAlarmMs();
    if (nextAlarmMs === null) throw new Error('No alarm is planned');
    return this.advance(nextAlarmMs - this.phone.clock.getNowMs());
  }

  async waitUntilIdle(): Promise<void> {
    await this.phone.process.waitUntilIdle();
    await waitUntilRendered();
  }

  private startApp(): void {
    flushSync(() => previewStore.setState({ dependencies: startPreviewProcess(this.phone) }));
  }

  private stopApp(): void {
    flushSync(() => previewStore.setState({ dependencies: null, confirmation: null }));
    this.phone.endProcess();
    window.history.replaceState(null, '', '/');
  }

  private async handleTick(): Promise<void> {
    const { alarmScheduler, tonePlayer, clock } = this.phone;
    this.speaker.setTone(alarmScheduler.getRingingEntries()[0]?.toneId ?? tonePlayer.playingToneId);
    const elapsedMs = Math.max(0, Date.now() - this.lastTickMs);
    this.lastTickMs += elapsedMs;
    if (this.isClockRunning) await clock.advance(elapsedMs);
  }
}
