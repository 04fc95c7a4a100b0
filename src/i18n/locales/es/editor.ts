import type { Section } from '../../section';

export const editor: Section<'es', 'editor'> = {
  offset: {
    label: 'Cuándo suena',
    default: 'Predeterminado',
    defaultWithValue: 'Predeterminado, {{value}}',
    atStart: 'Al empezar',
    custom: 'Otro',
    customField: 'Minutos antes del inicio',
  },
  errors: {
    offsetNotNumber: 'Escribe minutos enteros, de 0 a 1440',
    offsetTooLarge: 'El máximo es 1440 minutos, es decir, un día',
  },
};
