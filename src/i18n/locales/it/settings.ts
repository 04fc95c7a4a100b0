import type { Section } from '../../section';

export const settings: Section<'it', 'settings'> = {
  title: 'Impostazioni',
  account: {
    title: 'Account',
    syncNow: 'Sincronizza',
    reconnect: 'Ricollega',
    service: 'Google Calendar',
    notConnected: 'Non collegato',
    connect: 'Collega',
  },
  sync: {
    syncing: 'Sincronizzazione…',
    synced: 'Sincronizzato {{when}}',
    never: 'Non ancora sincronizzato',
    offline:
      'Sei offline. Le sveglie suonano comunque e la sincronizzazione riprenderà quando torni online.',
    skipped_one:
      '{{count}} evento non è leggibile e potrebbe non suonare. Controllalo in Google Calendar.',
    skipped_other:
      '{{count}} eventi non sono leggibili e potrebbero non suonare. Controllali in Google Calendar.',
  },
  disconnect: {
    label: 'Scollega',
    title: 'Scollegare Google Calendar?',
    message:
      'Le sue riunioni e le relative sveglie saranno rimosse dal telefono. Quelle aggiunte da te restano.',
    confirm: 'Scollega',
    done: 'Calendario scollegato',
  },
  calendars: {
    title: 'Calendari',
    enabledCount: '{{enabledCount}} su {{totalCount}}',
    intro:
      'Suonano le riunioni dei calendari che attivi. Una riunione presente in più calendari suona una sola volta.',
    owned: 'I miei calendari',
    shared: 'Altri calendari',
    loading: 'Ricerca di altri calendari…',
    loadFailed: 'Impossibile aggiornare l’elenco.',
    noneEnabled: 'Nessun calendario è attivo: suoneranno solo le riunioni che aggiungi tu.',
    signedOutTitle: 'Nessun calendario collegato',
    signedOutMessage: 'Collega Google Calendar per scegliere quali calendari suonano.',
    connect: 'Collega il calendario',
  },
  sound: {
    title: 'Suono',
  },
  offset: {
    label: 'Suona',
    title: 'Quando suonare',
    explanation: 'Vale per tutte le riunioni senza un anticipo proprio.',
  },
  tone: {
    label: 'Suoneria',
    preview: 'Ascolta',
    previewTone: 'Ascolta {{tone}}',
    stop: 'Ferma',
    stopTone: 'Ferma {{tone}}',
    previewFailed: 'Impossibile riprodurre l’anteprima. Riprova.',
    volumeNote:
      'Le anteprime usano il volume multimediale. Per il volume reale usa la sveglia di prova.',
    t1: {
      name: 'Marimba',
      description: 'Calda e vivace',
    },
    t2: {
      name: 'Campanelli',
      description: 'Lenta e limpida',
    },
    t3: {
      name: 'Impulso',
      description: 'Bip insistenti',
    },
    t4: {
      name: 'Alba',
      description: 'Arpa in crescendo',
    },
    t5: {
      name: 'Faro',
      description: 'Richiamo con eco',
    },
  },
  vibration: {
    label: 'Vibrazione',
    off: 'Disattivata',
    low: 'Leggera',
    med: 'Media',
    high: 'Forte',
  },
  repeat: {
    label: 'Ripeti fino all’interruzione',
    explanation: 'Altrimenti smette dopo un minuto',
  },
  ringAgain: {
    label: 'Suona di nuovo all’inizio',
    explanation: 'Se non stai già partecipando',
  },
  dismiss: {
    title: 'Posticipa e interrompi',
    label: 'Come interrompere una sveglia',
    tap: 'Tocca',
    slide: 'Scorri',
    sum: 'Calcola',
    systemStopNote:
      'Su iPhone il pulsante Interrompi di sistema funziona sempre. Con “Calcola”, la sveglia suona di nuovo dopo un minuto.',
  },
  snooze: {
    length: 'Posticipa di',
    shorter: 'Posticipo più breve',
    longer: 'Posticipo più lungo',
    count: 'Posticipi per riunione',
    fewer: 'Meno posticipi',
    more: 'Più posticipi',
    note: 'Un posticipo non supera mai l’inizio della riunione.',
  },
  alarms: {
    title: 'Sveglie',
    history: 'Cronologia',
  },
  appearance: {
    title: 'Aspetto',
  },
  theme: {
    label: 'Tema',
    system: 'Sistema',
    light: 'Chiaro',
    dark: 'Scuro',
  },
  language: {
    label: 'Lingua',
    system: 'Sistema',
  },
  permissions: 'Autorizzazioni',
  data: {
    title: 'I tuoi dati',
    privacy:
      'Le tue riunioni restano su questo telefono. L’app legge soltanto il calendario e non raccoglie né condivide nulla.',
    removalFailed: 'Impossibile completare la rimozione. Riprova.',
  },
  deleteAll: {
    label: 'Elimina tutti i dati',
    title: 'Eliminare tutti i dati?',
    message:
      'Tutte le riunioni, le sveglie e le impostazioni dell’app saranno eliminate per sempre e uscirai dall’account. Google Calendar non cambia.',
    confirm: 'Elimina',
  },
};
