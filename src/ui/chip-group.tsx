import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './chip';
import type { RadioGroupProps } from './radio-group-props';
import { SPACING } from './theme/metrics';
import { useSelectionHandler } from './use-selection-handler';

export function ChipGroup<Value extends string | number | null>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isOnSurface,
}: RadioGroupProps<Value> & { isOnSurface?: boolean }): ReactElement {
  const selectValue = useSelectionHandler(onChange);
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          isSelected={option.value === value}
          isOnSurface={isOnSurface}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
