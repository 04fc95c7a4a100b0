import type { ToneId } from '../domain/settings';

/** Plays tone previews. Alarms are played by the `AlarmScheduler`. */
export interface TonePlayer {
  /** Loops `toneId` in place of any playing tone, also in silent mode, until `stop`. */
  play(toneId: ToneId): Promise<void>;
  stop(): void;
}
