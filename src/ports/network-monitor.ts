import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
