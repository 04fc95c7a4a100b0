import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { syncCalendars } from '../../services/sync/sync-calendars';
import { showToast } from '../../ui/toast';
import { useServices } from '../app-state/use-services';
import { useSyncErrorText } from './use-sync-error-text';

interface ManualSync {
  /** Reports the result in a toast. Without an account it only reconciles, and shows nothing. */
  syncNow: () => Promise<void>;
  /** True only during this hook's own sync, so that an automatic one shows no refresh spinner. */
  isSyncing: boolean;
}

export function useSyncNow(): ManualSync {
  const services = useServices();
  const { t } = useTranslation();
  const getErrorText = useSyncErrorText();
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncNow(): Promise<void> {
    setIsSyncing(true);
    const result = await syncCalendars(services, { isUserRequested: true });
    setIsSyncing(false);
    switch (result.type) {
      case 'synced':
        return showToast({ type: 'success', message: t('account.synced') });
      case 'offline':
        return showToast({ type: 'info', message: t('account.offline') });
      case 'failed':
        return showToast({ type: 'error', message: getErrorText(result.code) });
      case 'notConnected':
        return;
    }
  }

  return { syncNow, isSyncing };
}
