import type { Section } from '../../section';

export const readiness: Section<'it', 'readiness'> = {
  title: 'Pronto a suonare',
  summary: {
    allGranted: 'Tutto autorizzato',
    ready: 'È tutto pronto',
    readyExplanation: 'Niente qui blocca le tue sveglie.',
    warning: 'Quasi pronto',
    danger: 'Le sveglie potrebbero non suonare',
    problemCount_one: '{{count}} cosa da controllare',
    problemCount_other: '{{count}} cose da controllare',
  },
  groups: {
    permissions: 'Autorizzazioni',
    phone: 'Telefono',
    schedule: 'Sveglie e calendario',
  },
  permissionStates: {
    granted: 'Concessa',
    denied: 'Negata',
    notAsked: 'Da chiedere',
  },
  permissions: {
    notifications: {
      title: 'Notifiche',
      explanation: 'Mostra le sveglie e avvisa se ne perdi una.',
    },
    alarmKit: {
      title: 'Sveglie',
      explanation: 'Suona in modalità silenziosa e Full immersion.',
    },
    exactAlarms: {
      title: 'Sveglie esatte',
      explanation: 'Suona al minuto, senza ritardi.',
    },
    fullScreen: {
      title: 'Schermo intero',
      explanation: 'Accende lo schermo, anche se bloccato.',
    },
    doNotDisturb: {
      title: 'Non disturbare',
      explanation: 'Senza accesso, una sveglia può restare muta.',
    },
  },
  conditions: {
    alarmVolume: {
      title: 'Volume sveglia',
      ok: 'Udibile',
      blocking: 'Troppo basso',
    },
    doNotDisturbMode: {
      title: 'Modalità attuale',
      ok: 'Lascia suonare',
      blocking: 'Blocca le sveglie',
    },
    battery: {
      title: 'Uso della batteria',
      ok: 'Consentito',
      blocking: 'Limitato',
    },
  },
  schedule: {
    allAlarms: 'Tutte le sveglie',
    paused: 'In pausa',
    plan: 'Su questo telefono',
    alarmCount_one: '{{count}} sveglia',
    alarmCount_other: '{{count}} sveglie',
    noAlarms: 'Nessuna',
    lastAlarm: 'L’ultima suona {{when}}.',
    footer:
      'Le sveglie sono impostate con un anticipo massimo di {{days}} giorni e suonano anche offline. Le successive si aggiungono man mano.',
    lastSync: 'Ultima sincronizzazione',
    neverSynced: 'Non ancora',
  },
  problems: {
    notifications: {
      title: 'Le notifiche sono bloccate',
      explanation: 'Consenti le notifiche per non perdere una sveglia.',
    },
    notices: {
      title: 'Notifiche disattivate',
      explanation:
        'Le sveglie suonano, ma non saprai di quelle perse o dei problemi di sincronizzazione.',
    },
    alarmKit: {
      title: 'In modalità silenziosa le sveglie possono restare mute',
      explanation: 'Finché non consenti le sveglie, arrivano come normali notifiche.',
    },
    exactAlarms: {
      title: 'Le sveglie possono ritardare',
      explanation: 'Consenti “Sveglie e promemoria” per farle suonare puntuali.',
    },
    fullScreen: {
      title: 'Le sveglie non si aprono a schermo intero',
      explanation: 'Ricevi solo una notifica, che può sfuggirti.',
    },
    doNotDisturb: {
      title: 'Nessun accesso a Non disturbare',
      explanation: 'Una sveglia può restare muta con Non disturbare attivo.',
    },
    alarmVolume: {
      title: 'Il volume della sveglia è al minimo',
      explanation: 'Alzalo. È separato da quello di suoneria e contenuti multimediali.',
    },
    doNotDisturbMode: {
      title: 'Non disturbare blocca le sveglie',
      explanation: 'Consenti le sveglie nella modalità attuale o disattivala.',
    },
    battery: {
      title: 'I limiti della batteria possono fermare le sveglie',
      explanation: 'In Batteria, consenti all’app l’uso in background.',
    },
    scheduling: {
      title: 'Alcune sveglie non sono state impostate',
      explanation: 'Il telefono le ha rifiutate. Se succede ancora, riavvialo.',
    },
    notificationFallback: {
      title: 'In modalità silenziosa le sveglie restano mute',
      explanation:
        'Prima di iOS 26.1 le sveglie arrivano come notifiche. Aggiorna iOS, oppure disattiva la modalità silenziosa e consenti le notifiche urgenti.',
    },
    reconnect: {
      title: 'Ricollega il calendario',
      explanation:
        'Google ha chiuso la tua sessione. Le sveglie suonano ancora, ma le riunioni nuove o spostate non arrivano.',
    },
    staleSync: {
      title: 'Il calendario potrebbe non essere aggiornato',
      explanation:
        'Le riunioni nuove o spostate potrebbero non suonare fino alla prossima sincronizzazione.',
    },
    shortHorizon: {
      title: 'Troppe sveglie in una volta',
      explanation: 'Coprono meno di un giorno. Apri spesso l’app o fai suonare meno riunioni.',
    },
    allAlarmsOff: {
      title: 'Sveglie disattivate',
      explanation: 'Nessuna riunione suona finché non le riattivi.',
    },
    paused: {
      title: 'Sveglie in pausa',
    },
  },
  actions: {
    fix: 'Risolvi',
    details: 'Dettagli',
    allow: 'Consenti',
    signIn: 'Accedi',
    syncNow: 'Sincronizza',
    chooseMeetings: 'Scegli le riunioni',
    turnOn: 'Attiva',
    resume: 'Riattiva ora',
  },
  actionLabel: '{{action}}: {{subject}}',
  accessFailed: 'Impossibile aprire. Modificalo nelle impostazioni del telefono.',
  retrySucceeded: 'Tutte le sveglie sono impostate',
  retryFailed: 'Non ancora impostate. Riavvia il telefono e riprova.',
  test: {
    start: 'Prova',
    countdown_one: 'Suona tra {{count}} secondo',
    countdown_other: 'Suona tra {{count}} secondi',
    waiting: 'In attesa della sveglia…',
    lockHint: 'Blocca il telefono per una prova reale.',
    cancel: 'Annulla la sveglia di prova',
    failed: 'Il telefono ha rifiutato la sveglia di prova.',
  },
};
