import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconHalo } from './icon-halo';
import type { StatusTone } from './status-tone';
import { Text } from './text';
import { SPACING } from './theme/metrics';

/** The children are the buttons that say what to do next. */
interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: StatusTone;
  title: string;
  message?: string;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconHalo icon={icon} tone={tone} size={128} />
      <View style={styles.stack}>
        <Text role="heading" variant="figure" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={styles.stack}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  stack: { gap: SPACING.sm },
});
