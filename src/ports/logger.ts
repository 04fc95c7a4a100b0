export interface Logger {
  /** Writes to the device's own log. Nothing leaves the phone. */
  logError(message: string, error: unknown): void;
}
