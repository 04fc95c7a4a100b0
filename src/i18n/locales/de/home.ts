import type { Section } from '../../section';

export const home: Section<'de', 'home'> = {
  title: 'Termine',
  settings: 'Einstellungen',
  addMeeting: 'Termin hinzufügen',
  connectCalendar: 'Kalender verbinden',
  allAlarms: 'Alle Alarme',
  sync: {
    notConnected: 'Kein Kalender verbunden',
    syncing: 'Wird synchronisiert …',
    never: 'Noch nicht synchronisiert',
    synced: 'Synchronisiert: {{ago}}',
    failed: 'Sync-Fehler · Stand: {{ago}}',
    offline: 'Offline, zuletzt synchronisiert {{when}}',
    offlineNeverSynced: 'Offline. Dein Kalender wird synchronisiert, sobald du wieder online bist.',
  },
  card: {
    nextAlarmIn: 'Nächster Alarm in',
    snoozedFor: 'Schlummert, klingelt wieder in',
    rings: 'Klingelt {{when}}',
    starts: 'Beginnt {{when}}',
    units: {
      days: 'T',
      hours: 'h',
      minutes: 'min',
      seconds: 's',
    },
    noAlarm: 'Kein Alarm geplant',
    noAlarmMessage: 'Für keinen der Termine unten steht ein Alarm an.',
    allOff: 'Alle Alarme sind aus',
    allOffMessage: 'Nichts klingelt, bis du sie wieder einschaltest.',
    turnOn: 'Alarme einschalten',
  },
  search: {
    label: 'Termine suchen',
    clear: 'Suche löschen',
  },
  filter: {
    label: 'Nach Alarm filtern',
    all: 'Alle',
    alarmOn: 'Alarm an',
    alarmOff: 'Alarm aus',
  },
  row: {
    allDay: 'Ganzer Tag',
    tooSoon: 'Zu knapp',
    now: 'Jetzt',
    alarmSwitch: 'Alarm für {{title}}',
    source: {
      google: 'Aus Google Kalender',
      manual: 'Von dir hinzugefügt',
    },
  },
  empty: {
    loading: 'Deine Termine werden geladen',
    title: 'Keine anstehenden Termine',
    signedOutMessage:
      'Verbinde deinen Kalender, und deine Termine klingeln wie ein Wecker. Oder trag selbst einen ein.',
    connectedMessage:
      'Genieß die Ruhe. Neue Termine in deinem Kalender bekommen automatisch ihren Alarm.',
    syncNow: 'Jetzt synchronisieren',
    syncFailed: 'Termine konnten nicht geladen werden',
    offline: 'Warten auf Verbindung',
    offlineMessage:
      'Dein Kalender lädt, sobald du online bist. Eigene Termine klingeln auch offline.',
  },
  noResult: {
    title: 'Keine Termine gefunden',
    query: 'Hier passt nichts zu „{{query}}“.',
    alarmOn: 'Bei keinem Termin ist der Alarm an.',
    alarmOff: 'Bei allen Terminen ist der Alarm an.',
    showAll: 'Alle Termine anzeigen',
  },
};
