import type { Section } from '../../section';

export const filters: Section<'pt', 'filters'> = {
  title: 'Quais reuniões tocam',
  intro:
    'As reuniões silenciadas continuam na lista. A chave de cada reunião sempre tem prioridade.',
  invitations: 'Tocar para convites',
  events: 'Tocar para outros eventos',
  limit: 'Restringir',
  ringTentative: {
    label: 'Provisórios',
    explanation: 'Você respondeu “Talvez”',
  },
  ringUnanswered: {
    label: 'Sem resposta',
    explanation: 'Você ainda não respondeu',
  },
  ringUnansweredAtNight: {
    label: 'Sem resposta, à noite',
    explanation: '{{from}} – {{until}}. Qualquer convite poderia acordar você.',
  },
  ringDeclined: {
    label: 'Recusados',
    explanation: 'Você respondeu “Não”',
  },
  ringFocusTime: {
    label: 'Horário de foco',
    explanation: 'Tempo que você reservou para si',
  },
  ringFromGmail: {
    label: 'Criados pelo Gmail',
    explanation: 'Voos, hotéis e reservas',
  },
  requireJoinUrl: {
    label: 'Só com link de vídeo',
    explanation: 'As outras reuniões não tocam',
  },
  keywords: {
    title: 'Silenciar pelo título',
    label: 'Palavras-chave',
    placeholder: 'almoço, opcional',
    add: 'Adicionar palavra-chave',
    remove: 'Remover {{keyword}}',
    explanation:
      'Títulos com uma destas palavras ou frases inteiras não tocam. Separe com vírgulas: até {{maxCount}}, com {{maxLength}} caracteres cada.',
    duplicate: 'Isso já está na sua lista.',
    tooLong: 'Uma palavra-chave pode ter até {{maxLength}} caracteres.',
    tooMany: 'O limite é de {{maxCount}} palavras-chave. Remova uma primeiro.',
    added_one: '{{count}} palavra-chave adicionada',
    added_other: '{{count}} palavras-chave adicionadas',
  },
  discard: {
    title: 'Descartar o que você digitou?',
    message: 'Não foi possível adicionar às suas palavras-chave.',
    confirm: 'Descartar',
    cancel: 'Continuar editando',
  },
  summary: {
    silenced_one: '{{count}} reunião silenciada',
    silenced_other: '{{count}} reuniões silenciadas',
    none: 'Nenhuma reunião silenciada',
    upcoming_one: 'De {{count}} agendada',
    upcoming_other: 'De {{count}} agendadas',
    noUpcoming: 'Você não tem nenhuma agendada',
    show: 'Ver',
    hint: 'Para uma delas tocar mesmo assim, abra-a e ative o alarme.',
    showMore: 'Mostrar mais',
  },
};
