import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DialogColors } from './dialog-colors';

interface SystemDialogProps {
  colors: DialogColors;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

export function SystemDialog(props: SystemDialogProps): ReactNode {
  const { colors, onConfirm, onCancel } = props;
  const buttons = [
    { testID: 'dialog-cancel', label: props.cancelLabel, color: colors.accent, onPress: onCancel },
    {
      testID: 'dialog-confirm',
      label: props.confirmLabel,
      color: props.isDestructive ? colors.danger : colors.accent,
      onPress: onConfirm,
    },
  ];
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          {props.children}
          <View style={styles.buttonRow}>
            {buttons.map(({ testID, label, color, onPress }) => (
              <Pressable
                key={testID}
                testID={testID}
                role="button"
                onPress={onPress}
                style={({ pressed }) => [styles.button, pressed && styles.pressed]}
              >
                <Text style={[styles.buttonLabel, { color }]}>{label}</Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: { width: '100%', maxWidth: 328, padding: 24, paddingBottom: 12, borderRadius: 28 },
  buttonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: 16,
    marginRight: -12,
  },
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 22 },
  buttonLabel: { fontSize: 15, fontWeight: '600' },
  pressed: { opacity: 0.5 },
});
