import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SNOOZE_COUNT_RANGE } from '../../domain/limits';
import { ChipGroup } from '../../ui/chip-group';
import { Sheet } from '../../ui/sheet';

const SNOOZE_COUNTS = Array.from({ length: SNOOZE_COUNT_RANGE.max + 1 }, (_, count) => count);

interface SnoozeCountSheetProps extends PropsWithChildren {
  isVisible: boolean;
  value: number | null;
  /** The label of the chip for the value null. */
  defaultLabel: string;
  formatCount: (count: number) => string;
  onChange: (count: number | null) => void;
  onClose: () => void;
}

export function SnoozeCountSheet({
  isVisible,
  value,
  defaultLabel,
  formatCount,
  onChange,
  onClose,
  children,
}: SnoozeCountSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('meeting.settings.snoozes');
  return (
    <Sheet isVisible={isVisible} title={title} closeLabel={t('shared.close')} onClose={onClose}>
      <ChipGroup
        accessibilityLabel={title}
        options={[
          { value: null, label: defaultLabel },
          ...SNOOZE_COUNTS.map((count) => ({ value: count, label: formatCount(count) })),
        ]}
        value={value}
        onChange={(count) => {
          onChange(count);
          onClose();
        }}
      />
      {children}
    </Sheet>
  );
}
