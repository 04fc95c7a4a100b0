import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/i18n-provider';
import { useAppState } from '../app-state/use-app-state';

/** Returns "Syncing…", "Synced today at 09:28" or "Not synced yet". */
export function useLastSyncText(lastSyncAtMs: number | null): string {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  return useAppState(({ isSyncing, nowMs }) => {
    if (isSyncing) return t('settings.sync.syncing');
    if (lastSyncAtMs === null) return t('settings.sync.never');
    return t('settings.sync.synced', { when: formatDayAndTime(lastSyncAtMs, nowMs) });
  });
}
