import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { PressableBase } from './pressable-base';
import { Text } from './text';
import { createThemedStyles } from './theme/create-themed-styles';
import { RADII, SPACING } from './theme/metrics';
import { useSelectionHandler } from './use-selection-handler';

interface StepperProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** The displayed value with its unit. Defaults to the number. */
  valueText?: string;
  decrementLabel: string;
  incrementLabel: string;
}

export function Stepper({
  value,
  min,
  max,
  onChange,
  valueText = String(value),
  decrementLabel,
  incrementLabel,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const selectValue = useSelectionHandler(onChange);
  const buttonProps = { style: styles.button, accessibilityValue: { text: valueText } };
  return (
    <View style={styles.stepper}>
      <View style={styles.fill} />
      <PressableBase
        {...buttonProps}
        accessibilityLabel={decrementLabel}
        disabled={value <= min}
        onPress={() => selectValue(value - 1)}
      >
        <Icon icon={Minus} size={16} />
      </PressableBase>
      <Text weight="semibold" align="center" isTabular style={styles.value}>
        {valueText}
      </Text>
      <PressableBase
        {...buttonProps}
        accessibilityLabel={incrementLabel}
        disabled={value >= max}
        onPress={() => selectValue(value + 1)}
      >
        <Icon icon={Plus} size={16} />
      </PressableBase>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // The fill is shorter than the touch targets.
  fill: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  value: { paddingVertical: SPACING.sm },
  button: { alignItems: 'center' },
}));
