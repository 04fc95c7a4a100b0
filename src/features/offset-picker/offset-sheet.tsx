import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  parseOffsetInput,
  toOffsetInput,
  type OffsetInput,
} from '../../domain/editor/offset-input';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { OffsetField, type OffsetFieldProps } from './offset-field';

interface OffsetSheetProps
  extends PropsWithChildren, Pick<OffsetFieldProps, 'defaultOffsetMin' | 'defaultLabel'> {
  isVisible: boolean;
  title: string;
  value: number | null;
  /** Called once, before `onClose`, for a pressed preset or a saved custom offset. */
  onChange: (offsetMin: number | null) => void;
  onClose: () => void;
}

/**
 * A custom offset is reported only on Save, because a prefix of the typed number could make a
 * meeting too soon and ring it. The children appear below the chips.
 */
export function OffsetSheet({
  isVisible,
  title,
  value,
  onChange,
  onClose,
  children,
  ...fieldProps
}: OffsetSheetProps): ReactElement {
  const { t } = useTranslation();
  const [customText, setCustomText] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const input = customText ?? toOffsetInput(value);

  function closeSheet(): void {
    setCustomText(null);
    setIsSubmitted(false);
    onClose();
  }

  function submitInput(submittedInput: OffsetInput): void {
    const result = parseOffsetInput(submittedInput);
    if ('errorKey' in result) {
      setIsSubmitted(true);
      return;
    }
    onChange(result.offsetMin);
    closeSheet();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      closeLabel={t('shared.close')}
      onClose={closeSheet}
      footer={
        typeof input === 'string' && (
          <Button label={t('shared.save')} onPress={() => submitInput(input)} />
        )
      }
    >
      <OffsetField
        {...fieldProps}
        input={input}
        isSubmitted={isSubmitted}
        onChange={(next) => (typeof next === 'string' ? setCustomText(next) : submitInput(next))}
        onSubmit={() => submitInput(input)}
      />
      {children}
    </Sheet>
  );
}
