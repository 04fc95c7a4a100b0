import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../ui/icon';
import { useNativeControls } from '../../ui/native-controls-context';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { RADII, SPACING } from '../../ui/theme/metrics';

const DISMISS_FRACTION = 0.8;
const THUMB_SIZE = 60;
const TRACK_PADDING = 6;
const TRACK_HEIGHT = THUMB_SIZE + 2 * TRACK_PADDING;
const SPRING = { duration: 300, dampingRatio: 0.8, overshootClamping: true };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** `onDismiss` resolves once the answer is handled. The thumb returns if the alarm still rings. */
export function DismissSlider({ onDismiss }: { onDismiss: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nativeControls = useNativeControls();
  // Until the track is measured, no drag can reach the threshold.
  const [travel, setTravel] = useState(Number.MAX_SAFE_INTEGER);
  const threshold = travel * DISMISS_FRACTION;
  const offset = useSharedValue(0);

  function dismiss(): void {
    void onDismiss().then(() => offset.set(withSpring(0, SPRING)));
  }

  function playThresholdHaptic(): void {
    nativeControls.playHaptic('impact');
  }

  const panGesture = usePanGesture({
    testID: 'dismiss-slider',
    minDistance: 1,
    onUpdate: ({ translationX }) => {
      if (offset.get() < threshold && translationX >= threshold) scheduleOnRN(playThresholdHaptic);
      offset.set(Math.min(Math.max(translationX, 0), travel));
    },
    onDeactivate: ({ translationX, canceled }) => {
      const isComplete = !canceled && translationX >= threshold;
      offset.set(withSpring(isComplete ? travel : 0, SPRING));
      if (isComplete) scheduleOnRN(dismiss);
    },
  });

  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const fillStyle = useAnimatedStyle(() => ({
    width: offset.get() + TRACK_HEIGHT,
    opacity: Math.min(1, offset.get() / THUMB_SIZE),
  }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - (2 * offset.get()) / travel),
  }));

  return (
    // A screen reader cannot drag, so its activation gesture dismisses. A tap does not.
    <View
      accessible
      role="button"
      aria-label={t('notifications.dismiss')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={dismiss}
      onAccessibilityTap={dismiss}
      onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - TRACK_HEIGHT)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <Animated.View style={[styles.label, labelStyle]}>
        <Text variant="button" weight="regular" tone="textMuted" align="center">
          {t('ring.slide')}
        </Text>
      </Animated.View>
      <GestureDetector gesture={panGesture}>
        <Animated.View testID="dismiss-thumb" style={[styles.thumb, thumbStyle]}>
          <Icon icon={ChevronsRight} size={26} tone="onInverse" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    minHeight: TRACK_HEIGHT,
    justifyContent: 'center',
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.surface,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.accent,
  },
  label: { paddingLeft: TRACK_HEIGHT, paddingRight: SPACING.xxl, paddingVertical: SPACING.xs },
  thumb: {
    position: 'absolute',
    left: TRACK_PADDING,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.inverseSurface,
  },
}));
