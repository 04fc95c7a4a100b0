import type { Section } from '../../section';

export const meeting: Section<'pt', 'meeting'> = {
  source: {
    google: 'Google Agenda',
    manual: 'Adicionada por você',
  },
  recurring: 'Recorrente',
  now: 'Agora',
  dayAndTime: '{{day}}, {{time}}',
  noLink: 'Sem link de vídeo',
  allDay: {
    label: 'o dia todo',
    title: 'Sem alarme',
    message: 'Eventos que duram o dia todo não têm horário de início.',
  },
  timeline: {
    rings: 'Toca',
    ringsAgain: 'Toca de novo',
    starts: 'Começa',
    started: 'Começou',
  },
  tooSoon: 'Não dava tempo de tocar {{duration}} antes, então tocou imediatamente.',
  schedulingError: {
    message: 'Seu celular não aceitou este alarme, e ele pode não tocar.',
    action: 'Verificar',
  },
  allAlarmsOff: {
    message: 'Nenhuma reunião toca até você reativar os alarmes.',
    action: 'Ativar',
  },
  followUp: {
    title: 'Ainda vai tocar',
    snooze: 'Alarme adiado',
    repeat: 'Repetição',
    atStart: 'De novo no início',
    cancel: 'Cancelar: {{alarm}}',
    cancelled: 'Toque cancelado',
  },
  settings: {
    title: 'Alarme desta reunião',
    scopeTitle: 'Alarme para',
    alarm: 'Alarme',
    ring: 'Tocar',
    snoozes: 'Adiamentos',
    noSnoozes: 'Nenhum',
    snoozeHelp: 'Quantas vezes você pode adiar este alarme.',
    seriesWithValue: 'Série, {{value}}',
    setForMeeting: 'Só esta reunião',
    setForSeries: 'Definido para toda a série',
    meetingDiffers: 'Esta reunião: {{value}}',
    resetToSeries: 'Usar as configurações da série',
    resetToDefaults: 'Usar meus padrões',
  },
  scope: {
    meeting: 'Esta reunião',
    series: 'Toda a série',
  },
  appliesTo: {
    meeting: 'Vale só para esta reunião.',
    series: 'Vale para todas as reuniões da série, inclusive as futuras.',
  },
  readOnly: 'Altere o horário ou o título no Google Agenda.',
  edit: 'Editar',
  delete: {
    action: 'Excluir reunião',
    title: 'Excluir esta reunião?',
    message: 'A reunião “{{title}}” e o alarme dela serão excluídos.',
    confirm: 'Excluir',
    done: 'Reunião excluída',
  },
  removed: {
    title: 'Esta reunião não existe mais',
    message: 'Ela foi cancelada ou excluída, então o alarme não vai tocar.',
  },
};
