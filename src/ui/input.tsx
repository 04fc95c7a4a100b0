import type { ComponentRef, ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from './theme/theme-provider';
import type { TextVariant } from './theme/typography';
import { useFont } from './theme/use-font';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<InputHandle>;
}

/** A themed TextInput without a frame. Its parent draws the focus indicator. */
export function Input({ variant = 'body', style, ...inputProps }: InputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { fontStyle, scalingProps } = useFont(variant);
  // iOS draws single-line input text off centre when lineHeight is set.
  const { lineHeight, ...singleLineStyle } = fontStyle;
  return (
    <TextInput
      {...scalingProps}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      {...inputProps}
      style={[styles.input, singleLineStyle, { minHeight: lineHeight, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
