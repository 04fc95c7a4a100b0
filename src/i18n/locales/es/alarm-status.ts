import type { Section } from '../../section';

export const alarmStatus: Section<'es', 'alarmStatus'> = {
  refused: 'No se pudo programar la alarma',
  ringing: 'Sonando',
  snoozedUntil: 'Pospuesta {{untilTime}}',
  ringsAfterPause: 'Suena {{atTime}}, tras la pausa',
  ringsAgain: 'Vuelve a sonar {{atTime}}',
  outcome: {
    dismissed: 'Detenida',
    joined: 'Te uniste',
    missed: 'Perdida',
    cancelled: 'Alarma cancelada',
  },
  silent: {
    declined: 'Sin alarma: la rechazaste',
    focusTime: 'Sin alarma: tiempo de concentración',
    fromGmail: 'Sin alarma: añadida desde Gmail',
    tentative: 'Sin alarma: respondiste «Quizás»',
    unanswered: 'Sin alarma: sin responder',
    unansweredAtNight: 'Sin alarma: sin responder y de noche',
    noJoinUrl: 'Sin alarma: no tiene enlace de vídeo',
    keyword: 'Sin alarma: el título incluye «{{keyword}}»',
    allDay: 'Sin alarma: dura todo el día',
    switchedOff: 'Sin alarma: desactivada',
    allAlarmsOff: 'Alarmas desactivadas',
    paused: 'Sin alarma: en pausa',
    started: 'Ya ha empezado',
  },
};
