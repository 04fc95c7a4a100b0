import type { Section } from '../../section';

export const pause: Section<'es', 'pause'> = {
  title: 'Pausar alarmas',
  explanation: 'Se reactivan solas',
  paused: 'Alarmas en pausa',
  resumesAt: 'Se reactivan {{when}}',
  resume: 'Reanudar ahora',
  forHour: 'Durante una hora',
  untilTomorrow: 'Hasta mañana',
  untilDate: 'Hasta una fecha',
  pickDate: 'Elige el día en que vuelven a sonar',
  footer:
    'Las reuniones que empiecen durante la pausa no sonarán. Las siguientes sí, aunque la app esté cerrada.',
  confirm: 'Pausar',
  change: 'Cambiar la pausa',
};
