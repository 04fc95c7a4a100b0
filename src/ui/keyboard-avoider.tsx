import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the window and keeps its children above the keyboard. Edge-to-edge Android needs it too. */
export function KeyboardAvoider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  // The children pad for the bottom inset, which the keyboard covers.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
