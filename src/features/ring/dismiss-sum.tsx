import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { useReducedMotion } from '../../ui/reduced-motion';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { FontScaleContext } from '../../ui/theme/font-scale';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { Keypad } from './keypad';
import { useSumChallenge } from './use-sum-challenge';

const SHAKE_OFFSETS = [-12, 12, -8, 8, -4, 0];
const SHAKE_STEP = { duration: 55, useNativeDriver: true };
/** Sets the `display` size so that the widest sum and a three-digit answer fit on one line. */
const EQUATION_FONT_SCALE = { regular: 0.92, compact: 0.7 };

interface DismissSumProps {
  isCompact: boolean;
  onDismiss: () => void;
}

export function DismissSum({ isCompact, onDismiss }: DismissSumProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sum = useSumChallenge(onDismiss);
  const { challenge, answer, wrongAnswerCount } = sum;
  const showsError = wrongAnswerCount > 0 && answer === '';

  const isMotionReduced = useReducedMotion();
  const [shakeOffset] = useState(() => new Animated.Value(0));
  const shakeStyle = { transform: [{ translateX: shakeOffset }] };
  useEffect(() => {
    if (wrongAnswerCount === 0 || isMotionReduced) return;
    Animated.sequence(
      SHAKE_OFFSETS.map((toValue) => Animated.timing(shakeOffset, { ...SHAKE_STEP, toValue })),
    ).start();
  }, [isMotionReduced, shakeOffset, wrongAnswerCount]);

  return (
    <View style={[styles.container, !isCompact && styles.separated]}>
      <View style={[styles.question, isCompact && styles.compactQuestion]}>
        <Text
          variant={isCompact ? 'caption' : 'body'}
          tone={showsError ? 'danger' : 'textMuted'}
          align="center"
        >
          {t(showsError ? 'ring.sum.wrong' : 'ring.sum.prompt')}
        </Text>
        <FontScaleContext value={EQUATION_FONT_SCALE[isCompact ? 'compact' : 'regular']}>
          <View style={styles.equation}>
            <Text variant="display" aria-label={t('ring.sum.question', { ...challenge })}>
              {`${challenge.first} + ${challenge.second} =`}
            </Text>
            <Animated.View
              accessible
              aria-live="polite"
              aria-label={t('ring.sum.answer', { answer })}
              style={[
                styles.field,
                isCompact && styles.compactField,
                showsError && styles.errorField,
                shakeStyle,
              ]}
            >
              <Text variant="display" tone={answer === '' ? 'textMuted' : 'text'}>
                {answer || '?'}
              </Text>
            </Animated.View>
          </View>
        </FontScaleContext>
      </View>
      <Keypad
        isCompact={isCompact}
        canSubmit={answer !== ''}
        onDigit={sum.appendDigit}
        onDelete={sum.deleteDigit}
        onSubmit={sum.submitAnswer}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1 },
  // A tap that misses the last row of keys must not land on Join or Snooze.
  separated: { paddingBottom: SPACING.sm },
  question: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingBottom: SPACING.lg },
  compactQuestion: { gap: 2, paddingBottom: SPACING.sm },
  equation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  field: {
    width: 104,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.field,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  compactField: { width: 84, height: 46 },
  errorField: { borderColor: colors.danger, backgroundColor: colors.dangerContainer },
}));
