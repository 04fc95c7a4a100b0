import type { Section } from '../../section';

export const alarmStatus: Section<'it', 'alarmStatus'> = {
  refused: 'Impossibile impostare la sveglia',
  ringing: 'Sta suonando',
  snoozedUntil: 'Posticipata {{untilTime}}',
  ringsAfterPause: 'Suona {{atTime}}, dopo la pausa',
  ringsAgain: 'Suona di nuovo {{atTime}}',
  outcome: {
    dismissed: 'Interrotta',
    joined: 'Hai partecipato',
    missed: 'Persa',
    cancelled: 'Sveglia annullata',
  },
  silent: {
    declined: 'Senza sveglia: rifiutata',
    focusTime: 'Senza sveglia: momento di concentrazione',
    fromGmail: 'Senza sveglia: aggiunta da Gmail',
    tentative: 'Senza sveglia: hai risposto “Forse”',
    unanswered: 'Senza sveglia: nessuna risposta',
    unansweredAtNight: 'Senza sveglia: di notte, senza risposta',
    noJoinUrl: 'Senza sveglia: nessun link video',
    keyword: 'Senza sveglia: “{{keyword}}” nel titolo',
    allDay: 'Senza sveglia: dura tutto il giorno',
    switchedOff: 'Senza sveglia: disattivata',
    allAlarmsOff: 'Sveglie disattivate',
    paused: 'Senza sveglia: in pausa',
    started: 'Già iniziata',
  },
};
