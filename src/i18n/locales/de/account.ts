import type { Section } from '../../section';

export const account: Section<'de', 'account'> = {
  synced: 'Synchronisiert',
  offline: 'Du bist offline. Deine Alarme klingeln trotzdem.',
  replace: {
    title: 'Zu {{nextEmail}} wechseln?',
    message:
      'Die Termine von {{currentEmail}} und ihre Alarmeinstellungen werden von diesem Handy entfernt.',
    confirm: 'Wechseln',
  },
  errors: {
    reconnect: 'Kalender neu verbinden',
    network: 'Google ist nicht erreichbar. Prüfe deine Verbindung.',
    timeout: 'Google hat zu lange gebraucht. Versuche es erneut.',
    rateLimited: 'Google ist ausgelastet. Versuche es in ein paar Minuten erneut.',
    server: 'Google Kalender hat eine Störung. Versuche es später erneut.',
    notFound: 'Ein Kalender wurde entfernt oder ist nicht mehr für dich freigegeben.',
    invalidResponse:
      'Die Antwort von Google war unlesbar. Vielleicht verlangt dein WLAN eine Anmeldung.',
    tooManyEvents: 'Ein Kalender hat über 10.000 anstehende Termine, zu viele zum Synchronisieren.',
    apiDisabled: 'Google Kalender ist für diese Version der App nicht freigeschaltet.',
    noCalendarService: 'Dieses Konto hat keinen Google Kalender. Versuche ein anderes.',
    tokenStorage: 'Der sichere Speicher des Handys ist nicht verfügbar. Versuche es erneut.',
    unknown: 'Etwas ist schiefgelaufen. Versuche es erneut.',
    accessDenied: 'Der Kalenderzugriff wurde nicht erlaubt. Melde dich erneut an und erlaube ihn.',
    noBrowser: 'Zum Anmelden brauchst du einen Browser. Installiere einen und versuche es erneut.',
    misconfigured: 'Google akzeptiert keine Anmeldung aus dieser Version der App.',
    notConfigured:
      'Die Anmeldung ist in dieser Version der App nicht eingerichtet. Du kannst Termine selbst eintragen.',
  },
};
