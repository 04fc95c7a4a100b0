import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableBase } from './pressable-base';
import type { RadioGroupProps } from './radio-group-props';
import { Text } from './text';
import { createThemedStyles } from './theme/create-themed-styles';
import { useIsLargeText } from './theme/font-scale';
import { RADII, SPACING } from './theme/metrics';
import { useSelectionHandler } from './use-selection-handler';

const SEGMENT_INSET = 3;

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const selectValue = useSelectionHandler(onChange);
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, !isStacked && styles.row]}
    >
      {options.map((option) => (
        <PressableBase
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          accessibilityLabel={option.accessibilityLabel ?? option.label}
          onPress={() => selectValue(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, option.value === value && styles.selected]}>
            <Text variant="label" weight="medium" align="center">
              {option.label}
            </Text>
          </View>
        </PressableBase>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADII.tile + SEGMENT_INSET, backgroundColor: colors.surfaceVariant },
  row: { flexDirection: 'row' },
  target: { flexGrow: 1, flexShrink: 1, padding: SEGMENT_INSET },
  segment: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADII.tile },
  selected: { backgroundColor: colors.selectedSegment },
}));
