import type { Section } from '../../section';

export const history: Section<'de', 'history'> = {
  title: 'Verlauf',
  subtitle: 'Alarme der letzten {{dayCount}} Tage',
  empty: {
    title: 'Noch keine Alarme',
    message:
      'Sobald ein Alarm geklingelt hat, siehst du hier, wann das war und wie du reagiert hast.',
    action: 'Prüfen, ob Alarme klingeln',
  },
  planned: 'Geplant {{atTime}}',
  rang: 'Klingelte {{atTime}}',
  rangLate: 'Klingelte {{atTime}}, {{duration}} zu spät',
  didNotRing: 'Hat nicht geklingelt',
  kind: {
    snooze: 'Nach dem Schlummern',
    repeat: 'Wiederholung',
    atStart: 'Erneut zu Beginn',
  },
  outcome: {
    dismissed: 'Beendet',
    joined: 'Teilgenommen',
    snoozed: 'Geschlummert',
    missed: 'Verpasst',
    cancelled: 'Abgebrochen',
  },
};
