import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { PressableBase } from '../../ui/pressable-base';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme/metrics';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_HEIGHT = 54;

interface KeypadProps {
  isCompact: boolean;
  canSubmit: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

/** The system keyboard would cover Join and Snooze, and may not open over the lock screen. */
export function Keypad(props: KeypadProps): ReactElement {
  const { isCompact, canSubmit, onDigit, onDelete, onSubmit } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const gap = isCompact ? SPACING.xs : SPACING.sm;
  const keyStyle = [styles.key, { minHeight: isCompact ? MIN_TOUCH_SIZE : KEY_HEIGHT }];

  function renderDigit(digit: string): ReactElement {
    return (
      <PressableBase
        key={digit}
        accessibilityLabel={digit}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digit]}
        pressedStyle={styles.pressed}
      >
        <Text variant="figure" weight="medium">
          {digit}
        </Text>
      </PressableBase>
    );
  }

  return (
    <View style={{ gap }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} style={[styles.row, { gap }]}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={[styles.row, { gap }]}>
        <PressableBase
          accessibilityLabel={t('ring.sum.delete')}
          onPress={onDelete}
          style={keyStyle}
          pressedStyle={styles.pressed}
        >
          <Icon icon={Delete} size={24} />
        </PressableBase>
        {renderDigit('0')}
        <PressableBase
          accessibilityLabel={t('ring.sum.submit')}
          disabled={!canSubmit}
          onPress={onSubmit}
          style={[keyStyle, styles.submit]}
        >
          <Icon icon={Check} size={24} tone="onInverse" />
        </PressableBase>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', borderRadius: RADII.field },
  digit: { backgroundColor: colors.surface },
  submit: { backgroundColor: colors.inverseSurface },
  pressed: { backgroundColor: colors.accentContainer },
}));
