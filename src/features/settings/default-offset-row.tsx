import { useField } from '@tanstack/react-form';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/i18n-provider';
import { ListRow } from '../../ui/list-row';
import { Note } from '../../ui/note';
import { OffsetSheet } from '../offset-picker/offset-sheet';
import type { SettingsFormProps } from './use-settings-form';

export function DefaultOffsetRow({ form }: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatOffset } = useFormatters();
  const field = useField({ form, name: 'defaultOffsetMin' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Clock}
        title={t('settings.offset.label')}
        value={formatOffset(field.state.value)}
        onPress={() => setIsOpen(true)}
      />
      <OffsetSheet
        isVisible={isOpen}
        title={t('settings.offset.title')}
        value={field.state.value}
        onChange={(offsetMin) => offsetMin !== null && field.handleChange(offsetMin)}
        onClose={() => setIsOpen(false)}
      >
        <Note text={t('settings.offset.explanation')} />
      </OffsetSheet>
    </>
  );
}
