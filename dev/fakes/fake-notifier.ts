import type { Clock } from '../../src/ports/clock';
import type { LocalNotification, Notifier } from '../../src/ports/notifier';

type ScheduledNotification = LocalNotification & { atMs: number };

export class FakeNotifier implements Notifier {
  /** Every notification that was delivered, including those since replaced or removed. */
  readonly history: LocalNotification[] = [];
  private readonly shown = new Map<string, LocalNotification>();
  private readonly scheduled = new Map<string, ScheduledNotification>();
  private readonly timerCancellers = new Map<string, () => void>();

  constructor(
    private readonly clock: Clock,
    private readonly isPermitted: () => boolean = () => true,
  ) {}

  async show(notification: LocalNotification): Promise<void> {
    this.deliver(notification);
  }

  async schedule(notification: LocalNotification, atMs: number): Promise<void> {
    const { id } = notification;
    this.unschedule(id);
    this.scheduled.set(id, { ...notification, atMs });
    this.timerCancellers.set(
      id,
      this.clock.startTimer(atMs - this.clock.getNowMs(), () => this.deliver(notification)),
    );
  }

  async cancel(id: string): Promise<void> {
    this.unschedule(id);
    this.shown.delete(id);
  }

  async dismissAll(): Promise<void> {
    this.shown.clear();
  }

  getShown(): LocalNotification[] {
    return [...this.shown.values()];
  }

  getScheduled(): ScheduledNotification[] {
    return [...this.scheduled.values()];
  }

  private deliver(notification: LocalNotification): void {
    this.unschedule(notification.id);
    if (!this.isPermitted()) return;
    this.shown.set(notification.id, notification);
    this.history.push(notification);
  }

  private unschedule(id: string): void {
    this.timerCancellers.get(id)?.();
    this.timerCancellers.delete(id);
    this.scheduled.delete(id);
  }
}
