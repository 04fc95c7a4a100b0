import type { AppLifecycle } from '../../src/ports/app-lifecycle';
import type { Unsubscribe } from '../../src/ports/subscription';
import { ListenerSet } from './listener-set';

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly listeners = new ListenerSet<boolean>();

  isForeground(): boolean {
    return this.isActive;
  }

  onChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isActive) return;
    this.isActive = isForeground;
    this.listeners.emit(isForeground);
  }

  /** Leaves the app and returns to it, as after a visit to system settings. */
  reopen(): void {
    this.setForeground(false);
    this.setForeground(true);
  }
}
