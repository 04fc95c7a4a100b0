import type { Section } from '../../section';

export const notifications: Section<'es', 'notifications'> = {
  alarmBody: 'Empieza {{when}}',
  missedBody: 'Alarma perdida de la reunión prevista {{when}}',
  dismiss: 'Detener',
  open: 'Abrir',
  test: {
    title: 'Alarma de prueba',
    body: 'Así sonarán tus reuniones',
    missedBody: 'No respondiste a la alarma de prueba',
  },
  channels: {
    alarms: 'Alarmas de reuniones',
    missed: 'Alarmas perdidas',
    notices: 'Calendario y sincronización',
  },
  horizon: {
    title: 'Mantén tus alarmas activas',
    body: 'Abre la app para programar las alarmas de tus próximas reuniones.',
  },
  reconnect: {
    title: 'Vuelve a conectar el calendario',
    body: 'Tus alarmas siguen sonando, pero los cambios del calendario no llegarán hasta que vuelvas a iniciar sesión.',
  },
  syncFailing: {
    title: 'El calendario no se sincroniza',
    body: 'La sincronización falla desde hace un día y puede que las reuniones nuevas o reprogramadas no suenen. Abre la app para revisarlo.',
  },
};
