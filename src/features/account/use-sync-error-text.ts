import { useTranslation } from 'react-i18next';

import type { ConnectErrorCode } from '../../services/sync/connect-calendar';

/** Returns a function that explains the failure of a sync or a sign-in. */
export function useSyncErrorText(): (code: ConnectErrorCode) => string {
  const { t } = useTranslation();
  return (code) => t(`account.errors.${code}`);
}
