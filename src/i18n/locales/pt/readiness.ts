import type { Section } from '../../section';

export const readiness: Section<'pt', 'readiness'> = {
  title: 'Pronto para tocar',
  summary: {
    allGranted: 'Permissões concedidas',
    ready: 'Tudo certo',
    readyExplanation: 'Nada aqui impede seus alarmes.',
    warning: 'Quase pronto',
    danger: 'Os alarmes podem não tocar',
    problemCount_one: '{{count}} item para verificar',
    problemCount_other: '{{count}} itens para verificar',
  },
  groups: {
    permissions: 'Permissões',
    phone: 'Celular',
    schedule: 'Alarmes e agenda',
  },
  permissionStates: {
    granted: 'Concedida',
    denied: 'Negada',
    notAsked: 'Pendente',
  },
  permissions: {
    notifications: {
      title: 'Notificações',
      explanation: 'Mostra os alarmes e avisa se você perder um.',
    },
    alarmKit: {
      title: 'Alarmes',
      explanation: 'Toca no modo silencioso e no Foco.',
    },
    exactAlarms: {
      title: 'Alarmes exatos',
      explanation: 'Toca na hora certa, sem atraso.',
    },
    fullScreen: {
      title: 'Tela cheia',
      explanation: 'Acende a tela, mesmo bloqueada.',
    },
    doNotDisturb: {
      title: 'Não perturbe',
      explanation: 'Sem esse acesso, um alarme pode ficar mudo.',
    },
  },
  conditions: {
    alarmVolume: {
      title: 'Volume do alarme',
      ok: 'Audível',
      blocking: 'Muito baixo',
    },
    doNotDisturbMode: {
      title: 'Modo atual',
      ok: 'Permite alarmes',
      blocking: 'Bloqueia alarmes',
    },
    battery: {
      title: 'Uso da bateria',
      ok: 'Permitido',
      blocking: 'Restrito',
    },
  },
  schedule: {
    allAlarms: 'Todos os alarmes',
    paused: 'Em pausa',
    plan: 'Neste celular',
    alarmCount_one: '{{count}} alarme',
    alarmCount_other: '{{count}} alarmes',
    noAlarms: 'Nenhum',
    lastAlarm: 'O último toca {{when}}.',
    footer:
      'Os alarmes são programados com até {{days}} dias de antecedência e tocam sem conexão. Os seguintes entram conforme se aproximam.',
    lastSync: 'Última sincronização',
    neverSynced: 'Ainda não',
  },
  problems: {
    notifications: {
      title: 'As notificações estão bloqueadas',
      explanation: 'Permita as notificações para não perder um alarme.',
    },
    notices: {
      title: 'Notificações desativadas',
      explanation:
        'Os alarmes tocam, mas você não saberá dos perdidos nem de falhas de sincronização.',
    },
    alarmKit: {
      title: 'No modo silencioso, os alarmes podem ficar mudos',
      explanation: 'Até você permitir os alarmes, eles chegam como notificações comuns.',
    },
    exactAlarms: {
      title: 'Os alarmes podem atrasar',
      explanation: 'Permita “Alarmes e lembretes” para que toquem na hora.',
    },
    fullScreen: {
      title: 'Os alarmes não abrem em tela cheia',
      explanation: 'Você só recebe uma notificação, que pode passar despercebida.',
    },
    doNotDisturb: {
      title: 'Sem acesso ao Não perturbe',
      explanation: 'Um alarme pode ficar mudo com o Não perturbe ativado.',
    },
    alarmVolume: {
      title: 'O volume do alarme está no mínimo',
      explanation: 'Aumente-o. Ele é separado do volume do toque e de mídia.',
    },
    doNotDisturbMode: {
      title: 'O Não perturbe bloqueia os alarmes',
      explanation: 'Permita alarmes no modo atual ou desative-o.',
    },
    battery: {
      title: 'O limite de bateria pode impedir alarmes',
      explanation: 'Em Bateria, permita o uso do app em segundo plano.',
    },
    scheduling: {
      title: 'Alguns alarmes não foram programados',
      explanation: 'Seu celular os recusou. Se continuar, reinicie-o.',
    },
    notificationFallback: {
      title: 'No modo silencioso, os alarmes ficam mudos',
      explanation:
        'Antes do iOS 26.1, os alarmes chegam como notificações. Atualize o iOS, ou desative o modo silencioso e permita notificações urgentes.',
    },
    reconnect: {
      title: 'Reconecte a agenda',
      explanation:
        'O Google encerrou sua sessão. Seus alarmes continuam tocando, mas reuniões novas ou remarcadas não chegam.',
    },
    staleSync: {
      title: 'A agenda pode estar desatualizada',
      explanation: 'Reuniões novas ou remarcadas podem não tocar até a próxima sincronização.',
    },
    shortHorizon: {
      title: 'Alarmes demais de uma vez',
      explanation:
        'Eles cobrem menos de um dia. Abra o app com frequência ou deixe menos reuniões tocarem.',
    },
    allAlarmsOff: {
      title: 'Alarmes desativados',
      explanation: 'Nenhuma reunião toca até você reativar os alarmes.',
    },
    paused: {
      title: 'Alarmes em pausa',
    },
  },
  actions: {
    fix: 'Corrigir',
    details: 'Detalhes',
    allow: 'Permitir',
    signIn: 'Fazer login',
    syncNow: 'Sincronizar',
    chooseMeetings: 'Escolher reuniões',
    turnOn: 'Ativar',
    resume: 'Retomar agora',
  },
  actionLabel: '{{action}}: {{subject}}',
  accessFailed: 'Não foi possível abrir. Altere nas configurações do celular.',
  retrySucceeded: 'Todos os alarmes estão programados',
  retryFailed: 'Ainda não programados. Reinicie o celular e tente novamente.',
  test: {
    start: 'Testar',
    countdown_one: 'Toca em {{count}} segundo',
    countdown_other: 'Toca em {{count}} segundos',
    waiting: 'Aguardando o alarme…',
    lockHint: 'Bloqueie o celular para um teste real.',
    cancel: 'Cancelar o alarme de teste',
    failed: 'Seu celular recusou o alarme de teste.',
  },
};
