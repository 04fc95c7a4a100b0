import { useField } from '@tanstack/react-form';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VIBRATION_LEVELS } from '../../domain/settings';
import { ChoiceRow } from './choice-row';
import type { SettingsFormProps } from './use-settings-form';

const CHOICES = ['off', ...VIBRATION_LEVELS] as const;

/** One list for the two settings `vibrate` and `vibration`. */
export function VibrationRow({ form }: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const vibrateField = useField({ form, name: 'vibrate' });
  const levelField = useField({ form, name: 'vibration' });

  function selectChoice(choice: (typeof CHOICES)[number]): void {
    const shouldVibrate = choice !== 'off';
    if (shouldVibrate) levelField.handleChange(choice);
    if (shouldVibrate !== vibrateField.state.value) vibrateField.handleChange(shouldVibrate);
  }

  return (
    <ChoiceRow
      icon={Vibrate}
      title={t('settings.vibration.label')}
      options={CHOICES.map((value) => ({ value, label: t(`settings.vibration.${value}`) }))}
      value={vibrateField.state.value ? levelField.state.value : 'off'}
      onChange={selectChoice}
    />
  );
}
