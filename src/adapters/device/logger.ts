import type { Logger } from '../../ports/logger';

export const logger: Logger = {
  logError: (message, error) => console.error(message, error),
};
