import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePause } from '../pause/use-pause';
import { useAgenda } from './agenda-context';
import { CountdownCard } from './countdown-card';
import { SilenceCard } from './silence-card';
import { useAllAlarms } from './use-all-alarms';

/** Counts down to the next alarm, or says why there is none. */
export function NextAlarmCard(): ReactElement | null {
  const { t } = useTranslation();
  const [areAlarmsEnabled, setAlarmsEnabled] = useAllAlarms();
  const { resumeText, endPause } = usePause();
  const nextAlarm = useAgenda((agenda) => agenda.nextAlarm);
  const hasMeetings = useAgenda((agenda) => agenda.entries.length > 0);

  if (!areAlarmsEnabled) {
    return (
      <SilenceCard
        icon={BellOff}
        title={t('home.card.allOff')}
        message={t('home.card.allOffMessage')}
        action={{ label: t('home.card.turnOn'), onPress: () => setAlarmsEnabled(true) }}
      />
    );
  }
  if (resumeText !== null) {
    return (
      <SilenceCard
        icon={CirclePause}
        title={t('pause.paused')}
        message={resumeText}
        action={{ label: t('pause.resume'), onPress: endPause }}
      />
    );
  }
  if (nextAlarm !== null) return <CountdownCard alarm={nextAlarm} />;
  if (!hasMeetings) return null;
  return (
    <SilenceCard
      icon={AlarmClockOff}
      title={t('home.card.noAlarm')}
      message={t('home.card.noAlarmMessage')}
    />
  );
}
