import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ConfirmationRequest } from '../../../src/ports/native-controls';
import { DIALOG_COLORS } from './dialog-colors';
import { SystemDialog } from './system-dialog';

interface ConfirmationDialogProps {
  request: ConfirmationRequest;
  colorScheme: 'light' | 'dark';
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog(props: ConfirmationDialogProps): ReactNode {
  const { request, onAnswer } = props;
  const colors = DIALOG_COLORS[props.colorScheme];
  return (
    <SystemDialog
      colors={colors}
      confirmLabel={request.confirmLabel}
      cancelLabel={request.cancelLabel}
      isDestructive={request.isDestructive}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    >
      <Text role="heading" style={[styles.title, { color: colors.text }]}>
        {request.title}
      </Text>
      <Text style={[styles.message, { color: colors.textMuted }]}>{request.message}</Text>
    </SystemDialog>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 21, lineHeight: 28, fontWeight: '500' },
  message: { marginTop: 12, fontSize: 15, lineHeight: 21 },
});
