import type { Section } from '../../section';

export const alarmStatus: Section<'pt', 'alarmStatus'> = {
  refused: 'Não foi possível programar o alarme',
  ringing: 'Tocando',
  snoozedUntil: 'Adiado {{untilTime}}',
  ringsAfterPause: 'Toca {{atTime}}, após a pausa',
  ringsAgain: 'Toca de novo {{atTime}}',
  outcome: {
    dismissed: 'Desligado',
    joined: 'Você entrou',
    missed: 'Perdido',
    cancelled: 'Alarme cancelado',
  },
  silent: {
    declined: 'Sem alarme: você recusou',
    focusTime: 'Sem alarme: horário de foco',
    fromGmail: 'Sem alarme: veio do Gmail',
    tentative: 'Sem alarme: você respondeu “Talvez”',
    unanswered: 'Sem alarme: sem resposta',
    unansweredAtNight: 'Sem alarme: sem resposta, à noite',
    noJoinUrl: 'Sem alarme: sem link de vídeo',
    keyword: 'Sem alarme: “{{keyword}}” no título',
    allDay: 'Sem alarme: dura o dia todo',
    switchedOff: 'Sem alarme: desativado',
    allAlarmsOff: 'Alarmes desativados',
    paused: 'Sem alarme: em pausa',
    started: 'Já começou',
  },
};
