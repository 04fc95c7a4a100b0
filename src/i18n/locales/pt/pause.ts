import type { Section } from '../../section';

export const pause: Section<'pt', 'pause'> = {
  title: 'Pausar alarmes',
  explanation: 'Eles voltam sozinhos',
  paused: 'Alarmes em pausa',
  resumesAt: 'Voltam {{when}}',
  resume: 'Retomar agora',
  forHour: 'Por uma hora',
  untilTomorrow: 'Até amanhã',
  untilDate: 'Até uma data',
  pickDate: 'Escolha o dia em que voltam a tocar',
  footer:
    'As reuniões que começam durante a pausa não tocam. As seguintes tocam, mesmo com o app fechado.',
  confirm: 'Pausar',
  change: 'Alterar a pausa',
};
