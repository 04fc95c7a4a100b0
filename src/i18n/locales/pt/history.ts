import type { Section } from '../../section';

export const history: Section<'pt', 'history'> = {
  title: 'Histórico',
  subtitle: 'Alarmes dos últimos {{dayCount}} dias',
  empty: {
    title: 'Nenhum alarme ainda',
    message: 'Depois que um alarme tocar, você verá aqui quando ele tocou e como você respondeu.',
    action: 'Verificar se os alarmes tocam',
  },
  planned: 'Previsto {{atTime}}',
  rang: 'Tocou {{atTime}}',
  rangLate: 'Tocou {{atTime}}, com {{duration}} de atraso',
  didNotRing: 'Não tocou',
  kind: {
    snooze: 'Após adiar',
    repeat: 'Repetição',
    atStart: 'De novo no início',
  },
  outcome: {
    dismissed: 'Desligado',
    joined: 'Você entrou',
    snoozed: 'Adiado',
    missed: 'Perdido',
    cancelled: 'Cancelado',
  },
};
