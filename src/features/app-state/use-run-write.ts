import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../ui/toast';
import { useServices } from './use-services';

/** Returns a function that awaits a service's write, tells the user if it failed, and says which. */
export function useRunWrite(): (write: Promise<unknown>) => Promise<boolean> {
  const { logger } = useServices();
  const { t } = useTranslation();
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch (error) {
        logger.logError('Write failed', error);
        showToast({ type: 'error', message: t('app.writeFailed') });
        return false;
      }
    },
    [logger, t],
  );
}
