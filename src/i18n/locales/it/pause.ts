import type { Section } from '../../section';

export const pause: Section<'it', 'pause'> = {
  title: 'Metti in pausa le sveglie',
  explanation: 'Si riattivano da sole',
  paused: 'Sveglie in pausa',
  resumesAt: 'Si riattivano {{when}}',
  resume: 'Riattiva ora',
  forHour: 'Per un’ora',
  untilTomorrow: 'Fino a domani',
  untilDate: 'Fino a una data',
  pickDate: 'Scegli il giorno in cui tornano a suonare',
  footer:
    'Le riunioni che iniziano durante la pausa non suoneranno. Le successive sì, anche con l’app chiusa.',
  confirm: 'Metti in pausa',
  change: 'Modifica la pausa',
};
