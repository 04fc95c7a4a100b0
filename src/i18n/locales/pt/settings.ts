import type { Section } from '../../section';

export const settings: Section<'pt', 'settings'> = {
  title: 'Configurações',
  account: {
    title: 'Conta',
    syncNow: 'Sincronizar',
    reconnect: 'Reconectar',
    service: 'Google Agenda',
    notConnected: 'Não conectado',
    connect: 'Conectar',
  },
  sync: {
    syncing: 'Sincronizando…',
    synced: 'Sincronizado {{when}}',
    never: 'Ainda não sincronizado',
    offline:
      'Você está sem conexão. Os alarmes continuam tocando, e a sincronização será retomada automaticamente.',
    skipped_one:
      'Não foi possível ler {{count}} evento, e ele pode não tocar. Confira no Google Agenda.',
    skipped_other:
      'Não foi possível ler {{count}} eventos, e eles podem não tocar. Confira no Google Agenda.',
  },
  disconnect: {
    label: 'Desconectar',
    title: 'Desconectar o Google Agenda?',
    message:
      'As reuniões dessa conta e seus alarmes serão removidos deste celular. As que você adicionou continuam.',
    confirm: 'Desconectar',
    done: 'Agenda desconectada',
  },
  calendars: {
    title: 'Agendas',
    enabledCount: '{{enabledCount}} de {{totalCount}}',
    intro:
      'Tocam as reuniões das agendas que você ativar. Uma reunião em várias agendas toca só uma vez.',
    owned: 'Minhas agendas',
    shared: 'Outras agendas',
    loading: 'Procurando mais agendas…',
    loadFailed: 'Não foi possível atualizar a lista.',
    noneEnabled: 'Nenhuma agenda está ativa. Só tocam as reuniões que você adicionar.',
    signedOutTitle: 'Nenhuma agenda conectada',
    signedOutMessage: 'Conecte o Google Agenda para escolher quais agendas tocam.',
    connect: 'Conectar agenda',
  },
  sound: {
    title: 'Som',
  },
  offset: {
    label: 'Tocar',
    title: 'Quando tocar',
    explanation: 'Vale para todas as reuniões sem antecedência própria.',
  },
  tone: {
    label: 'Toque',
    preview: 'Ouvir',
    previewTone: 'Ouvir {{tone}}',
    stop: 'Parar',
    stopTone: 'Parar {{tone}}',
    previewFailed: 'Não foi possível reproduzir o toque. Tente novamente.',
    volumeNote: 'Aqui o som usa o volume de mídia. Use o alarme de teste para ouvir o volume real.',
    t1: {
      name: 'Marimba',
      description: 'Acolhedor e animado',
    },
    t2: {
      name: 'Sinos',
      description: 'Lento e claro',
    },
    t3: {
      name: 'Pulso',
      description: 'Bipes urgentes',
    },
    t4: {
      name: 'Amanhecer',
      description: 'Harpa crescente',
    },
    t5: {
      name: 'Farol',
      description: 'Chamado com eco',
    },
  },
  vibration: {
    label: 'Vibração',
    off: 'Desativada',
    low: 'Fraca',
    med: 'Média',
    high: 'Forte',
  },
  repeat: {
    label: 'Repetir até desligar',
    explanation: 'Senão, para depois de um minuto',
  },
  ringAgain: {
    label: 'Tocar de novo no início',
    explanation: 'A menos que você já tenha entrado',
  },
  dismiss: {
    title: 'Adiar e desligar',
    label: 'Como desligar um alarme',
    tap: 'Apertar',
    slide: 'Deslizar',
    sum: 'Somar',
    systemStopNote:
      'No iPhone, o botão Parar do sistema sempre funciona. Com “Somar”, o alarme toca de novo um minuto depois.',
  },
  snooze: {
    length: 'Adiar por',
    shorter: 'Adiar por menos tempo',
    longer: 'Adiar por mais tempo',
    count: 'Vezes por reunião',
    fewer: 'Adiar menos vezes',
    more: 'Adiar mais vezes',
    note: 'O adiamento nunca passa do início da reunião.',
  },
  alarms: {
    title: 'Alarmes',
    history: 'Histórico',
  },
  appearance: {
    title: 'Aparência',
  },
  theme: {
    label: 'Tema',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Escuro',
  },
  language: {
    label: 'Idioma',
    system: 'Sistema',
  },
  permissions: 'Permissões',
  data: {
    title: 'Seus dados',
    privacy:
      'Suas reuniões ficam neste celular. O app só lê sua agenda e não coleta nem compartilha nada.',
    removalFailed: 'Não foi possível concluir a remoção. Tente novamente.',
  },
  deleteAll: {
    label: 'Excluir todos os dados',
    title: 'Excluir todos os dados?',
    message:
      'Isso exclui as reuniões, os alarmes e as configurações do app e desconecta sua conta. Não dá para desfazer. Seu Google Agenda não muda.',
    confirm: 'Excluir',
  },
};
