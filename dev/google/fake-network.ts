import type { Clock } from '../../src/ports/clock';

/** The path between the app and Google. Without latency or a hold it starts no timer. */
export class FakeNetwork {
  isOnline = true;
  latencyMs = 0;
  private readonly clock: Clock;
  /** Null while responses pass freely. */
  private releaseCallbacks: (() => void)[] | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  get heldResponseCount(): number {
    return this.releaseCallbacks?.length ?? 0;
  }

  holdResponses(): void {
    this.releaseCallbacks ??= [];
  }

  releaseResponses(): void {
    const callbacks = this.releaseCallbacks ?? [];
    this.releaseCallbacks = null;
    for (const release of callbacks) release();
  }

  /** Resolves when a response that the server has just produced reaches the client. */
  async waitForDelivery(): Promise<void> {
    if (this.latencyMs > 0) {
      await new Promise<void>((resolve) => this.clock.startTimer(this.latencyMs, resolve));
    }
    const { releaseCallbacks } = this;
    if (releaseCallbacks) await new Promise<void>((resolve) => releaseCallbacks.push(resolve));
  }
}
