import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableBase } from './pressable-base';
import { Text } from './text';
import { createThemedStyles } from './theme/create-themed-styles';
import { RADII } from './theme/metrics';

interface ValueButtonProps {
  /** The name of the field. Only screen readers get it. */
  label: string;
  value: string;
  onPress: () => void;
  isInvalid?: boolean;
  testID?: string;
}

/** Shows the value of a field, such as a date, and opens its picker. */
export function ValueButton({
  label,
  value,
  isInvalid = false,
  ...pressableProps
}: ValueButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableBase {...pressableProps} accessibilityLabel={`${label}, ${value}`}>
      <View style={[styles.value, isInvalid && styles.invalid]}>
        <Text tone={isInvalid ? 'danger' : 'text'} isTabular>
          {value}
        </Text>
      </View>
    </PressableBase>
  );
}

const useStyles = createThemedStyles((colors) => ({
  value: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  invalid: { backgroundColor: colors.dangerContainer },
}));
