import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '../../ui/group';
import { createThemedStyles } from '../../ui/theme/create-themed-styles';
import { RADII } from '../../ui/theme/metrics';

interface GroupCellProps extends PropsWithChildren {
  /** The first and last cells round the corners of their group. */
  isFirst: boolean;
  isLast: boolean;
  testID?: string;
}

/** Draws one row of a virtualized list as part of a Group. */
export function GroupCell({ isFirst, isLast, testID, children }: GroupCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  last: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
  // It adds no height: FlashList ignores a one-pixel difference, and cells would then overlap.
  divider: { position: 'absolute', top: 0, right: 0, left: 0 },
}));
