import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../domain/meeting';
import { joinMeeting } from '../../services/alarms/join-meeting';
import type { ServiceContext } from '../../services/service-context';
import { showToast } from '../../ui/toast';
import { useServices } from '../app-state/use-services';

type JoinMeeting = (
  meeting: Pick<Meeting, 'id' | 'joinUrl'>,
  listedMeetingIds?: readonly string[],
) => void;

async function copyLink(context: ServiceContext, t: TFunction, joinUrl: string): Promise<void> {
  try {
    await context.linkOpener.copy(joinUrl);
    showToast({ type: 'success', message: t('ring.link.copied') });
  } catch (error) {
    context.logger.logError('linkOpener.copy failed', error);
    showToast({ type: 'error', message: t('ring.link.copyFailed') });
  }
}

/** Returns a function that stops the meeting's alarm, opens its link and reports a failure. */
export function useJoinMeeting(): JoinMeeting {
  const context = useServices();
  const { t } = useTranslation();
  return useCallback(
    ({ id, joinUrl }, listedMeetingIds) => {
      if (joinUrl === null) return;
      void joinMeeting(context, { id, joinUrl }, listedMeetingIds).then((result) => {
        if (result === 'failed') {
          const onPress = (): void => void copyLink(context, t, joinUrl);
          const action = { label: t('ring.link.copy'), onPress };
          showToast({ type: 'error', message: t('ring.link.openFailed'), action });
        }
      });
    },
    [context, t],
  );
}
