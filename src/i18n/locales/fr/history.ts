import type { Section } from '../../section';

export const history: Section<'fr', 'history'> = {
  title: 'Historique',
  subtitle: 'Alarmes des {{dayCount}} derniers jours',
  empty: {
    title: 'Aucune alarme pour l’instant',
    message:
      'Dès qu’une alarme aura sonné, vous verrez ici à quelle heure et comment vous y avez répondu.',
    action: 'Vérifier que les alarmes sonnent',
  },
  planned: 'Prévue {{atTime}}',
  rang: 'A sonné {{atTime}}',
  rangLate: 'A sonné {{atTime}}, avec {{duration}} de retard',
  didNotRing: 'N’a pas sonné',
  kind: {
    snooze: 'Après un report',
    repeat: 'Répétition',
    atStart: 'À nouveau au début',
  },
  outcome: {
    dismissed: 'Arrêtée',
    joined: 'Rejointe',
    snoozed: 'Reportée',
    missed: 'Manquée',
    cancelled: 'Annulée',
  },
};
