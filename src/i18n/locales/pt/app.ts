import type { Section } from '../../section';

export const app: Section<'pt', 'app'> = {
  writeFailed: 'Não foi possível salvar. Nada foi alterado.',
  stopAlarm: 'Parar alarme',
  database: {
    title: 'Não foi possível abrir suas reuniões',
    message:
      'Nada foi apagado, e os alarmes já programados vão tocar normalmente. Libere espaço ou reinicie o celular e tente de novo.',
  },
  crash: {
    title: 'Algo deu errado',
    message: 'Suas reuniões estão seguras e seus alarmes vão tocar normalmente.',
  },
  notFound: {
    title: 'Nada por aqui',
    message: 'Este link não leva a nenhum lugar no Meeting Alarm.',
    action: 'Ir para minhas reuniões',
  },
};
