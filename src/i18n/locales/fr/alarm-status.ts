import type { Section } from '../../section';

export const alarmStatus: Section<'fr', 'alarmStatus'> = {
  refused: 'Impossible de programmer l’alarme',
  ringing: 'Sonne en ce moment',
  snoozedUntil: 'Reportée {{untilTime}}',
  ringsAfterPause: 'Sonne {{atTime}}, après la pause',
  ringsAgain: 'Sonne à nouveau {{atTime}}',
  outcome: {
    dismissed: 'Arrêtée',
    joined: 'Réunion rejointe',
    missed: 'Manquée',
    cancelled: 'Alarme annulée',
  },
  silent: {
    declined: 'Sans alarme : refusée',
    focusTime: 'Sans alarme : temps de concentration',
    fromGmail: 'Sans alarme : ajoutée depuis Gmail',
    tentative: 'Sans alarme : réponse « Peut-être »',
    unanswered: 'Sans alarme : pas de réponse',
    unansweredAtNight: 'Sans alarme : pas de réponse, la nuit',
    noJoinUrl: 'Sans alarme : pas de lien de visio',
    keyword: 'Sans alarme : « {{keyword}} » dans le titre',
    allDay: 'Sans alarme : toute la journée',
    switchedOff: 'Sans alarme : désactivée',
    allAlarmsOff: 'Alarmes désactivées',
    paused: 'Sans alarme : en pause',
    started: 'Déjà commencée',
  },
};
