import type { Section } from '../../section';

export const filters: Section<'es', 'filters'> = {
  title: 'Qué reuniones suenan',
  intro:
    'Las reuniones silenciadas siguen en tu lista. El interruptor de cada reunión siempre tiene prioridad.',
  invitations: 'Sonar con invitaciones',
  events: 'Sonar con otros eventos',
  limit: 'Restringir',
  ringTentative: {
    label: 'Provisionales',
    explanation: 'Respondiste «Quizás»',
  },
  ringUnanswered: {
    label: 'Sin responder',
    explanation: 'Aún no has respondido',
  },
  ringUnansweredAtNight: {
    label: 'Sin responder, de noche',
    explanation: '{{from}} – {{until}}. Cualquiera que te invite podría despertarte.',
  },
  ringDeclined: {
    label: 'Rechazadas',
    explanation: 'Respondiste «No»',
  },
  ringFocusTime: {
    label: 'Tiempo de concentración',
    explanation: 'Tiempo que reservaste para ti',
  },
  ringFromGmail: {
    label: 'Creados desde Gmail',
    explanation: 'Vuelos, hoteles y reservas',
  },
  requireJoinUrl: {
    label: 'Solo con enlace de vídeo',
    explanation: 'Las demás reuniones no suenan',
  },
  keywords: {
    title: 'Silenciar por título',
    label: 'Palabras clave',
    placeholder: 'almuerzo, opcional',
    add: 'Añadir palabra clave',
    remove: 'Quitar {{keyword}}',
    explanation:
      'No sonarán los títulos que contengan una de estas palabras o frases completas. Sepáralas con comas: hasta {{maxCount}}, de {{maxLength}} caracteres cada una.',
    duplicate: 'Ya está en tu lista.',
    tooLong: 'Una palabra clave puede tener hasta {{maxLength}} caracteres.',
    tooMany: 'Puedes tener hasta {{maxCount}} palabras clave. Quita una primero.',
    added_one: '{{count}} palabra clave añadida',
    added_other: '{{count}} palabras clave añadidas',
  },
  discard: {
    title: '¿Descartar lo que escribiste?',
    message: 'No se pudo añadir a tus palabras clave.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  summary: {
    silenced_one: '{{count}} reunión silenciada',
    silenced_other: '{{count}} reuniones silenciadas',
    none: 'Ninguna reunión silenciada',
    upcoming_one: 'De {{count}} próxima',
    upcoming_other: 'De {{count}} próximas',
    noUpcoming: 'No tienes ninguna próxima',
    show: 'Ver',
    hint: 'Para que una suene de todos modos, ábrela y activa su alarma.',
    showMore: 'Ver más',
  },
};
