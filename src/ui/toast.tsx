import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfigParams,
  type ToastProps,
  type ToastShowParams,
} from 'react-native-toast-message';

import { MessageBar, type MessageAction } from './message-bar';
import { useReducedMotion } from './reduced-motion';
import { SPACING, TRANSITION_MS } from './theme/metrics';

const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };
const CONFIRMATION_DURATION_MS = 3000;
const ATTENTION_DURATION_MS = 7000;
/** Keeps the toast above the button of a Screen footer. */
const FOOTER_CLEARANCE = 88;

interface ToastRequest {
  type: keyof typeof ICONS;
  message: string;
  action?: MessageAction;
}

export function showToast(request: ToastRequest): void {
  const needsAttention = request.type === 'error' || request.action !== undefined;
  Toast.show({
    type: 'message',
    props: request,
    visibilityTime: needsAttention ? ATTENTION_DURATION_MS : CONFIRMATION_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(request.message);
}

export function hideToast(): void {
  Toast.hide();
}

function renderToast({ props, isVisible }: ToastConfigParams<ToastRequest>): ReactElement {
  const { type, message, action } = props;
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }
  // The library keeps the last toast mounted off screen.
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <MessageBar
        icon={ICONS[type]}
        message={message}
        action={action && { ...action, onPress: runAction }}
        foreground="onInverse"
        background="inverseSurface"
      />
    </View>
  );
}

// Before the first toast the library renders its default type, `success`, off screen.
const TOAST_CONFIG = { message: renderToast, success: (): null => null };

/** Mount it once, as the last child of the root view. */
export function ToastHost(listeners: Pick<ToastProps, 'onShow' | 'onHide'>): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      {...listeners}
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : TRANSITION_MS }}
    />
  );
}

/**
 * A Modal covers the root host, so it needs its own, which takes over while it is mounted. A toast
 * that is still visible when it unmounts continues on the root host.
 */
export function ModalToastHost(): ReactElement {
  const visibleToastRef = useRef<ToastShowParams | null>(null);
  useEffect(
    () => () => {
      if (visibleToastRef.current !== null) Toast.show(visibleToastRef.current);
    },
    [],
  );
  return (
    <ToastHost
      onShow={(params) => (visibleToastRef.current = params)}
      onHide={() => (visibleToastRef.current = null)}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', paddingHorizontal: SPACING.lg },
});
