import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './icon-tile';
import type { StatusTone } from './status-tone';
import { Text } from './text';
import type { ColorName } from './theme/colors';
import { useFontScale, useIsLargeText } from './theme/font-scale';
import { SPACING } from './theme/metrics';
import type { FontWeight } from './theme/typography';

/** At 100% text, a value or control moves below the title rather than leave it less than this. */
export const MIN_TITLE_WIDTH = 120;

export interface RowContentProps {
  title: string;
  titleTone?: ColorName;
  titleWeight?: FontWeight;
  /** Shortens the title in its middle, for text that cannot wrap, such as an address. */
  isTitleSingleLine?: boolean;
  explanation?: string;
  explanationTone?: ColorName;
  value?: string;
  /** Drawn in a tile. Large text drops the tile to make room. */
  icon?: LucideIcon;
  iconTone?: StatusTone;
  /** Drawn in place of the icon tile, such as a calendar's color. */
  leading?: ReactNode;
}

export function RowContent({
  title,
  titleTone,
  titleWeight,
  isTitleSingleLine = false,
  explanation,
  explanationTone = 'textMuted',
  value,
  icon,
  iconTone,
  leading,
  accessory,
}: RowContentProps & { accessory?: ReactNode }): ReactElement {
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const flexBasis = explanation === undefined ? 'auto' : MIN_TITLE_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {leading}
      {icon && !isLargeText && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <View style={[styles.titles, { flexBasis }]}>
          <Text
            tone={titleTone}
            weight={titleWeight}
            numberOfLines={isTitleSingleLine ? 1 : undefined}
            ellipsizeMode="middle"
          >
            {title}
          </Text>
          {explanation !== undefined && (
            <Text variant="caption" tone={explanationTone}>
              {explanation}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text tone="textMuted" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
