import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme/metrics';
import { goBack } from '../app-shell/use-back-navigation';
import { ONBOARDING_STEPS, type OnboardingStep } from './onboarding-steps';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 700;

interface StepLayoutProps extends PropsWithChildren {
  step: OnboardingStep;
  /** Omitted on a short screen and with large text, where it would push the content out of view. */
  illustration: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
}

function StepHeader({ step }: { step: OnboardingStep }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const total = ONBOARDING_STEPS.length;
  return (
    <View style={styles.header}>
      <View style={styles.headerSlot}>
        {stepIndex > 0 && (
          <IconButton icon={ChevronLeft} accessibilityLabel={t('shared.back')} onPress={goBack} />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, total })}
        style={styles.progress}
      >
        {ONBOARDING_STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <View style={styles.headerSlot} />
    </View>
  );
}

export function StepLayout(props: StepLayoutProps): ReactElement {
  const { step, illustration, title, message, footer, children } = props;
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isIllustrated = !useIsLargeText() && height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <Screen footer={footer}>
      <StepHeader step={step} />
      <View style={styles.body}>
        {isIllustrated && <View aria-hidden>{illustration}</View>}
        <View style={[styles.texts, isIllustrated && styles.illustratedTexts]}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text tone="textMuted" align="center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  headerSlot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  progress: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: RADII.full, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.accent },
  body: { gap: SPACING.md },
  texts: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  illustratedTexts: { paddingTop: SPACING.xs },
}));
