import type { Section } from '../../section';

export const ring: Section<'pt', 'ring'> = {
  link: {
    openFailed: 'Não foi possível abrir o link',
    copy: 'Copiar link',
    copied: 'Link copiado',
    copyFailed: 'Não foi possível copiar o link',
  },
  answerFailed: 'Não foi possível salvar sua resposta. Tente novamente.',
  status: {
    upcoming: 'Começa em {{duration}}',
    starting: 'Começa agora',
    started: 'Começou há {{duration}}',
  },
  dial: {
    upcoming: 'Começa em',
    started: 'Começou há',
    minutes_one: 'minuto',
    minutes_other: 'minutos',
    hours_one: 'hora',
    hours_other: 'horas',
    minutesAgo_one: 'minuto',
    minutesAgo_other: 'minutos',
  },
  meetingCount_one: '{{count}} reunião',
  meetingCount_other: '{{count}} reuniões',
  snooze: {
    for: 'Adiar {{duration}}',
    until: 'Adiar {{untilTime}}',
    remaining_one: 'resta {{count}}',
    remaining_other: 'restam {{count}}',
    partial: '{{snoozedCount}} de {{meetingCount}} reuniões',
    noneLeft: 'Não é possível adiar mais',
    tooLate: 'Tarde demais para adiar',
  },
  slide: 'Deslize para desligar',
  sum: {
    prompt: 'Resolva para desligar',
    wrong: 'Não é isso. Tente esta.',
    question: 'Quanto é {{first}} mais {{second}}?',
    answer: 'Sua resposta: {{answer}}',
    delete: 'Apagar o último dígito',
    submit: 'Conferir resposta',
  },
};
