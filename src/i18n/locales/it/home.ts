import type { Section } from '../../section';

export const home: Section<'it', 'home'> = {
  title: 'Riunioni',
  settings: 'Impostazioni',
  addMeeting: 'Aggiungi riunione',
  connectCalendar: 'Collega il calendario',
  allAlarms: 'Tutte le sveglie',
  sync: {
    notConnected: 'Nessun calendario collegato',
    syncing: 'Sincronizzazione…',
    never: 'Non ancora sincronizzato',
    synced: 'Sincronizzato {{ago}}',
    failed: 'Errore di sincronizzazione · aggiornato {{ago}}',
    offline: 'Offline, ultima sincronizzazione {{when}}',
    offlineNeverSynced: 'Offline. Il calendario si sincronizzerà quando torni online.',
  },
  card: {
    nextAlarmIn: 'Prossima sveglia tra',
    snoozedFor: 'Posticipata, suona di nuovo tra',
    rings: 'Sveglia: {{when}}',
    starts: 'Inizio: {{when}}',
    units: {
      days: 'g',
      hours: 'h',
      minutes: 'min',
      seconds: 's',
    },
    noAlarm: 'Nessuna sveglia in arrivo',
    noAlarmMessage: 'Nessuna di queste riunioni suonerà.',
    allOff: 'Tutte le sveglie sono disattivate',
    allOffMessage: 'Non suonerà nulla finché non le riattivi.',
    turnOn: 'Attiva le sveglie',
  },
  search: {
    label: 'Cerca riunioni',
    clear: 'Cancella la ricerca',
  },
  filter: {
    label: 'Filtra per sveglia',
    all: 'Tutte',
    alarmOn: 'Con sveglia',
    alarmOff: 'Senza sveglia',
  },
  row: {
    allDay: 'Tutto il giorno',
    tooSoon: 'Troppo vicina',
    now: 'In corso',
    alarmSwitch: 'Sveglia per {{title}}',
    source: {
      google: 'Da Google Calendar',
      manual: 'Aggiunta da te',
    },
  },
  empty: {
    loading: 'Caricamento delle riunioni',
    title: 'Nessuna riunione in programma',
    signedOutMessage:
      'Collega il calendario e le tue riunioni suoneranno come sveglie. Oppure aggiungine una tu.',
    connectedMessage:
      'Goditi la calma. Le nuove riunioni del calendario avranno la sveglia in automatico.',
    syncNow: 'Sincronizza ora',
    syncFailed: 'Impossibile caricare le riunioni',
    offline: 'In attesa di connessione',
    offlineMessage:
      'Il calendario si caricherà quando torni online. Le riunioni che aggiungi suonano anche offline.',
  },
  noResult: {
    title: 'Nessuna riunione trovata',
    query: 'Qui nulla corrisponde a “{{query}}”.',
    alarmOn: 'Nessuna riunione ha la sveglia attiva.',
    alarmOff: 'Tutte le riunioni hanno la sveglia attiva.',
    showAll: 'Mostra tutte le riunioni',
  },
};
