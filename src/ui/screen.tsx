import type { ComponentRef, PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoider } from './keyboard-avoider';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { createThemedStyles } from './theme/create-themed-styles';
import { SPACING } from './theme/metrics';

interface ScreenProps extends PropsWithChildren, ScreenHeaderProps {
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Separates the footer from the content, for a footer that looks like content. */
  hasFooterDivider?: boolean;
  /** False for a screen with its own list, which then applies the margins and the bottom inset. */
  isScrollable?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  testID?: string;
}

export function Screen({
  footer,
  hasFooterDivider = false,
  isScrollable = true,
  scrollRef,
  testID,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };
  const hasHeader = headerProps.title !== undefined || headerProps.navigation !== undefined;
  return (
    <View
      testID={testID}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <KeyboardAvoider>
        <View style={{ paddingTop: insets.top }}>
          {hasHeader && <ScreenHeader {...headerProps} />}
        </View>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, hasFooterDivider && styles.dividedFooter, bottomPadding]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoider>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  dividedFooter: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    paddingTop: SPACING.md,
  },
}));
