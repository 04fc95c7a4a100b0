import type { Section } from '../../section';

export const app: Section<'it', 'app'> = {
  writeFailed: 'Salvataggio non riuscito. Non è stato modificato nulla.',
  stopAlarm: 'Interrompi la sveglia',
  database: {
    title: 'Impossibile aprire le tue riunioni',
    message:
      'Non è stato eliminato nulla e le sveglie già impostate suoneranno comunque. Libera spazio o riavvia il telefono, poi riprova.',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    message: 'Le tue riunioni sono al sicuro e le sveglie suoneranno comunque.',
  },
  notFound: {
    title: 'Qui non c’è nulla',
    message: 'Questo link non porta a nessuna pagina di Meeting Alarm.',
    action: 'Vai alle mie riunioni',
  },
};
