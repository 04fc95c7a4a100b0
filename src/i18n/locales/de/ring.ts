import type { Section } from '../../section';

export const ring: Section<'de', 'ring'> = {
  link: {
    openFailed: 'Link ließ sich nicht öffnen',
    copy: 'Link kopieren',
    copied: 'Link kopiert',
    copyFailed: 'Link ließ sich nicht kopieren',
  },
  answerFailed: 'Deine Antwort wurde nicht gespeichert. Versuche es erneut.',
  status: {
    upcoming: 'Beginnt in {{duration}}',
    starting: 'Beginnt jetzt',
    started: 'Begann vor {{duration}}',
  },
  dial: {
    upcoming: 'Beginnt in',
    started: 'Begann vor',
    minutes_one: 'Minute',
    minutes_other: 'Minuten',
    hours_one: 'Stunde',
    hours_other: 'Stunden',
    minutesAgo_one: 'Minute',
    minutesAgo_other: 'Minuten',
  },
  meetingCount_one: '{{count}} Termin',
  meetingCount_other: '{{count}} Termine',
  snooze: {
    for: '{{duration}} schlummern',
    until: 'Schlummern {{untilTime}}',
    remaining_one: 'noch {{count}}×',
    remaining_other: 'noch {{count}}×',
    partial: '{{snoozedCount}} von {{meetingCount}} Terminen',
    noneLeft: 'Schlummern nicht mehr möglich',
    tooLate: 'Zu spät zum Schlummern',
  },
  slide: 'Zum Beenden schieben',
  sum: {
    prompt: 'Zum Beenden rechnen',
    wrong: 'Leider falsch. Neue Aufgabe.',
    question: 'Was ist {{first}} plus {{second}}?',
    answer: 'Deine Antwort: {{answer}}',
    delete: 'Letzte Ziffer löschen',
    submit: 'Antwort prüfen',
  },
};
