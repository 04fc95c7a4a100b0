import type { Section } from '../../section';

export const notifications: Section<'de', 'notifications'> = {
  alarmBody: 'Beginnt {{when}}',
  missedBody: 'Verpasster Alarm für den Termin {{when}}',
  dismiss: 'Beenden',
  open: 'Öffnen',
  test: {
    title: 'Testalarm',
    body: 'So klingeln deine Termine',
    missedBody: 'Der Testalarm blieb unbeantwortet',
  },
  channels: {
    alarms: 'Terminalarme',
    missed: 'Verpasste Alarme',
    notices: 'Kalender und Synchronisierung',
  },
  horizon: {
    title: 'Damit deine Alarme weiter klingeln',
    body: 'Öffne die App, um die Alarme für deine nächsten Termine zu stellen.',
  },
  reconnect: {
    title: 'Kalender neu verbinden',
    body: 'Deine Alarme klingeln weiter, aber Kalenderänderungen kommen erst nach erneuter Anmeldung an.',
  },
  syncFailing: {
    title: 'Kalender wird nicht synchronisiert',
    body: 'Die Synchronisierung schlägt seit einem Tag fehl. Neue oder verschobene Termine klingeln eventuell nicht. Öffne die App, um das zu prüfen.',
  },
};
