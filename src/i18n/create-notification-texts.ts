import { getLocalDay, toWallClockMs } from '../domain/local-time';
import type { AlarmSubject, NotificationTextsFactory } from '../ports/notification-texts';
import { createLocalization } from './create-localization';

interface AlarmBodies {
  body: string;
  missedBody: string;
}

export const createNotificationTexts: NotificationTextsFactory = (options) => {
  const { timeZone } = options;
  const { i18n, formatters } = createLocalization(options);
  const { t } = i18n;
  const untitledMeeting = t('shared.untitledMeeting');
  const labels = {
    dismissLabel: t('notifications.dismiss'),
    openLabel: t('notifications.open'),
    alarmChannelName: t('notifications.channels.alarms'),
    missedChannelName: t('notifications.channels.missed'),
  };
  // Every reconcile asks for the same start times again.
  const bodiesByStart = new Map<string, AlarmBodies>();

  function getBodies({ startMs, fireAtMs }: AlarmSubject): AlarmBodies {
    const isSameDay = getLocalDay(startMs, timeZone) === getLocalDay(fireAtMs, timeZone);
    const cacheKey = `${toWallClockMs(startMs, timeZone)}:${isSameDay}`;
    let bodies = bodiesByStart.get(cacheKey);
    if (bodies === undefined) {
      const when = isSameDay
        ? formatters.formatAtTime(startMs)
        : formatters.formatDateAndTime(startMs);
      bodies = {
        body: t('notifications.alarmBody', { when }),
        missedBody: t('notifications.missedBody', { when }),
      };
      bodiesByStart.set(cacheKey, bodies);
    }
    return bodies;
  }

  return {
    getAlarmTexts(subject) {
      if (!subject.isTest) {
        return { title: subject.title || untitledMeeting, ...getBodies(subject), ...labels };
      }
      return {
        title: t('notifications.test.title'),
        body: t('notifications.test.body'),
        missedBody: t('notifications.test.missedBody'),
        ...labels,
      };
    },
    getNotice: (kind) => ({
      title: t(`notifications.${kind}.title`),
      body: t(`notifications.${kind}.body`),
      channelName: t('notifications.channels.notices'),
    }),
  };
};
