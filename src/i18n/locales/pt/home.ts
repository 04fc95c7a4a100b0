import type { Section } from '../../section';

export const home: Section<'pt', 'home'> = {
  title: 'Reuniões',
  settings: 'Configurações',
  addMeeting: 'Adicionar reunião',
  connectCalendar: 'Conectar agenda',
  allAlarms: 'Todos os alarmes',
  sync: {
    notConnected: 'Nenhuma agenda conectada',
    syncing: 'Sincronizando…',
    never: 'Ainda não sincronizado',
    synced: 'Sincronizado {{ago}}',
    failed: 'Falha ao sincronizar · atualizado {{ago}}',
    offline: 'Sem conexão, última sincronização {{when}}',
    offlineNeverSynced: 'Sem conexão. Sua agenda será sincronizada quando a conexão voltar.',
  },
  card: {
    nextAlarmIn: 'Próximo alarme em',
    snoozedFor: 'Adiado, toca de novo em',
    rings: 'Alarme: {{when}}',
    starts: 'Início: {{when}}',
    units: {
      days: 'd',
      hours: 'h',
      minutes: 'min',
      seconds: 's',
    },
    noAlarm: 'Nenhum alarme programado',
    noAlarmMessage: 'Nenhuma das reuniões abaixo vai tocar.',
    allOff: 'Todos os alarmes estão desativados',
    allOffMessage: 'Nada vai tocar até você ativá-los de novo.',
    turnOn: 'Ativar alarmes',
  },
  search: {
    label: 'Buscar reuniões',
    clear: 'Limpar busca',
  },
  filter: {
    label: 'Filtrar por alarme',
    all: 'Todas',
    alarmOn: 'Com alarme',
    alarmOff: 'Sem alarme',
  },
  row: {
    allDay: 'Dia todo',
    tooSoon: 'Em cima da hora',
    now: 'Agora',
    alarmSwitch: 'Alarme de {{title}}',
    source: {
      google: 'Do Google Agenda',
      manual: 'Adicionada por você',
    },
  },
  empty: {
    loading: 'Carregando suas reuniões',
    title: 'Nenhuma reunião marcada',
    signedOutMessage:
      'Conecte sua agenda e suas reuniões vão tocar como alarmes. Ou adicione uma manualmente.',
    connectedMessage:
      'Aproveite a calma. As novas reuniões da sua agenda ganham alarme automaticamente.',
    syncNow: 'Sincronizar agora',
    syncFailed: 'Não foi possível carregar suas reuniões',
    offline: 'Aguardando conexão',
    offlineMessage:
      'Sua agenda carrega quando a conexão voltar. As reuniões que você adiciona tocam mesmo sem conexão.',
  },
  noResult: {
    title: 'Nenhuma reunião encontrada',
    query: 'Nada aqui corresponde a “{{query}}”.',
    alarmOn: 'Nenhuma reunião está com o alarme ativado.',
    alarmOff: 'Todas as reuniões estão com o alarme ativado.',
    showAll: 'Ver todas as reuniões',
  },
};
