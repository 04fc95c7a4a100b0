import type { Section } from '../../section';

export const account: Section<'pt', 'account'> = {
  synced: 'Sincronizado',
  offline: 'Você está sem conexão. Seus alarmes continuam tocando.',
  replace: {
    title: 'Mudar para {{nextEmail}}?',
    message:
      'As reuniões de {{currentEmail}} e suas configurações de alarme serão removidas deste celular.',
    confirm: 'Mudar',
  },
  errors: {
    reconnect: 'Reconecte a agenda',
    network: 'Não foi possível acessar o Google. Verifique sua conexão.',
    timeout: 'O Google demorou para responder. Tente novamente.',
    rateLimited: 'O Google está ocupado. Tente em alguns minutos.',
    server: 'O Google Agenda está com problemas. Tente mais tarde.',
    notFound: 'Uma agenda foi removida ou não é mais compartilhada com você.',
    invalidResponse: 'Não foi possível ler a resposta do Google. Talvez o Wi-Fi exija login.',
    tooManyEvents: 'Uma agenda tem mais de 10.000 eventos futuros, demais para sincronizar.',
    apiDisabled: 'O Google Agenda não está ativado nesta versão do app.',
    noCalendarService: 'Esta conta não tem Google Agenda. Tente outra.',
    tokenStorage: 'O armazenamento seguro do celular está indisponível. Tente novamente.',
    unknown: 'Algo deu errado. Tente novamente.',
    accessDenied: 'O acesso à agenda não foi permitido. Faça login de novo e permita.',
    noBrowser: 'É preciso um navegador para fazer login. Instale um e tente novamente.',
    misconfigured: 'O Google não aceita login desta versão do app.',
    notConfigured:
      'O login não está configurado nesta versão do app. Você pode adicionar reuniões manualmente.',
  },
};
