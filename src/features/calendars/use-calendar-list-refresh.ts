import { useEffect, useState } from 'react';

import type { SyncErrorCode } from '../../domain/calendar';
import { refreshCalendarList } from '../../services/sync/calendar-list';
import type { SyncResult } from '../../services/sync/sync-result';
import { useAppState } from '../app-state/use-app-state';
import { useServices } from '../app-state/use-services';

interface CalendarListRefresh {
  isLoading: boolean;
  error: SyncErrorCode | null;
  refreshList: () => void;
}

/** Reads the account's calendars on mount, when the connection returns, and on `refreshList`. */
export function useCalendarListRefresh(): CalendarListRefresh {
  const services = useServices();
  const isOnline = useAppState((state) => state.isOnline);
  // Null while a request is due or in flight.
  const [result, setResult] = useState<SyncResult | null>(null);
  const isLoading = isOnline && result === null;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    void refreshCalendarList(services).then((nextResult) => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [services, isLoading]);

  if (!isOnline && result !== null) setResult(null);

  return {
    isLoading,
    error: result?.type === 'failed' ? result.code : null,
    refreshList: () => setResult(null),
  };
}
