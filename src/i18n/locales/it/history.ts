import type { Section } from '../../section';

export const history: Section<'it', 'history'> = {
  title: 'Cronologia',
  subtitle: 'Sveglie degli ultimi {{dayCount}} giorni',
  empty: {
    title: 'Ancora nessuna sveglia',
    message: 'Quando una sveglia avrà suonato, qui vedrai a che ora e come hai risposto.',
    action: 'Verifica che le sveglie suonino',
  },
  planned: 'Prevista {{atTime}}',
  rang: 'Ha suonato {{atTime}}',
  rangLate: 'Ha suonato {{atTime}}, con {{duration}} di ritardo',
  didNotRing: 'Non ha suonato',
  kind: {
    snooze: 'Dopo un posticipo',
    repeat: 'Ripetizione',
    atStart: 'Di nuovo all’inizio',
  },
  outcome: {
    dismissed: 'Interrotta',
    joined: 'Hai partecipato',
    snoozed: 'Posticipata',
    missed: 'Persa',
    cancelled: 'Annullata',
  },
};
