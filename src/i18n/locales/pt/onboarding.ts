import type { Section } from '../../section';

export const onboarding: Section<'pt', 'onboarding'> = {
  progress: 'Etapa {{step}} de {{total}}',
  continue: 'Continuar',
  sample: {
    title: 'Reunião de equipe',
    startsIn: 'Começa em {{duration}}',
  },
  signIn: {
    title: 'Nunca perca uma reunião',
    message:
      'Suas reuniões tocam como um despertador, em tela cheia. Basta um toque para entrar na chamada.',
    readOnly: {
      title: 'Acesso somente leitura',
      explanation: 'O app não pode alterar sua agenda.',
    },
    onDevice: {
      title: 'Fica no seu celular',
      explanation: 'Nada é coletado nem compartilhado.',
    },
    start: 'Fazer login com o Google',
    pending: 'Fazendo login…',
    skip: 'Pular login',
    connected: 'Conta conectada: {{email}}',
  },
  permissions: {
    title: 'Deixe tocar',
    message: 'Com estas permissões, os alarmes chegam mesmo com o celular bloqueado.',
  },
  offset: {
    title: 'Com que antecedência?',
    message: 'Escolha quando os alarmes tocam. Dá para mudar em cada reunião.',
    example: 'Alarme para uma reunião às {{time}}',
    dayBefore: 'No dia anterior',
    ringsAgain: 'E de novo às {{time}}',
    finish: 'Começar',
  },
};
