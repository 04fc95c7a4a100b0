import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, View } from 'react-native';

import { FieldError } from './field-error';
import { Input, type InputHandle, type InputProps } from './input';
import { Text } from './text';
import { createThemedStyles } from './theme/create-themed-styles';
import { RADII, SPACING } from './theme/metrics';

const BORDER_WIDTH = 2;

export interface TextFieldHandle {
  focus(): void;
}

interface TextFieldProps extends Omit<InputProps, 'ref' | 'style'> {
  label: string;
  error?: string;
  /** Set it inside a Group or Card, where the default fill would be invisible. */
  isOnSurface?: boolean;
  /** A unit or a button at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({
  label,
  error,
  isOnSurface = false,
  trailing,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<InputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  function focusInput(): void {
    inputRef.current?.focus();
  }
  useImperativeHandle(ref, () => ({ focus: focusInput }));
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.frame,
          isOnSurface && styles.onSurface,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.content}>
          <Text aria-hidden variant="caption" tone="textMuted">
            {label}
          </Text>
          <Input
            aria-label={label}
            accessibilityHint={error}
            {...inputProps}
            ref={inputRef}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
        </Pressable>
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    borderRadius: RADII.group,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.background },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  content: { flex: 1, gap: 2, paddingVertical: 10 },
}));
