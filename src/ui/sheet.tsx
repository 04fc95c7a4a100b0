import X from 'lucide-react-native/icons/x';
import { use, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Animated, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { KeyboardAvoider } from './keyboard-avoider';
import { ModalSuspensionContext } from './modal-suspension-context';
import { useReducedMotion } from './reduced-motion';
import { Text } from './text';
import { createThemedStyles } from './theme/create-themed-styles';
import { RADII, SPACING } from './theme/metrics';
import { ModalToastHost } from './toast';
import { useTransitionValue } from './use-transition-value';

const ENTRY_DISTANCE = 64;

interface SheetPanelProps extends PropsWithChildren {
  title: string;
  closeLabel: string;
  /** Called for the close button, the scrim, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }): ReactElement | null {
  const isSuspended = use(ModalSuspensionContext);
  const isMotionReduced = useReducedMotion();
  if (isSuspended) return null;
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
      {isVisible && <ModalToastHost />}
    </Modal>
  );
}

function SheetPanel({
  title,
  closeLabel,
  onClose,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entryStyle = { transform: [{ translateY: useTransitionValue(0, ENTRY_DISTANCE) }] };
  return (
    <View style={styles.scrim} onAccessibilityEscape={onClose}>
      <KeyboardAvoider>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outsideArea, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }, entryStyle]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} accessibilityLabel={closeLabel} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoider>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outsideArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1, paddingLeft: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
