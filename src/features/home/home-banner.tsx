import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeProblem } from '../../domain/get-problems';
import { getLocalDay } from '../../domain/local-time';
import { isFirstSyncPending } from '../../domain/sync/is-first-sync-pending';
import { summarizeSync } from '../../domain/sync/sync-policy';
import { useFormatters } from '../../i18n/i18n-provider';
import { Banner } from '../../ui/banner';
import { useAppState } from '../app-state/use-app-state';
import { ProblemBanner } from '../readiness/problem-banner';

/** Shows at most one banner: an alarm that may not ring, else being offline, else a warning. */
export function HomeBanner({ hasMeetings }: { hasMeetings: boolean }): ReactElement | null {
  const isDanger = useAppState((state) => getHomeProblem(state)?.severity === 'danger');
  const isOffline = useAppState(({ account, isOnline }) => account !== null && !isOnline);
  const isAwaitingFirstSync = useAppState(({ calendars }) => isFirstSyncPending(calendars));
  if (isDanger) return <ProblemBanner />;
  // The empty state already says why the first sync has not finished.
  if (isAwaitingFirstSync && !hasMeetings) return null;
  return isOffline ? <OfflineBanner /> : <ProblemBanner />;
}

function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const { formatAtTime, formatDayAndTime } = useFormatters();
  const message = useAppState(({ calendars, nowMs, timeZone }) => {
    const { lastSyncAtMs } = summarizeSync(calendars);
    if (lastSyncAtMs === null) return t('home.sync.offlineNeverSynced');
    const isToday = getLocalDay(lastSyncAtMs, timeZone) === getLocalDay(nowMs, timeZone);
    const when = isToday ? formatAtTime(lastSyncAtMs) : formatDayAndTime(lastSyncAtMs, nowMs);
    return t('home.sync.offline', { when });
  });
  return <Banner tone="neutral" icon={CloudOff} message={message} />;
}
