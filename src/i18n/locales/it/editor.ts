import type { Section } from '../../section';

export const editor: Section<'it', 'editor'> = {
  offset: {
    label: 'Quando suona',
    default: 'Predefinito',
    defaultWithValue: 'Predefinito, {{value}}',
    atStart: 'All’inizio',
    custom: 'Altro',
    customField: 'Minuti prima dell’inizio',
  },
  errors: {
    offsetNotNumber: 'Inserisci minuti interi, da 0 a 1440',
    offsetTooLarge: 'Il massimo è 1440 minuti, cioè un giorno',
  },
};
