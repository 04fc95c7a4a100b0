import type { Section } from '../../section';

export const notifications: Section<'fr', 'notifications'> = {
  alarmBody: 'Commence {{when}}',
  missedBody: 'Alarme manquée pour la réunion prévue {{when}}',
  dismiss: 'Arrêter',
  open: 'Ouvrir',
  test: {
    title: 'Alarme de test',
    body: 'Vos réunions sonneront ainsi',
    missedBody: 'L’alarme de test est restée sans réponse',
  },
  channels: {
    alarms: 'Alarmes de réunion',
    missed: 'Alarmes manquées',
    notices: 'Agenda et synchronisation',
  },
  horizon: {
    title: 'Gardez vos alarmes actives',
    body: 'Ouvrez l’app pour programmer les alarmes de vos prochaines réunions.',
  },
  reconnect: {
    title: 'Reconnectez votre agenda',
    body: 'Vos alarmes sonnent toujours, mais les changements de l’agenda n’arriveront qu’après votre reconnexion.',
  },
  syncFailing: {
    title: 'L’agenda ne se synchronise plus',
    body: 'La synchronisation échoue depuis un jour : les réunions nouvelles ou déplacées risquent de ne pas sonner. Ouvrez l’app pour vérifier.',
  },
};
