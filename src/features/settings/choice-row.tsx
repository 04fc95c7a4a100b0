import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { RadioRow } from '../../ui/radio-row';
import { Sheet } from '../../ui/sheet';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: readonly { value: Value; label: string; explanation?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet of all options. A choice closes it. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={title}
        closeLabel={t('shared.close')}
        onClose={() => setIsOpen(false)}
      >
        <Group role="radiogroup">
          {options.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              explanation={option.explanation}
              isSelected={option.value === value}
              onSelect={() => selectValue(option.value)}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
