import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { describeJoinUrl } from '../../domain/join-url/describe-join-url';

/** The label names a known service, or else the host, so that the user sees where a link leads. */
export function useJoinLabel(): (joinUrl: string) => string {
  const { t } = useTranslation();
  return useCallback(
    (joinUrl) => {
      const { serviceName, host } = describeJoinUrl(joinUrl);
      const service = serviceName ?? host;
      return service === '' ? t('shared.join') : t('shared.joinService', { service });
    },
    [t],
  );
}
