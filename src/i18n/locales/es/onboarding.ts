import type { Section } from '../../section';

export const onboarding: Section<'es', 'onboarding'> = {
  progress: 'Paso {{step}} de {{total}}',
  continue: 'Continuar',
  sample: {
    title: 'Reunión de equipo',
    startsIn: 'Empieza en {{duration}}',
  },
  signIn: {
    title: 'No faltes a ninguna reunión',
    message:
      'Tus reuniones suenan como un despertador, a pantalla completa. Un toque y entras en la llamada.',
    readOnly: {
      title: 'Acceso de solo lectura',
      explanation: 'La app no puede cambiar tu calendario.',
    },
    onDevice: {
      title: 'Se queda en tu teléfono',
      explanation: 'No se recopila ni se comparte nada.',
    },
    start: 'Iniciar sesión con Google',
    pending: 'Iniciando sesión…',
    skip: 'Omitir inicio de sesión',
    connected: 'Cuenta conectada: {{email}}',
  },
  permissions: {
    title: 'Deja que suene',
    message: 'Con estos permisos, las alarmas te llegan incluso con el teléfono bloqueado.',
  },
  offset: {
    title: '¿Con qué antelación?',
    message: 'Elige cuándo suenan las alarmas. Puedes cambiarlo en cada reunión.',
    example: 'Alarma para una reunión a las {{time}}',
    dayBefore: 'El día anterior',
    ringsAgain: 'Y otra vez a las {{time}}',
    finish: 'Empezar',
  },
};
