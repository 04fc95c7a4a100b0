import type { Section } from '../../section';

export const app: Section<'de', 'app'> = {
  writeFailed: 'Speichern fehlgeschlagen. Es wurde nichts geändert.',
  stopAlarm: 'Alarm stoppen',
  database: {
    title: 'Deine Termine lassen sich nicht öffnen',
    message:
      'Es wurde nichts gelöscht, und bereits gestellte Alarme klingeln weiterhin. Gib Speicherplatz frei oder starte dein Handy neu und versuche es dann noch einmal.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Deine Termine sind sicher und deine Alarme klingeln weiterhin.',
  },
  notFound: {
    title: 'Hier ist nichts',
    message: 'Dieser Link führt in Meeting Alarm nirgendwohin.',
    action: 'Zu meinen Terminen',
  },
};
