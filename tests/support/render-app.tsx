import './mock-platform';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';

import type { FakePhone } from '../../dev/fake-phone';
import type { Scenario } from '../../dev/scenario';
import { AppRoot } from '../../src/app-root';
import { getServiceContext } from '../../src/get-service-context';
import type { AppDependencies } from '../../src/services/app-dependencies';
import { createTestPhone } from './create-test-phone';
import { TestNativeControls } from './test-native-controls';

/** Long enough for any animation or toast to end. */
const MAX_UI_TIMER_STEP_MS = 10_000;
/** Each round lets effects start services, and renders what those change. */
const SETTLE_ROUND_COUNT = 3;
const FRAME_MS = 17;

function toDeepLink(url: string) {
  return url.startsWith('/') ? `meetingalarm:/${url}` : url;
}

/** The running app. Every method returns once the services are idle and the screen has rendered. */
class RenderedApp {
  readonly controls: TestNativeControls;
  dependencies: AppDependencies;

  constructor(readonly phone: FakePhone) {
    const isAndroid = phone.permissionManager.getPlatform() === 'android';
    this.controls = new TestNativeControls(isAndroid ? 'dialog' : 'inline');
    this.dependencies = this.startProcess();
  }

  get context() {
    return getServiceContext(this.dependencies);
  }

  async mount(initialUrl = '/') {
    jest.mocked(Linking.getLinkingURL).mockReturnValue(toDeepLink(initialUrl));
    await render(<AppRoot dependencies={this.dependencies} />);
    await this.waitUntilIdle();
  }

  /** Kills the process, runs `whileStopped`, and starts the app again on the same phone. */
  async restart(options: { initialUrl?: string; whileStopped?: () => unknown } = {}) {
    await screen.unmount();
    this.phone.endProcess();
    await options.whileStopped?.();
    this.dependencies = this.startProcess();
    await this.mount(options.initialUrl);
  }

  async waitUntilIdle() {
    for (let index = 0; index < SETTLE_ROUND_COUNT; index += 1) {
      await act(async () => {
        await this.phone.process.waitUntilIdle();
        jest.advanceTimersByTime(FRAME_MS);
      });
    }
  }

  /** Runs anything that changes the screen from outside it: a service, or a change to a fake. */
  async run(action: () => unknown) {
    await act(async () => {
      await action();
      await this.phone.process.waitUntilIdle();
    });
    await this.waitUntilIdle();
  }

  /** Moves the phone's clock, and the timers of animations and toasts. */
  advance(durationMs: number) {
    return this.run(async () => {
      jest.advanceTimersByTime(Math.min(durationMs, MAX_UI_TIMER_STEP_MS));
      await this.phone.clock.advance(durationMs);
    });
  }

  /** Presses `target`, or the one element whose accessibility label, or else text, it is. */
  async press(target: string | RegExp | Parameters<typeof fireEvent.press>[0]) {
    const isName = typeof target === 'string' || target instanceof RegExp;
    const element = isName ? (screen.queryByLabelText(target) ?? screen.getByText(target)) : target;
    // `fireEvent` awaits an async handler, which may be waiting for a dialog or a held response.
    await this.run(() => void fireEvent.press(element));
  }

  navigate(path: string) {
    return this.run(() => router.push(path));
  }

  goBack() {
    return this.run(() => router.back());
  }

  /** Delivers `url`, a path or a full URL, to the running app. */
  openDeepLink(url: string) {
    const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
    if (!listener) throw new Error(`The app has no listener for url ${url}`);
    return this.run(() => listener({ url: toDeepLink(url) }));
  }

  answerConfirmation(isConfirmed: boolean) {
    return this.run(() => this.controls.answerConfirmation(isConfirmed));
  }

  /** `date` is `YYYY-MM-DD`. On iOS, the test then presses the sheet's own button. */
  pickDate(date: string) {
    return this.run(() => this.controls.pickValue('date', date));
  }

  /** `time` is `HH:MM` on the 24-hour clock. */
  pickTime(time: string) {
    return this.run(() => this.controls.pickValue('time', time));
  }

  cancelPicker() {
    return this.run(() => this.controls.getOpenPicker().onCancel());
  }

  private startProcess() {
    return { ...this.phone.startProcess(), nativeControls: this.controls };
  }
}

interface RenderOptions extends Scenario {
  /** A path such as `/settings`, or the full URL that launches the app. */
  initialUrl?: string;
  /** A phone from `createTestPhone`, in place of a scenario. */
  phone?: FakePhone;
}

/** Renders the real app on a test phone. Query it with the Testing Library's `screen`. */
export async function renderApp({ initialUrl, phone, ...scenario }: RenderOptions = {}) {
  const app = new RenderedApp(phone ?? (await createTestPhone(scenario)));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await app.mount(initialUrl);
  return app;
}
