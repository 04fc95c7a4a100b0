import type { Section } from '../../section';

export const onboarding: Section<'it', 'onboarding'> = {
  progress: 'Passaggio {{step}} di {{total}}',
  continue: 'Continua',
  sample: {
    title: 'Riunione del team',
    startsIn: 'Inizia tra {{duration}}',
  },
  signIn: {
    title: 'Mai più riunioni perse',
    message:
      'Le tue riunioni suonano come una sveglia, a schermo intero. Basta un tocco per partecipare.',
    readOnly: {
      title: 'Accesso in sola lettura',
      explanation: 'L’app non può modificare il calendario.',
    },
    onDevice: {
      title: 'Resta sul tuo telefono',
      explanation: 'Nulla viene raccolto o condiviso.',
    },
    start: 'Accedi con Google',
    pending: 'Accesso in corso…',
    skip: 'Salta l’accesso',
    connected: 'Account collegato: {{email}}',
  },
  permissions: {
    title: 'Lasciala suonare',
    message: 'Con queste autorizzazioni le sveglie arrivano anche a telefono bloccato.',
  },
  offset: {
    title: 'Con che anticipo?',
    message: 'Scegli quando suonano le sveglie. Puoi cambiarlo per ogni riunione.',
    example: 'Sveglia per una riunione alle {{time}}',
    dayBefore: 'Il giorno prima',
    ringsAgain: 'E di nuovo alle {{time}}',
    finish: 'Inizia',
  },
};
