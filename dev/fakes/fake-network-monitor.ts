import type { NetworkMonitor } from '../../src/ports/network-monitor';
import type { Unsubscribe } from '../../src/ports/subscription';
import { ListenerSet } from './listener-set';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  getIsOnline(): boolean {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isConnected) return;
    this.isConnected = isOnline;
    this.listeners.emit(isOnline);
  }
}
