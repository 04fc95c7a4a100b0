import type { Section } from '../../section';

export const editor: Section<'pt', 'editor'> = {
  offset: {
    label: 'Quando tocar',
    default: 'Padrão',
    defaultWithValue: 'Padrão, {{value}}',
    atStart: 'No início',
    custom: 'Outro',
    customField: 'Minutos antes do início',
  },
  errors: {
    offsetNotNumber: 'Digite minutos inteiros, de 0 a 1440',
    offsetTooLarge: 'O máximo é 1440 minutos, ou seja, um dia',
  },
};
