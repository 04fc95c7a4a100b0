import type { Section } from '../../section';

export const app: Section<'es', 'app'> = {
  writeFailed: 'No se pudo guardar. No se ha cambiado nada.',
  stopAlarm: 'Detener alarma',
  database: {
    title: 'No se pueden abrir tus reuniones',
    message:
      'No se ha borrado nada y las alarmas ya programadas seguirán sonando. Libera espacio o reinicia el teléfono y vuelve a intentarlo.',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Tus reuniones están a salvo y tus alarmas seguirán sonando.',
  },
  notFound: {
    title: 'Aquí no hay nada',
    message: 'Este enlace no lleva a ninguna parte de Meeting Alarm.',
    action: 'Ir a mis reuniones',
  },
};
