import type { Section } from '../../section';

export const meeting: Section<'it', 'meeting'> = {
  source: {
    google: 'Google Calendar',
    manual: 'Aggiunta da te',
  },
  recurring: 'Ricorrente',
  now: 'In corso',
  dayAndTime: '{{day}}, {{time}}',
  noLink: 'Nessun link video',
  allDay: {
    label: 'tutto il giorno',
    title: 'Senza sveglia',
    message: 'Gli eventi di tutto il giorno non hanno un’ora di inizio.',
  },
  timeline: {
    rings: 'Suona',
    ringsAgain: 'Suona di nuovo',
    starts: 'Inizia',
    started: 'Iniziata',
  },
  tooSoon: 'Troppo vicina per suonare {{duration}} prima, quindi ha suonato subito.',
  schedulingError: {
    message: 'Il telefono non ha accettato questa sveglia, che potrebbe non suonare.',
    action: 'Controlla',
  },
  allAlarmsOff: {
    message: 'Nessuna riunione suona finché non riattivi le sveglie.',
    action: 'Attiva',
  },
  followUp: {
    title: 'Deve ancora suonare',
    snooze: 'Posticipo',
    repeat: 'Ripetizione',
    atStart: 'Di nuovo all’inizio',
    cancel: 'Annulla: {{alarm}}',
    cancelled: 'Squillo annullato',
  },
  settings: {
    title: 'Sveglia per questa riunione',
    scopeTitle: 'Sveglia per',
    alarm: 'Sveglia',
    ring: 'Suona',
    snoozes: 'Posticipi',
    noSnoozes: 'Nessuno',
    snoozeHelp: 'Quante volte puoi posticipare questa sveglia.',
    seriesWithValue: 'Serie, {{value}}',
    setForMeeting: 'Solo questa riunione',
    setForSeries: 'Impostato per tutta la serie',
    meetingDiffers: 'Questa riunione: {{value}}',
    resetToSeries: 'Usa le impostazioni della serie',
    resetToDefaults: 'Usa i miei valori predefiniti',
  },
  scope: {
    meeting: 'Questa riunione',
    series: 'Tutta la serie',
  },
  appliesTo: {
    meeting: 'Vale solo per questa riunione.',
    series: 'Vale per tutte le riunioni della serie, anche quelle future.',
  },
  readOnly: 'Modifica l’ora o il titolo in Google Calendar.',
  edit: 'Modifica',
  delete: {
    action: 'Elimina riunione',
    title: 'Eliminare questa riunione?',
    message: 'La riunione “{{title}}” e la sua sveglia verranno eliminate.',
    confirm: 'Elimina',
    done: 'Riunione eliminata',
  },
  removed: {
    title: 'Questa riunione non c’è più',
    message: 'È stata annullata o eliminata, quindi la sveglia non suonerà.',
  },
};
