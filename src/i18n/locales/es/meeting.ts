import type { Section } from '../../section';

export const meeting: Section<'es', 'meeting'> = {
  source: {
    google: 'Google Calendar',
    manual: 'Añadida por ti',
  },
  recurring: 'Se repite',
  now: 'Ahora',
  dayAndTime: '{{day}}, {{time}}',
  noLink: 'Sin enlace de vídeo',
  allDay: {
    label: 'todo el día',
    title: 'Sin alarma',
    message: 'Los eventos de todo el día no tienen hora de inicio.',
  },
  timeline: {
    rings: 'Suena',
    ringsAgain: 'Vuelve a sonar',
    starts: 'Empieza',
    started: 'Empezó',
  },
  tooSoon: 'No había margen para sonar {{duration}} antes, así que sonó de inmediato.',
  schedulingError: {
    message: 'Tu teléfono no aceptó esta alarma y puede que no suene.',
    action: 'Revisar',
  },
  allAlarmsOff: {
    message: 'Ninguna reunión sonará hasta que vuelvas a activar las alarmas.',
    action: 'Activar',
  },
  followUp: {
    title: 'Pendientes de sonar',
    snooze: 'Alarma pospuesta',
    repeat: 'Repetición',
    atStart: 'De nuevo al empezar',
    cancel: 'Cancelar: {{alarm}}',
    cancelled: 'Aviso cancelado',
  },
  settings: {
    title: 'Alarma de esta reunión',
    scopeTitle: 'Alarma para',
    alarm: 'Alarma',
    ring: 'Sonar',
    snoozes: 'Posponer',
    noSnoozes: 'Nunca',
    snoozeHelp: 'Cuántas veces puedes posponer esta alarma.',
    seriesWithValue: 'Serie, {{value}}',
    setForMeeting: 'Solo esta reunión',
    setForSeries: 'Definido para toda la serie',
    meetingDiffers: 'Esta reunión: {{value}}',
    resetToSeries: 'Usar los ajustes de la serie',
    resetToDefaults: 'Usar mis valores predeterminados',
  },
  scope: {
    meeting: 'Esta reunión',
    series: 'Toda la serie',
  },
  appliesTo: {
    meeting: 'Se aplica solo a esta reunión.',
    series: 'Se aplica a todas las reuniones de la serie, también a las futuras.',
  },
  readOnly: 'Cambia la hora o el título en Google Calendar.',
  edit: 'Editar',
  delete: {
    action: 'Eliminar reunión',
    title: '¿Eliminar esta reunión?',
    message: 'Se eliminarán «{{title}}» y su alarma.',
    confirm: 'Eliminar',
    done: 'Reunión eliminada',
  },
  removed: {
    title: 'Esta reunión ya no está',
    message: 'Se canceló o se eliminó, así que su alarma no sonará.',
  },
};
