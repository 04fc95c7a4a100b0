import type { Section } from '../../section';

export const filters: Section<'it', 'filters'> = {
  title: 'Quali riunioni suonano',
  intro:
    'Le riunioni silenziate restano nell’elenco. L’interruttore della singola riunione ha sempre la precedenza.',
  invitations: 'Suona per gli inviti',
  events: 'Suona per altri eventi',
  limit: 'Restringi',
  ringTentative: {
    label: 'Provvisori',
    explanation: 'Hai risposto “Forse”',
  },
  ringUnanswered: {
    label: 'Senza risposta',
    explanation: 'Non hai ancora risposto',
  },
  ringUnansweredAtNight: {
    label: 'Senza risposta, di notte',
    explanation: '{{from}} – {{until}}. Chiunque ti inviti potrebbe svegliarti.',
  },
  ringDeclined: {
    label: 'Rifiutati',
    explanation: 'Hai risposto “No”',
  },
  ringFocusTime: {
    label: 'Momento di concentrazione',
    explanation: 'Tempo che hai riservato per te',
  },
  ringFromGmail: {
    label: 'Creati da Gmail',
    explanation: 'Voli, hotel e prenotazioni',
  },
  requireJoinUrl: {
    label: 'Solo con link video',
    explanation: 'Le altre riunioni non suonano',
  },
  keywords: {
    title: 'Silenzia in base al titolo',
    label: 'Parole chiave',
    placeholder: 'pranzo, facoltativo',
    add: 'Aggiungi parola chiave',
    remove: 'Rimuovi {{keyword}}',
    explanation:
      'I titoli che contengono per intero una di queste parole o frasi non suonano. Separale con virgole: fino a {{maxCount}}, di {{maxLength}} caratteri ciascuna.',
    duplicate: 'È già nel tuo elenco.',
    tooLong: 'Una parola chiave può avere al massimo {{maxLength}} caratteri.',
    tooMany: 'Puoi avere al massimo {{maxCount}} parole chiave. Prima rimuovine una.',
    added_one: '{{count}} parola chiave aggiunta',
    added_other: '{{count}} parole chiave aggiunte',
  },
  discard: {
    title: 'Scartare il testo inserito?',
    message: 'Non è stato possibile aggiungerlo alle parole chiave.',
    confirm: 'Scarta',
    cancel: 'Continua a modificare',
  },
  summary: {
    silenced_one: '{{count}} riunione silenziata',
    silenced_other: '{{count}} riunioni silenziate',
    none: 'Nessuna riunione silenziata',
    upcoming_one: 'Su {{count}} in programma',
    upcoming_other: 'Su {{count}} in programma',
    noUpcoming: 'Non ne hai in programma',
    show: 'Mostra',
    hint: 'Per farne suonare una comunque, aprila e attiva la sua sveglia.',
    showMore: 'Mostra altre',
  },
};
