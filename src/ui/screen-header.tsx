import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING } from './theme/metrics';

const NAVIGATION_ICONS = { back: ChevronLeft, close: X };
/** A longer title does not fit beside the back button at the full size. */
const MAX_FULL_SIZE_TITLE_LENGTH = 14;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  titleLayout?: 'large' | 'centered';
  navigation?: { kind: keyof typeof NAVIGATION_ICONS; label: string; onPress: () => void };
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title = '',
  subtitle,
  titleLayout = 'large',
  navigation,
  actions,
}: ScreenHeaderProps): ReactElement {
  const isCentered = titleLayout === 'centered';
  const align = isCentered ? 'center' : undefined;
  const largeVariant = title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'figure' : 'title';
  return (
    <View style={styles.header}>
      {navigation && (
        <IconButton
          icon={NAVIGATION_ICONS[navigation.kind]}
          accessibilityLabel={navigation.label}
          onPress={navigation.onPress}
        />
      )}
      <View style={styles.titles}>
        {title !== '' && (
          <Text role="heading" variant={isCentered ? 'button' : largeVariant} align={align}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" tone="textMuted" align={align}>
            {subtitle}
          </Text>
        )}
      </View>
      {(isCentered || Boolean(actions)) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
