import type { FakePhone } from '../../dev/fake-phone';
import { FakeProcess } from '../../dev/fakes/fake-process';
import { PRIMARY_CALENDAR_ID } from '../../src/domain/calendar';
import { getServiceContext } from '../../src/get-service-context';
import type { ServiceDependencies } from '../../src/services/app-dependencies';
import type { ServiceContext } from '../../src/services/service-context';
import { startApp } from '../../src/services/start-app';
import { interceptPorts, type PortCall } from './intercept-ports';
import { ListingRecorder } from './oracle/listing-recorder';
import type { Oracle } from './oracle/oracle';
import type { Step } from './week-arbitrary';

export interface AppProcess {
  dependencies: ServiceDependencies;
  context: ServiceContext;
  recorder: ListingRecorder;
  adapterProcess: FakeProcess;
  /** False in a process that the background task started, until the user opens the app. */
  hasScreens: boolean;
  /** True while a sign-in or Disconnect runs. Their buttons are disabled meanwhile. */
  isAccountBusy: boolean;
  openListingCount: number;
}

/** Starts, kills and observes the app's process, and tells the oracle what reached it. */
export class AppDriver {
  process: AppProcess | null = null;
  /** True if the app has been told something since it last handed a plan to the OS. */
  hasUnappliedChange = false;
  /** Incremented at each sign-in and Disconnect, which void the requests in flight. */
  accountVersion = 0;
  private kill: Step['kill'] = null;

  constructor(
    private readonly phone: FakePhone,
    private readonly oracle: Oracle,
    private readonly count: (name: string) => void,
  ) {}

  setKill(kill: Step['kill']): void {
    this.kill = kill && { ...kill };
  }

  /** Returns the running process, or starts one without screens. */
  getProcess(): AppProcess {
    if (this.process !== null) return this.process;
    const recorder = new ListingRecorder();
    // The Google adapters outlive a kill, and a token refresh in flight must not write after it.
    const adapterProcess = new FakeProcess();
    const { google } = this.phone;
    const { fetch, tokenStore } = google;
    Object.assign(google, {
      fetch: recorder.wrapFetch(fetch),
      tokenStore: adapterProcess.bindPort(tokenStore),
    });
    const dependencies = interceptPorts(this.phone.startProcess(), (call) =>
      this.handleCall(process, call),
    );
    Object.assign(google, { fetch, tokenStore });
    const context = getServiceContext(dependencies);
    const state = { hasScreens: false, isAccountBusy: false, openListingCount: 0 };
    const process = { dependencies, context, recorder, adapterProcess, ...state };
    this.process = process;
    return process;
  }

  /** Brings the app to the foreground. If it is killed while opening, the user opens it again. */
  async open(): Promise<AppProcess> {
    const process = this.getProcess();
    this.phone.appLifecycle.setForeground(true);
    if (!process.hasScreens) startApp(process.context);
    process.hasScreens = true;
    await this.settle();
    return this.process ?? this.open();
  }

  close(): void {
    if (this.process === null) return;
    this.process.adapterProcess.end();
    this.process = null;
    this.phone.endProcess();
    this.phone.appLifecycle.setForeground(false);
    this.oracle.markInterruptedChanges();
  }

  /** A change must apply once the process is idle, whether or not the app has called the OS. */
  async settle(): Promise<void> {
    await this.phone.process.waitUntilIdle();
    if (this.process === null && this.hasUnappliedChange) this.oracle.markInterruptedChanges();
    if (this.process !== null && this.hasUnappliedChange) this.oracle.applyKnownData();
    this.hasUnappliedChange = false;
  }

  private async handleCall(process: AppProcess, call: PortCall): Promise<unknown> {
    const { accountVersion, kill } = this;
    const isTarget = this.process === process && kill !== null && kill.callIndex-- === 0;
    if (isTarget && !kill.isAfterEffect) this.killProcess('killBeforePortCall');
    // The dead process's ports never settle, so `invoke` is its last step.
    if (this.process !== process) return call.invoke();
    if (call.methodName === 'replaceAlarms') {
      this.oracle.applyKnownData();
      this.hasUnappliedChange = false;
    }
    const listingCount = Number(call.methodName === 'fetchSnapshot');
    process.openListingCount += listingCount;
    const [outcome] = await Promise.allSettled([call.invoke()]);
    process.openListingCount -= listingCount;
    if (isTarget && this.process === process) this.killProcess('killAfterPortCall');
    if (this.process !== process) return new Promise(() => {});
    if (outcome.status === 'rejected') throw outcome.reason;
    if (accountVersion === this.accountVersion) this.observeResult(process, call, outcome.value);
    return outcome.value;
  }

  private observeResult({ recorder }: AppProcess, call: PortCall, result: unknown): void {
    const { known, report } = this.oracle;
    if (call.methodName === 'signIn' && result === 'signedIn') this.accountVersion += 1;
    if (call.methodName === 'listCalendars') known.enableCalendar(PRIMARY_CALENDAR_ID);
    if (call.methodName !== 'fetchSnapshot') return;
    const calendarId = String(call.parameters[0]);
    const events = recorder.getCompleteListing(calendarId);
    if (events === null) return report('incompleteSnapshot', `calendarId=${calendarId}`);
    known.setListing(calendarId, events);
    this.hasUnappliedChange = true;
  }

  private killProcess(statisticName: string): void {
    this.count(statisticName);
    this.close();
  }
}
