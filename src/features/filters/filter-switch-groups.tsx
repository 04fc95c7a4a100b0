import { useSelector } from '@tanstack/react-form';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Headphones from 'lucide-react-native/icons/headphones';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import Moon from 'lucide-react-native/icons/moon';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NIGHT_END_MINUTE, NIGHT_START_MINUTE } from '../../domain/alarms/get-filter-reason';
import { useFormatters } from '../../i18n/i18n-provider';
import { Group } from '../../ui/group';
import { SettingSwitchRow } from '../settings/setting-switch-row';
import type { SettingsFormProps } from '../settings/use-settings-form';

const SECTIONS = [
  {
    titleKey: 'filters.invitations',
    rows: [
      { name: 'ringTentative', icon: CircleQuestionMark },
      { name: 'ringUnanswered', icon: Inbox },
      { name: 'ringUnansweredAtNight', icon: Moon },
      { name: 'ringDeclined', icon: CalendarX },
    ],
  },
  {
    titleKey: 'filters.events',
    rows: [
      { name: 'ringFocusTime', icon: Headphones },
      { name: 'ringFromGmail', icon: Mail },
    ],
  },
  { titleKey: 'filters.limit', rows: [{ name: 'requireJoinUrl', icon: Video }] },
] as const;

export function FilterSwitchGroups({ form }: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();
  const ringUnanswered = useSelector(form.store, (state) => state.values.ringUnanswered);
  const nightHours = {
    from: formatMinuteOfDay(NIGHT_START_MINUTE),
    until: formatMinuteOfDay(NIGHT_END_MINUTE),
  };
  return (
    <>
      {SECTIONS.map(({ titleKey, rows }) => (
        <Group key={titleKey} title={t(titleKey)}>
          {rows.map(({ name, icon }) => (
            <SettingSwitchRow
              key={name}
              form={form}
              name={name}
              icon={icon}
              title={t(`filters.${name}.label`)}
              explanation={t(`filters.${name}.explanation`, nightHours)}
              isDisabled={name === 'ringUnansweredAtNight' && !ringUnanswered}
            />
          ))}
        </Group>
      ))}
    </>
  );
}
