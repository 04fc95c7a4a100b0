import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowLayout, type RowProps } from './row-layout';
import { createThemedStyles } from './theme/create-themed-styles';
import { RADII } from './theme/metrics';
import { useSelectionHandler } from './use-selection-handler';

interface RadioRowProps extends Omit<RowProps, 'leading'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  const styles = useStyles();
  const selectRow = useSelectionHandler<void>(onSelect);
  return (
    <RowLayout
      {...rowProps}
      control={{
        role: 'radio',
        'aria-checked': isSelected,
        accessibilityHint: rowProps.explanation,
        onPress: () => selectRow(),
      }}
      leading={<View style={[styles.indicator, isSelected && styles.selected]} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: 22,
    height: 22,
    borderRadius: RADII.full,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  selected: { borderWidth: 7, borderColor: colors.accent },
}));
