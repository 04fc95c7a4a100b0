import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';
import { SPACING } from './theme/metrics';

interface NoteProps {
  text: string;
  variant?: 'caption' | 'label';
}

/** Explanatory text, indented like the title of a Group. */
export function Note({ text, variant = 'caption' }: NoteProps): ReactElement {
  return (
    <Text variant={variant} tone="textMuted" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
