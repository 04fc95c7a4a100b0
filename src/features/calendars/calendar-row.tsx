import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Calendar } from '../../domain/calendar';
import { setCalendarEnabled } from '../../services/sync/set-calendar-enabled';
import type { RowContentProps } from '../../ui/row-content';
import { SwitchRow } from '../../ui/switch-row';
import { RADII } from '../../ui/theme/metrics';
import { useSyncErrorText } from '../account/use-sync-error-text';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';
import { useLastSyncText } from '../settings/use-last-sync-text';

export function CalendarRow({ calendar }: { calendar: Calendar }): ReactElement {
  const { id, name, color, isEnabled, lastError, skippedEventCount } = calendar;
  const { t } = useTranslation();
  const services = useServices();
  const runWrite = useRunWrite();
  const getSyncErrorText = useSyncErrorText();
  const lastSyncText = useLastSyncText(calendar.lastSyncAtMs);

  function getSyncState(): Pick<RowContentProps, 'explanation' | 'explanationTone'> {
    if (!isEnabled) return { explanation: t('shared.off') };
    // A rejected grant concerns the whole account, so the list shows it once.
    if (lastError !== null && lastError !== 'reconnect') {
      return { explanation: getSyncErrorText(lastError), explanationTone: 'danger' };
    }
    if (skippedEventCount > 0) {
      const explanation = t('settings.sync.skipped', { count: skippedEventCount });
      return { explanation, explanationTone: 'warning' };
    }
    return { explanation: lastSyncText };
  }

  return (
    <SwitchRow
      {...getSyncState()}
      title={name}
      leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
      value={isEnabled}
      onChange={(value) => void runWrite(setCalendarEnabled(services, id, value))}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 18, height: 18, borderRadius: RADII.full },
});
