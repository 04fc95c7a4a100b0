import type { Section } from '../../section';

export const notifications: Section<'it', 'notifications'> = {
  alarmBody: 'Inizia {{when}}',
  missedBody: 'Sveglia persa per la riunione in programma {{when}}',
  dismiss: 'Interrompi',
  open: 'Apri',
  test: {
    title: 'Sveglia di prova',
    body: 'Le tue riunioni suoneranno così',
    missedBody: 'La sveglia di prova non ha avuto risposta',
  },
  channels: {
    alarms: 'Sveglie delle riunioni',
    missed: 'Sveglie perse',
    notices: 'Calendario e sincronizzazione',
  },
  horizon: {
    title: 'Mantieni attive le sveglie',
    body: 'Apri l’app per impostare le sveglie delle prossime riunioni.',
  },
  reconnect: {
    title: 'Ricollega il calendario',
    body: 'Le sveglie suonano ancora, ma le modifiche al calendario arriveranno solo dopo un nuovo accesso.',
  },
  syncFailing: {
    title: 'Il calendario non si sincronizza',
    body: 'La sincronizzazione non riesce da un giorno: le riunioni nuove o spostate potrebbero non suonare. Apri l’app per controllare.',
  },
};
