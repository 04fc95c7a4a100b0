import type { Section } from '../../section';

export const ring: Section<'it', 'ring'> = {
  link: {
    openFailed: 'Impossibile aprire il link',
    copy: 'Copia link',
    copied: 'Link copiato',
    copyFailed: 'Impossibile copiare il link',
  },
  answerFailed: 'Impossibile salvare la risposta. Riprova.',
  status: {
    upcoming: 'Inizia tra {{duration}}',
    starting: 'Inizia ora',
    started: 'Iniziata da {{duration}}',
  },
  dial: {
    upcoming: 'Inizia tra',
    started: 'Iniziata da',
    minutes_one: 'minuto',
    minutes_other: 'minuti',
    hours_one: 'ora',
    hours_other: 'ore',
    minutesAgo_one: 'minuto',
    minutesAgo_other: 'minuti',
  },
  meetingCount_one: '{{count}} riunione',
  meetingCount_other: '{{count}} riunioni',
  snooze: {
    for: 'Posticipa di {{duration}}',
    until: 'Posticipa {{untilTime}}',
    remaining_one: 'ancora {{count}}',
    remaining_other: 'ancora {{count}}',
    partial: '{{snoozedCount}} su {{meetingCount}} riunioni',
    noneLeft: 'Posticipi esauriti',
    tooLate: 'Troppo tardi per posticipare',
  },
  slide: 'Scorri per interrompere',
  sum: {
    prompt: 'Risolvi per interrompere',
    wrong: 'Non proprio. Prova questa.',
    question: 'Quanto fa {{first}} più {{second}}?',
    answer: 'La tua risposta: {{answer}}',
    delete: 'Cancella l’ultima cifra',
    submit: 'Verifica la risposta',
  },
};
