import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_HOUR } from '../../domain/duration';
import { parseOffsetInput, type OffsetInput } from '../../domain/editor/offset-input';
import { OFFSET_PRESETS_MIN } from '../../domain/limits';
import { useFormatters } from '../../i18n/i18n-provider';
import { ChipGroup } from '../../ui/chip-group';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme/metrics';

export interface OffsetFieldProps {
  input: OffsetInput;
  onChange: (input: OffsetInput) => void;
  /** Adds a chip for the value null, which stands for this offset. */
  defaultOffsetMin?: number;
  /** The label of that chip. Defaults to "Default". */
  defaultLabel?: string;
  /** Set it inside a Group or Card, where the default fill would be invisible. */
  isOnSurface?: boolean;
  /** Makes an empty custom field an error. Other invalid text is an error at once. */
  isSubmitted?: boolean;
  onSubmit?: () => void;
  onFocus?: () => void;
  onBlur?: () => void;
}

/** The offset chips and the custom field, for an owner that holds the unparsed input. */
export function OffsetField({
  input,
  onChange,
  defaultOffsetMin,
  defaultLabel,
  isOnSurface,
  isSubmitted = false,
  onSubmit,
  onFocus,
  onBlur,
}: OffsetFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatOffset } = useFormatters();
  // A stored custom offset must not open the keyboard when the screen appears.
  const [isCustomChipPressed, setIsCustomChipPressed] = useState(false);
  const isCustom = typeof input === 'string';
  const result = parseOffsetInput(input);
  const offsetMin = 'offsetMin' in result ? (result.offsetMin ?? 0) : 0;
  const hasError = 'errorKey' in result && (isSubmitted || input !== '');

  const options: { value: number | null | 'custom'; label: string; accessibilityLabel?: string }[] =
    OFFSET_PRESETS_MIN.map((presetMin) => ({
      value: presetMin,
      label: presetMin === 0 ? t('editor.offset.atStart') : formatDuration(presetMin),
      accessibilityLabel: formatOffset(presetMin, 'long'),
    }));
  options.push({ value: 'custom', label: t('editor.offset.custom') });
  if (defaultOffsetMin !== undefined) {
    const label = defaultLabel ?? t('editor.offset.default');
    const value = formatOffset(defaultOffsetMin, 'long');
    const accessibilityLabel = defaultLabel ?? t('editor.offset.defaultWithValue', { value });
    options.unshift({ value: null, label, accessibilityLabel });
  }

  function selectChip(value: number | null | 'custom'): void {
    if (value !== 'custom') {
      onChange(value);
    } else if (!isCustom) {
      setIsCustomChipPressed(true);
      onChange('');
    }
  }

  return (
    <View style={styles.field}>
      <ChipGroup
        accessibilityLabel={t('editor.offset.label')}
        options={options}
        value={isCustom ? 'custom' : input}
        onChange={selectChip}
        isOnSurface={isOnSurface}
      />
      {isCustom && (
        <TextField
          label={t('editor.offset.customField')}
          value={input}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          onFocus={onFocus}
          onBlur={onBlur}
          error={hasError ? t(result.errorKey) : undefined}
          autoFocus={isCustomChipPressed}
          inputMode="numeric"
          returnKeyType="done"
          isOnSurface={isOnSurface}
          trailing={
            offsetMin >= MINUTES_PER_HOUR && (
              <Text variant="label" tone="textMuted" align="right" style={styles.duration}>
                {formatDuration(offsetMin)}
              </Text>
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  duration: { maxWidth: '40%' },
});
