import type { Section } from '../../section';

export const alarmStatus: Section<'de', 'alarmStatus'> = {
  refused: 'Alarm konnte nicht gestellt werden',
  ringing: 'Klingelt',
  snoozedUntil: 'Schlummert {{untilTime}}',
  ringsAfterPause: 'Klingelt {{atTime}}, nach der Pause',
  ringsAgain: 'Klingelt erneut {{atTime}}',
  outcome: {
    dismissed: 'Beendet',
    joined: 'Teilgenommen',
    missed: 'Verpasst',
    cancelled: 'Alarm abgebrochen',
  },
  silent: {
    declined: 'Kein Alarm: abgelehnt',
    focusTime: 'Kein Alarm: Fokuszeit',
    fromGmail: 'Kein Alarm: aus Gmail',
    tentative: 'Kein Alarm: mit Vorbehalt',
    unanswered: 'Kein Alarm: unbeantwortet',
    unansweredAtNight: 'Kein Alarm: unbeantwortet, nachts',
    noJoinUrl: 'Kein Alarm: kein Videolink',
    keyword: 'Kein Alarm: „{{keyword}}“ im Titel',
    allDay: 'Kein Alarm: ganztägig',
    switchedOff: 'Kein Alarm: ausgeschaltet',
    allAlarmsOff: 'Alle Alarme sind aus',
    paused: 'Kein Alarm: pausiert',
    started: 'Hat schon begonnen',
  },
};
