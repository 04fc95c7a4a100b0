import type { Section } from '../../section';

export const account: Section<'es', 'account'> = {
  synced: 'Sincronizado',
  offline: 'No tienes conexión. Tus alarmas siguen sonando.',
  replace: {
    title: '¿Cambiar a {{nextEmail}}?',
    message:
      'Las reuniones de {{currentEmail}} y sus ajustes de alarma se quitarán de este teléfono.',
    confirm: 'Cambiar',
  },
  errors: {
    reconnect: 'Vuelve a conectar el calendario',
    network: 'No se pudo conectar con Google. Revisa tu conexión.',
    timeout: 'Google tardó demasiado en responder. Inténtalo de nuevo.',
    rateLimited: 'Google está saturado. Inténtalo en unos minutos.',
    server: 'Google Calendar tiene problemas. Inténtalo más tarde.',
    notFound: 'Un calendario se eliminó o ya no se comparte contigo.',
    invalidResponse: 'No se pudo leer la respuesta de Google. Quizá tu wifi pida iniciar sesión.',
    tooManyEvents:
      'Un calendario tiene más de 10 000 eventos próximos, demasiados para sincronizar.',
    apiDisabled: 'Google Calendar no está habilitado en esta versión de la app.',
    noCalendarService: 'Esta cuenta no tiene Google Calendar. Prueba con otra.',
    tokenStorage: 'El almacenamiento seguro del teléfono no está disponible. Inténtalo de nuevo.',
    unknown: 'Algo salió mal. Inténtalo de nuevo.',
    accessDenied: 'No se permitió el acceso al calendario. Vuelve a iniciar sesión y permítelo.',
    noBrowser: 'Necesitas un navegador para iniciar sesión. Instala uno e inténtalo de nuevo.',
    misconfigured: 'Google no acepta el inicio de sesión desde esta versión de la app.',
    notConfigured:
      'El inicio de sesión no está configurado en esta versión de la app. Puedes añadir reuniones a mano.',
  },
};
