import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { useNativeControls } from '../../ui/native-controls-context';
import { useReducedMotion } from '../../ui/reduced-motion';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { useHorizontalDrag } from './use-horizontal-drag';

const DISMISS_FRACTION = 0.8;
const THUMB_SIZE = 60;
const TRACK_PADDING = 6;
const TRACK_HEIGHT = THUMB_SIZE + 2 * TRACK_PADDING;
const SPRING = { overshootClamping: true, useNativeDriver: true };
const FILL_OPACITY = {
  inputRange: [0, THUMB_SIZE],
  outputRange: [0, 1],
  extrapolate: 'clamp',
} as const;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** `onDismiss` resolves once the answer is handled. The thumb returns if the alarm still rings. */
export function DismissSlider({ onDismiss }: { onDismiss: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nativeControls = useNativeControls();
  // Until the track is measured, no drag can reach the threshold.
  const [travel, setTravel] = useState(Number.MAX_SAFE_INTEGER);
  const threshold = travel * DISMISS_FRACTION;
  const [offset] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  function settleThumb(toValue: number): void {
    if (isMotionReduced) offset.setValue(toValue);
    else Animated.spring(offset, { ...SPRING, toValue }).start();
  }

  function dismiss(): void {
    void onDismiss().then(() => settleThumb(0));
  }

  const dragHandlers = useHorizontalDrag({
    onMove(distance, previousDistance) {
      if (previousDistance < threshold && distance >= threshold)
        nativeControls.playHaptic('impact');
      offset.setValue(Math.min(Math.max(distance, 0), travel));
    },
    onEnd(distance) {
      settleThumb(distance >= threshold ? travel : 0);
      if (distance >= threshold) dismiss();
    },
  });

  const thumbStyle = { transform: [{ translateX: offset }] };
  // The native driver cannot animate a width, so the fill enters the clipped track from the left.
  const fillStyle = { ...thumbStyle, opacity: offset.interpolate(FILL_OPACITY) };
  const labelStyle = {
    opacity: offset.interpolate({
      inputRange: [0, Math.max(travel, 0) / 2],
      outputRange: [1, 0],
      extrapolate: 'clamp',
    }),
  };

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
      <Animated.View testID="dismiss-thumb" style={[styles.thumb, thumbStyle]} {...dragHandlers}>
        <Icon icon={ChevronsRight} size={26} tone="onInverse" />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    minHeight: TRACK_HEIGHT,
    overflow: 'hidden',
    justifyContent: 'center',
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: colors.surface,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: '100%',
    width: '100%',
    marginRight: -TRACK_HEIGHT,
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
