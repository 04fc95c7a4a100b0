import type { ServiceDependencies } from './app-dependencies';

/** Awaits a step whose failure must not fail its caller, such as posting a notification. */
export async function logFailure(
  { logger }: Pick<ServiceDependencies, 'logger'>,
  stepName: string,
  step: Promise<unknown>,
): Promise<void> {
  try {
    await step;
  } catch (error) {
    logger.logError(`${stepName} failed`, error);
  }
}
