import type { Section } from '../../section';

export const settings: Section<'de', 'settings'> = {
  title: 'Einstellungen',
  account: {
    title: 'Konto',
    syncNow: 'Aktualisieren',
    reconnect: 'Neu verbinden',
    service: 'Google Kalender',
    notConnected: 'Nicht verbunden',
    connect: 'Verbinden',
  },
  sync: {
    syncing: 'Wird synchronisiert …',
    synced: 'Stand: {{when}}',
    never: 'Noch nicht synchronisiert',
    offline:
      'Du bist offline. Alarme klingeln weiter, und die Synchronisierung folgt, sobald du wieder online bist.',
    skipped_one:
      '{{count}} Termin war nicht lesbar und klingelt eventuell nicht. Prüfe ihn in Google Kalender.',
    skipped_other:
      '{{count}} Termine waren nicht lesbar und klingeln eventuell nicht. Prüfe sie in Google Kalender.',
  },
  disconnect: {
    label: 'Verbindung trennen',
    title: 'Google Kalender trennen?',
    message:
      'Die Termine daraus und ihre Alarme werden von diesem Handy entfernt. Selbst angelegte Termine bleiben.',
    confirm: 'Trennen',
    done: 'Kalender getrennt',
  },
  calendars: {
    title: 'Kalender',
    enabledCount: '{{enabledCount}} von {{totalCount}}',
    intro:
      'Es klingeln die Termine der eingeschalteten Kalender. Steht ein Termin in mehreren, klingelt er nur einmal.',
    owned: 'Meine Kalender',
    shared: 'Weitere Kalender',
    loading: 'Suche nach weiteren Kalendern …',
    loadFailed: 'Die Liste wurde nicht aktualisiert.',
    noneEnabled: 'Kein Kalender ist eingeschaltet. Es klingeln nur selbst angelegte Termine.',
    signedOutTitle: 'Kein Kalender verbunden',
    signedOutMessage: 'Verbinde Google Kalender und wähle, welche deiner Kalender klingeln.',
    connect: 'Kalender verbinden',
  },
  sound: {
    title: 'Klang',
  },
  offset: {
    label: 'Klingeln',
    title: 'Wann es klingelt',
    explanation: 'Gilt für alle Termine ohne eigene Klingelzeit.',
  },
  tone: {
    label: 'Ton',
    preview: 'Anhören',
    previewTone: '{{tone}} anhören',
    stop: 'Stopp',
    stopTone: '{{tone}} stoppen',
    previewFailed: 'Die Hörprobe ließ sich nicht abspielen. Versuche es erneut.',
    volumeNote:
      'Hörproben nutzen die Medienlautstärke. Die echte Lautstärke hörst du beim Testalarm.',
    t1: {
      name: 'Marimba',
      description: 'Warm und lebhaft',
    },
    t2: {
      name: 'Glockenspiel',
      description: 'Ruhig und hell',
    },
    t3: {
      name: 'Puls',
      description: 'Kurz und dringlich',
    },
    t4: {
      name: 'Morgenrot',
      description: 'Aufsteigende Harfe',
    },
    t5: {
      name: 'Leuchtfeuer',
      description: 'Ruf mit Echo',
    },
  },
  vibration: {
    label: 'Vibration',
    off: 'Aus',
    low: 'Schwach',
    med: 'Mittel',
    high: 'Stark',
  },
  repeat: {
    label: 'Bis zum Beenden wiederholen',
    explanation: 'Sonst ist nach einer Minute Ruhe',
  },
  ringAgain: {
    label: 'Zu Beginn erneut klingeln',
    explanation: 'Außer du nimmst schon teil',
  },
  dismiss: {
    title: 'Schlummern und Beenden',
    label: 'So beendest du einen Alarm',
    tap: 'Tippen',
    slide: 'Schieben',
    sum: 'Rechnen',
    systemStopNote:
      'Auf dem iPhone funktioniert die Stopptaste des Systems immer. Bei „Rechnen“ klingelt der Alarm eine Minute später erneut.',
  },
  snooze: {
    length: 'Schlummern für',
    shorter: 'Kürzer schlummern',
    longer: 'Länger schlummern',
    count: 'Schlummern pro Termin',
    fewer: 'Seltener schlummern',
    more: 'Öfter schlummern',
    note: 'Das Schlummern endet spätestens zu Terminbeginn.',
  },
  alarms: {
    title: 'Alarme',
    history: 'Verlauf',
  },
  appearance: {
    title: 'Darstellung',
  },
  theme: {
    label: 'Design',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: {
    label: 'Sprache',
    system: 'System',
  },
  permissions: 'Berechtigungen',
  data: {
    title: 'Deine Daten',
    privacy:
      'Deine Termine bleiben auf diesem Handy. Die App liest deinen Kalender nur, sammelt nichts und gibt nichts weiter.',
    removalFailed: 'Die Daten wurden nicht vollständig entfernt. Versuche es erneut.',
  },
  deleteAll: {
    label: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    message:
      'Alle Termine, Alarme und Einstellungen der App werden endgültig gelöscht, und du wirst abgemeldet. Dein Google Kalender bleibt unverändert.',
    confirm: 'Löschen',
  },
};
