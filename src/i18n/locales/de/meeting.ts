import type { Section } from '../../section';

export const meeting: Section<'de', 'meeting'> = {
  source: {
    google: 'Google Kalender',
    manual: 'Von dir hinzugefügt',
  },
  recurring: 'Serientermin',
  now: 'Jetzt',
  dayAndTime: '{{day}}, {{time}}',
  noLink: 'Kein Videolink',
  allDay: {
    label: 'ganztägig',
    title: 'Kein Alarm',
    message: 'Ganztägige Termine haben keine Uhrzeit, zu der es klingeln könnte.',
  },
  timeline: {
    rings: 'Klingelt',
    ringsAgain: 'Klingelt erneut',
    starts: 'Beginnt',
    started: 'Begonnen',
  },
  tooSoon: 'Zu knapp, um {{duration}} vorher zu klingeln. Der Alarm kam deshalb sofort.',
  schedulingError: {
    message: 'Dein Handy hat diesen Alarm nicht angenommen. Er klingelt vielleicht nicht.',
    action: 'Prüfen',
  },
  allAlarmsOff: {
    message: 'Kein Termin klingelt, bis du die Alarme wieder einschaltest.',
    action: 'Einschalten',
  },
  followUp: {
    title: 'Klingelt noch',
    snooze: 'Schlummern',
    repeat: 'Wiederholung',
    atStart: 'Erneut zu Beginn',
    cancel: 'Abbrechen: {{alarm}}',
    cancelled: 'Dieses Klingeln entfällt',
  },
  settings: {
    title: 'Alarm für diesen Termin',
    scopeTitle: 'Alarm für',
    alarm: 'Alarm',
    ring: 'Klingeln',
    snoozes: 'Schlummern',
    noSnoozes: 'Nie',
    snoozeHelp: 'So oft kannst du diesen Alarm schlummern lassen.',
    seriesWithValue: 'Serie, {{value}}',
    setForMeeting: 'Nur dieser Termin',
    setForSeries: 'Für die ganze Serie',
    meetingDiffers: 'Dieser Termin: {{value}}',
    resetToSeries: 'Einstellungen der Serie verwenden',
    resetToDefaults: 'Meine Standardwerte verwenden',
  },
  scope: {
    meeting: 'Diesen Termin',
    series: 'Ganze Serie',
  },
  appliesTo: {
    meeting: 'Gilt nur für diesen Termin.',
    series: 'Gilt für alle Termine dieser Serie, auch für künftige.',
  },
  readOnly: 'Zeit und Titel änderst du in Google Kalender.',
  edit: 'Bearbeiten',
  delete: {
    action: 'Termin löschen',
    title: 'Diesen Termin löschen?',
    message: '„{{title}}“ und der Alarm dazu werden gelöscht.',
    confirm: 'Löschen',
    done: 'Termin gelöscht',
  },
  removed: {
    title: 'Diesen Termin gibt es nicht mehr',
    message: 'Er wurde abgesagt oder gelöscht, also klingelt auch kein Alarm.',
  },
};
