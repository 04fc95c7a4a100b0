import type { Section } from '../../section';

export const history: Section<'es', 'history'> = {
  title: 'Historial',
  subtitle: 'Alarmas de los últimos {{dayCount}} días',
  empty: {
    title: 'Aún no hay alarmas',
    message: 'Cuando suene una alarma, aquí verás a qué hora sonó y cómo respondiste.',
    action: 'Comprobar que las alarmas suenan',
  },
  planned: 'Prevista {{atTime}}',
  rang: 'Sonó {{atTime}}',
  rangLate: 'Sonó {{atTime}}, con {{duration}} de retraso',
  didNotRing: 'No sonó',
  kind: {
    snooze: 'Tras posponerla',
    repeat: 'Repetición',
    atStart: 'De nuevo al empezar',
  },
  outcome: {
    dismissed: 'Detenida',
    joined: 'Te uniste',
    snoozed: 'Pospuesta',
    missed: 'Perdida',
    cancelled: 'Cancelada',
  },
};
