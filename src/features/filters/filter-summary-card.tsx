import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { summarizeFilters } from '../../domain/filters/summarize-filters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Note } from '../../ui/note';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import { useAppState } from '../app-state/use-app-state';
import { SilencedMeetingList } from './silenced-meeting-list';

/** Counts the upcoming meetings that the filters silence, and opens their list. */
export function FilterSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { upcomingCount, silencedMeetings } = summarizeFilters(useAppState((state) => state));
  const [isOpen, setIsOpen] = useState(false);
  const count = silencedMeetings.length;
  const title = count > 0 ? t('filters.summary.silenced', { count }) : t('filters.summary.none');

  function openMeeting(meetingId: string): void {
    setIsOpen(false);
    router.navigate({ pathname: '/meeting/[id]', params: { id: meetingId } });
  }

  return (
    <Card tone="nextAlarmCard" style={[styles.card, !isLargeText && styles.row]}>
      {!isLargeText && <Icon icon={count > 0 ? BellOff : BellRing} size={22} tone="onCardMuted" />}
      <View accessible aria-live="polite" style={styles.texts}>
        <Text weight="semibold" tone="onCard">
          {title}
        </Text>
        <Text variant="caption" tone="onCardMuted">
          {upcomingCount > 0
            ? t('filters.summary.upcoming', { count: upcomingCount })
            : t('filters.summary.noUpcoming')}
        </Text>
      </View>
      {count > 0 && (
        <Button
          variant="onCard"
          size="small"
          label={t('filters.summary.show')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet
        isVisible={isOpen}
        title={title}
        closeLabel={t('shared.close')}
        onClose={() => setIsOpen(false)}
      >
        <Note variant="label" text={t('filters.summary.hint')} />
        <SilencedMeetingList silencedMeetings={silencedMeetings} onOpenMeeting={openMeeting} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 68,
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1 },
});
