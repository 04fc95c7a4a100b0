import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme/create-themed-styles';
import { RADII, SPACING } from './theme/metrics';

interface GroupProps {
  title?: string;
  footer?: string;
  role?: 'radiogroup';
}

/** Puts a divider between its direct children, so a Fragment counts as one row. */
export function Group({
  title,
  footer,
  role,
  children,
}: PropsWithChildren<GroupProps>): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <View role={role} aria-label={role && title} style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" tone="textMuted" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

/** Gives content other than a row, such as chips, the padding of a row. */
export function GroupItem({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().item}>{children}</View>;
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text role="heading" variant="label" weight="semibold" tone="textMuted" style={styles.title}>
      {title}
    </Text>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  rows: { borderRadius: RADII.group, overflow: 'hidden', backgroundColor: colors.surface },
  item: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: 6 },
  footer: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.divider },
}));
