import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDay } from '../../domain/local-time';
import { useFormatters } from '../../i18n/i18n-provider';
import { SectionTitle } from '../../ui/group';
import { SPACING } from '../../ui/theme/metrics';
import { useAppState } from '../app-state/use-app-state';

export const DayHeading = memo(function DayHeading({ day }: { day: LocalDay }): ReactElement {
  const { formatRelativeDay } = useFormatters();
  const title = useAppState(({ nowMs }) => formatRelativeDay(day, nowMs, 'long'));
  return (
    <View style={styles.heading}>
      <SectionTitle title={title} />
    </View>
  );
});

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.md } });
