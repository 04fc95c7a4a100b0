import type { Section } from '../../section';

export const notifications: Section<'pt', 'notifications'> = {
  alarmBody: 'Começa {{when}}',
  missedBody: 'Alarme perdido da reunião com início {{when}}',
  dismiss: 'Desligar',
  open: 'Abrir',
  test: {
    title: 'Alarme de teste',
    body: 'É assim que suas reuniões vão tocar',
    missedBody: 'O alarme de teste ficou sem resposta',
  },
  channels: {
    alarms: 'Alarmes de reuniões',
    missed: 'Alarmes perdidos',
    notices: 'Agenda e sincronização',
  },
  horizon: {
    title: 'Mantenha seus alarmes ativos',
    body: 'Abra o app para programar os alarmes das próximas reuniões.',
  },
  reconnect: {
    title: 'Reconecte a agenda',
    body: 'Seus alarmes continuam tocando, mas as mudanças da agenda só chegam depois que você fizer login de novo.',
  },
  syncFailing: {
    title: 'A agenda não está sincronizando',
    body: 'A sincronização falha há um dia, e reuniões novas ou remarcadas podem não tocar. Abra o app para verificar.',
  },
};
