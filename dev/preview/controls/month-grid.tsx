import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { DAY_MS } from '../../../src/domain/duration';
import type { DateTimePickerProps } from '../../../src/ports/native-controls';
import { DIALOG_COLORS } from './dialog-colors';

const GRID_DAY_COUNT = 42;

function getMonthStartMs(wallClockMs: number, monthOffset: number): number {
  const date = new Date(wallClockMs);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset);
}

/** A month calendar whose weeks start on Monday. Picking a date keeps the time of day. */
export function MonthGrid(props: DateTimePickerProps): ReactNode {
  const { wallClockMs, minimumWallClockMs = 0, languageTag, onChange } = props;
  const colors = DIALOG_COLORS[props.colorScheme];
  const [monthStartMs, setMonthStartMs] = useState(getMonthStartMs(wallClockMs, 0));
  const gridStartMs = monthStartMs - ((new Date(monthStartMs).getUTCDay() + 6) % 7) * DAY_MS;
  const daysMs = Array.from({ length: GRID_DAY_COUNT }, (_, index) => gridStartMs + index * DAY_MS);
  const formatDate = (atMs: number, options: Intl.DateTimeFormatOptions): string =>
    new Date(atMs).toLocaleDateString(languageTag, { ...options, timeZone: 'UTC' });

  function renderMonthButton(monthOffset: number, label: string, icon: ReactNode): ReactNode {
    const onPress = (): void => setMonthStartMs(getMonthStartMs(monthStartMs, monthOffset));
    return (
      <Pressable role="button" aria-label={label} style={styles.cell} onPress={onPress}>
        {icon}
      </Pressable>
    );
  }

  function renderDay(dayMs: number): ReactNode {
    if (getMonthStartMs(dayMs, 0) !== monthStartMs) return <View key={dayMs} style={styles.cell} />;
    const valueMs = dayMs + (wallClockMs % DAY_MS);
    const isSelected = valueMs === wallClockMs;
    const isDisabled = dayMs + DAY_MS <= minimumWallClockMs;
    return (
      <Pressable
        key={dayMs}
        testID={`picker-date-${new Date(dayMs).toISOString().slice(0, 10)}`}
        role="button"
        disabled={isDisabled}
        onPress={() => onChange(valueMs)}
        style={[
          styles.cell,
          isSelected && { backgroundColor: colors.accent },
          isDisabled && styles.disabled,
        ]}
      >
        <Text style={[styles.day, { color: isSelected ? colors.onAccent : colors.text }]}>
          {new Date(dayMs).getUTCDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.grid}>
      <Text style={[styles.month, { color: colors.text }]}>
        {formatDate(monthStartMs, { month: 'long', year: 'numeric' })}
      </Text>
      {renderMonthButton(-1, 'Previous month', <ChevronLeft color={colors.accent} />)}
      {renderMonthButton(1, 'Next month', <ChevronRight color={colors.accent} />)}
      {daysMs.slice(0, 7).map((dayMs) => (
        <View key={dayMs} style={styles.cell}>
          <Text style={{ color: colors.textMuted }}>
            {formatDate(dayMs, { weekday: 'narrow' })}
          </Text>
        </View>
      ))}
      {daysMs.map(renderDay)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  month: { width: '71.4%', paddingLeft: 8, fontSize: 17, fontWeight: '600' },
  cell: {
    width: '14.28%',
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
  day: { fontSize: 15 },
  disabled: { opacity: 0.35 },
});
