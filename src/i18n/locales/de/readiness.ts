import type { Section } from '../../section';

export const readiness: Section<'de', 'readiness'> = {
  title: 'Klingelbereit',
  summary: {
    allGranted: 'Alles ist erlaubt',
    ready: 'Alles bereit',
    readyExplanation: 'Nichts davon hält deine Alarme auf.',
    warning: 'Fast bereit',
    danger: 'Alarme klingeln eventuell nicht',
    problemCount_one: '{{count}} Punkt zu prüfen',
    problemCount_other: '{{count}} Punkte zu prüfen',
  },
  groups: {
    permissions: 'Berechtigungen',
    phone: 'Handy',
    schedule: 'Alarme und Kalender',
  },
  permissionStates: {
    granted: 'Erlaubt',
    denied: 'Verweigert',
    notAsked: 'Noch offen',
  },
  permissions: {
    notifications: {
      title: 'Benachrichtigungen',
      explanation: 'Zeigt Alarme und meldet verpasste.',
    },
    alarmKit: {
      title: 'Alarme',
      explanation: 'Klingelt auch bei Stummmodus und Fokus.',
    },
    exactAlarms: {
      title: 'Exakte Alarme',
      explanation: 'Klingelt auf die Minute genau.',
    },
    fullScreen: {
      title: 'Vollbild-Alarme',
      explanation: 'Erscheint auch auf dem Sperrbildschirm.',
    },
    doNotDisturb: {
      title: 'Nicht stören',
      explanation: 'Ohne Zugriff bleibt ein Alarm eventuell stumm.',
    },
  },
  conditions: {
    alarmVolume: {
      title: 'Alarmlautstärke',
      ok: 'Hörbar',
      blocking: 'Zu leise',
    },
    doNotDisturbMode: {
      title: 'Aktueller Modus',
      ok: 'Erlaubt Alarme',
      blocking: 'Blockiert Alarme',
    },
    battery: {
      title: 'Akkunutzung',
      ok: 'Erlaubt',
      blocking: 'Eingeschränkt',
    },
  },
  schedule: {
    allAlarms: 'Alle Alarme',
    paused: 'Pausiert',
    plan: 'Auf dem Handy gestellt',
    alarmCount_one: '{{count}} Alarm',
    alarmCount_other: '{{count}} Alarme',
    noAlarms: 'Keine',
    lastAlarm: 'Der letzte klingelt {{when}}.',
    footer:
      'Alarme werden bis zu {{days}} Tage im Voraus gestellt und klingeln auch offline. Spätere folgen, wenn sie näher rücken.',
    lastSync: 'Synchronisiert',
    neverSynced: 'Noch nie',
  },
  problems: {
    notifications: {
      title: 'Benachrichtigungen sind blockiert',
      explanation: 'Erlaube sie, sonst bleibt ein Alarm eventuell unbemerkt.',
    },
    notices: {
      title: 'Benachrichtigungen sind aus',
      explanation:
        'Alarme klingeln, aber du erfährst nichts von verpassten Alarmen oder Kalenderproblemen.',
    },
    alarmKit: {
      title: 'Im Stummmodus können Alarme stumm bleiben',
      explanation: 'Bis du Alarme erlaubst, kommen sie als gewöhnliche Benachrichtigungen.',
    },
    exactAlarms: {
      title: 'Alarme können sich verspäten',
      explanation: 'Erlaube „Wecker und Erinnerungen“, damit sie pünktlich klingeln.',
    },
    fullScreen: {
      title: 'Alarme erscheinen nicht im Vollbild',
      explanation: 'Du bekommst nur eine Benachrichtigung, die leicht zu übersehen ist.',
    },
    doNotDisturb: {
      title: 'Kein Zugriff auf „Nicht stören“',
      explanation: 'Bei „Nicht stören“ bleibt ein Alarm eventuell stumm.',
    },
    alarmVolume: {
      title: 'Alarmlautstärke ist ganz unten',
      explanation: 'Stell sie lauter. Sie ist von Klingelton und Medien unabhängig.',
    },
    doNotDisturbMode: {
      title: '„Nicht stören“ blockiert Alarme',
      explanation: 'Erlaube Alarme im aktuellen Modus oder schalte ihn aus.',
    },
    battery: {
      title: 'Akkubeschränkung kann Alarme verhindern',
      explanation: 'Erlaube der App unter „Akku“ die Nutzung im Hintergrund.',
    },
    scheduling: {
      title: 'Einige Alarme sind nicht gestellt',
      explanation: 'Dein Handy hat sie abgelehnt. Starte es neu, falls das so bleibt.',
    },
    notificationFallback: {
      title: 'Im Stummmodus bleiben Alarme stumm',
      explanation:
        'Vor iOS 26.1 kommen Alarme als Benachrichtigungen. Aktualisiere iOS oder lass den Stummmodus aus und erlaube „Dringliche Mitteilungen“.',
    },
    reconnect: {
      title: 'Kalender neu verbinden',
      explanation:
        'Google hat dich abgemeldet. Deine Alarme klingeln weiter, aber neue und verschobene Termine kommen nicht an.',
    },
    staleSync: {
      title: 'Kalender ist eventuell veraltet',
      explanation:
        'Neue und verschobene Termine klingeln bis zur nächsten Synchronisierung eventuell nicht.',
    },
    shortHorizon: {
      title: 'Zu viele Alarme auf einmal',
      explanation:
        'Sie sind für weniger als einen Tag gestellt. Öffne die App öfter oder lass weniger Termine klingeln.',
    },
    allAlarmsOff: {
      title: 'Alle Alarme sind aus',
      explanation: 'Kein Termin klingelt, bis du sie wieder einschaltest.',
    },
    paused: {
      title: 'Alarme sind pausiert',
    },
  },
  actions: {
    fix: 'Beheben',
    details: 'Details',
    allow: 'Erlauben',
    signIn: 'Anmelden',
    syncNow: 'Synchronisieren',
    chooseMeetings: 'Termine auswählen',
    turnOn: 'Einschalten',
    resume: 'Jetzt fortsetzen',
  },
  actionLabel: '{{action}}: {{subject}}',
  accessFailed: 'Das ließ sich nicht öffnen. Ändere es in den Einstellungen deines Handys.',
  retrySucceeded: 'Alle Alarme sind gestellt',
  retryFailed: 'Noch nicht gestellt. Starte dein Handy neu und versuche es erneut.',
  test: {
    start: 'Testalarm',
    countdown_one: 'Klingelt in {{count}} Sekunde',
    countdown_other: 'Klingelt in {{count}} Sekunden',
    waiting: 'Warten auf den Alarm …',
    lockHint: 'Sperre jetzt dein Handy für einen echten Test.',
    cancel: 'Testalarm abbrechen',
    failed: 'Dein Handy hat den Testalarm abgelehnt.',
  },
};
