import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { RowLayout, type RowProps } from './row-layout';
import { SPACING } from './theme/metrics';

interface ListRowProps extends RowProps {
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
}

export function ListRow({ onPress, hasChevron, ...rowProps }: ListRowProps): ReactElement {
  const { title, value, explanation, trailing } = rowProps;
  const isChevronShown = hasChevron ?? (onPress !== undefined && !trailing);
  const visibleText = [title, value, explanation].filter(Boolean).join(', ');
  return (
    <RowLayout
      {...rowProps}
      accessibilityLabel={rowProps.accessibilityLabel ?? (onPress && visibleText)}
      control={onPress && { onPress }}
      accessory={
        isChevronShown && (
          <View style={styles.chevron}>
            <Icon icon={ChevronRight} size={18} tone="textMuted" />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ chevron: { marginLeft: -SPACING.sm } });
