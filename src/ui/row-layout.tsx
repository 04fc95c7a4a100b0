import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableBase } from './pressable-base';
import { MIN_TITLE_WIDTH, RowContent, type RowContentProps } from './row-content';
import { createThemedStyles } from './theme/create-themed-styles';
import { useFontScale, useIsLargeText } from './theme/font-scale';
import { SPACING } from './theme/metrics';

const ICON_COLUMN_WIDTH = 46;

export interface RowProps extends RowContentProps {
  /** A control beside the row. It is a sibling of the pressable area, never nested in it. */
  trailing?: ReactNode;
  /** At 100% text, `trailing` moves below the title rather than leave it less than this. */
  minTitleWidth?: number;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

interface RowLayoutProps extends RowProps {
  accessory?: ReactNode;
  /** Makes the row pressable. */
  control?: Pick<
    ComponentProps<typeof PressableBase>,
    'role' | 'aria-checked' | 'accessibilityHint' | 'onPress'
  >;
}

/** The layout that ListRow, SwitchRow and RadioRow share. */
export function RowLayout({
  trailing,
  minTitleWidth = MIN_TITLE_WIDTH,
  isDisabled,
  accessibilityLabel,
  testID,
  control,
  ...contentProps
}: RowLayoutProps): ReactElement {
  const themedStyles = useStyles();
  const fontScale = useFontScale();
  const flexBasis =
    minTitleWidth * fontScale + (contentProps.icon ? ICON_COLUMN_WIDTH : 0) + SPACING.lg;
  const mainStyle = [styles.main, { flexBasis }, Boolean(trailing) && styles.mainBesideTrailing];
  const isTall = useIsLargeText() || contentProps.explanation !== undefined;
  const content = <RowContent {...contentProps} />;
  return (
    <View style={styles.row}>
      {control ? (
        <PressableBase
          {...control}
          accessibilityLabel={accessibilityLabel ?? contentProps.title}
          disabled={isDisabled}
          testID={testID}
          style={mainStyle}
          pressedStyle={trailing ? undefined : themedStyles.pressed}
        >
          {content}
        </PressableBase>
      ) : (
        <View accessible aria-label={accessibilityLabel} testID={testID} style={mainStyle}>
          {content}
        </View>
      )}
      {trailing ? (
        <View style={[styles.trailing, isTall && styles.tallTrailing]}>{trailing}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.lg, paddingRight: SPACING.lg },
  mainBesideTrailing: { paddingRight: SPACING.sm },
  tallTrailing: { paddingVertical: 10 },
  trailing: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});

const useStyles = createThemedStyles((colors) => ({
  pressed: { backgroundColor: colors.surfaceVariant },
}));
