import { useLayoutEffect, useRef, type ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
  type ScrollViewInstance,
} from 'react-native';

import { HOUR_MS, MINUTE_MS } from '../../../src/domain/duration';
import type { DateTimePickerProps } from '../../../src/ports/native-controls';
import { DIALOG_COLORS, type DialogColors } from './dialog-colors';

const ROW_HEIGHT = 44;

interface WheelProps {
  unit: 'hour' | 'minute';
  labels: string[];
  selectedIndex: number;
  colors: DialogColors;
  onSelect: (index: number) => void;
}

function Wheel({ unit, labels, selectedIndex, colors, onSelect }: WheelProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useLayoutEffect(() => {
    // The modal attaches its content to the document after this effect.
    const frameId = requestAnimationFrame(() =>
      scrollViewRef.current?.scrollTo({ y: selectedIndex * ROW_HEIGHT, animated: false }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [selectedIndex]);

  return (
    <ScrollView ref={scrollViewRef} style={styles.wheel} contentContainerStyle={styles.rows}>
      {labels.map((label, index) => (
        <Pressable
          key={label}
          testID={`picker-${unit}-${index}`}
          role="button"
          onPress={() => onSelect(index)}
          style={[styles.row, index === selectedIndex && { backgroundColor: colors.selection }]}
        >
          <Text
            style={
              index === selectedIndex
                ? [styles.selectedLabel, { color: colors.text }]
                : [styles.label, { color: colors.textMuted }]
            }
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

function createLabels(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index).padStart(2, '0'));
}

/** An hour and a minute column. Picking a time keeps the date. */
export function TimeWheels(props: DateTimePickerProps): ReactNode {
  const { wallClockMs, onChange } = props;
  const colors = DIALOG_COLORS[props.colorScheme];
  const hour = new Date(wallClockMs).getUTCHours();
  const minute = new Date(wallClockMs).getUTCMinutes();
  const hourLabels = createLabels(24).map((label, index) =>
    props.uses24HourClock ? label : `${index % 12 || 12} ${index < 12 ? 'AM' : 'PM'}`,
  );
  return (
    <View style={styles.wheels}>
      <Wheel
        unit="hour"
        labels={hourLabels}
        selectedIndex={hour}
        colors={colors}
        onSelect={(index) => onChange(wallClockMs + (index - hour) * HOUR_MS)}
      />
      <Text style={[styles.selectedLabel, { color: colors.text }]}>:</Text>
      <Wheel
        unit="minute"
        labels={createLabels(60)}
        selectedIndex={minute}
        colors={colors}
        onSelect={(index) => onChange(wallClockMs + (index - minute) * MINUTE_MS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  wheel: { flexGrow: 0, width: 96, height: 5 * ROW_HEIGHT },
  rows: { paddingVertical: 2 * ROW_HEIGHT },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  label: { fontSize: 19 },
  selectedLabel: { fontSize: 24, fontWeight: '600' },
});
