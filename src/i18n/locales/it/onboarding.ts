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
      'Le tue riunioni suonano come una sveglia, a schermo intero e a un tocco dalla chiamata.',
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
    connected: 'Collegato come {{email}}',
  },
  permissions: {
    title: 'Lasciala suonare',
    message: 'Fai arrivare le sveglie anche quando il telefono è bloccato.',
  },
  offset: {
    title: 'Quanto prima?',
    message: 'Scegli quando suonano le sveglie. Puoi cambiarlo per ogni riunione.',
    example: 'Sveglia per una riunione alle {{time}}',
    dayBefore: 'Il giorno prima',
    ringsAgain: 'E di nuovo alle {{time}}',
    finish: 'Inizia',
  },
};
