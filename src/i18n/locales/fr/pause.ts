import type { Section } from '../../section';

export const pause: Section<'fr', 'pause'> = {
  title: 'Pause des alarmes',
  explanation: 'Elles se réactivent toutes seules',
  paused: 'Alarmes en pause',
  resumesAt: 'Reprise {{when}}',
  resume: 'Reprendre maintenant',
  forHour: 'Pendant une heure',
  untilTomorrow: 'Jusqu’à demain',
  untilDate: 'Jusqu’à une date',
  pickDate: 'Choisissez le jour de la reprise',
  footer:
    'Les réunions qui commencent pendant la pause ne sonneront pas. Les suivantes sonneront, même si l’app est fermée.',
  confirm: 'Mettre en pause',
  change: 'Modifier la pause',
};
