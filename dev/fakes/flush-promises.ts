// Captured at load, before Jest's fake timers replace it. A browser has no `setImmediate`.
const scheduleTask: (callback: () => void) => unknown = globalThis.setImmediate ?? setTimeout;

/** Resolves after every pending promise callback has run, including those that they queue. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => scheduleTask(resolve));
}
