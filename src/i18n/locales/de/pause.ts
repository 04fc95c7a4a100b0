import type { Section } from '../../section';

export const pause: Section<'de', 'pause'> = {
  title: 'Alarme pausieren',
  explanation: 'Sie gehen von selbst wieder an',
  paused: 'Alarme sind pausiert',
  resumesAt: 'Wieder aktiv: {{when}}',
  resume: 'Jetzt fortsetzen',
  forHour: 'Für eine Stunde',
  untilTomorrow: 'Bis morgen',
  untilDate: 'Bis zu einem Datum',
  pickDate: 'Wähle, ab wann sie wieder klingeln',
  footer:
    'Termine während der Pause klingeln nicht. Spätere schon, auch wenn die App geschlossen ist.',
  confirm: 'Pausieren',
  change: 'Pause ändern',
};
