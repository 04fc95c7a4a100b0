import type { SyncErrorCode } from '../../domain/calendar';
import { SyncError } from '../../ports/sync-error';
import type { ServiceContext } from '../service-context';

export type SyncResult =
  | { type: 'synced' }
  | { type: 'offline' }
  | { type: 'notConnected' }
  /** At least one calendar failed. The others were stored. */
  | { type: 'failed'; code: SyncErrorCode };

/** Returns `error` if an adapter has classified it. Anything else is a defect and is logged. */
export function toSyncError({ logger }: ServiceContext, error: unknown): SyncError {
  if (error instanceof SyncError) return error;
  logger.logError('Unclassified sync failure', error);
  return new SyncError('unknown', 'Unclassified sync failure');
}
