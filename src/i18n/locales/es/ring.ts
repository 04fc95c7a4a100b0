import type { Section } from '../../section';

export const ring: Section<'es', 'ring'> = {
  link: {
    openFailed: 'No se pudo abrir el enlace',
    copy: 'Copiar enlace',
    copied: 'Enlace copiado',
    copyFailed: 'No se pudo copiar el enlace',
  },
  answerFailed: 'No se pudo guardar tu respuesta. Inténtalo de nuevo.',
  status: {
    upcoming: 'Empieza en {{duration}}',
    starting: 'Empieza ahora',
    started: 'Empezó hace {{duration}}',
  },
  dial: {
    upcoming: 'Empieza en',
    started: 'Empezó hace',
    minutes_one: 'minuto',
    minutes_other: 'minutos',
    hours_one: 'hora',
    hours_other: 'horas',
    minutesAgo_one: 'minuto',
    minutesAgo_other: 'minutos',
  },
  meetingCount_one: '{{count}} reunión',
  meetingCount_other: '{{count}} reuniones',
  snooze: {
    for: 'Posponer {{duration}}',
    until: 'Posponer {{untilTime}}',
    remaining_one: 'queda {{count}}',
    remaining_other: 'quedan {{count}}',
    partial: '{{snoozedCount}} de {{meetingCount}} reuniones',
    noneLeft: 'Ya no puedes posponer más',
    tooLate: 'Ya es tarde para posponer',
  },
  slide: 'Desliza para detener',
  sum: {
    prompt: 'Resuelve para detener',
    wrong: 'No es correcto. Prueba con esta.',
    question: '¿Cuánto es {{first}} más {{second}}?',
    answer: 'Tu respuesta: {{answer}}',
    delete: 'Borrar el último dígito',
    submit: 'Comprobar respuesta',
  },
};
