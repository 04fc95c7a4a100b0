import type { Section } from '../../section';

export const editor: Section<'fr', 'editor'> = {
  offset: {
    label: 'Quand sonner',
    default: 'Par défaut',
    defaultWithValue: 'Par défaut, {{value}}',
    atStart: 'Au début',
    custom: 'Autre',
    customField: 'Minutes avant le début',
  },
  errors: {
    offsetNotNumber: 'Saisissez un nombre entier de minutes, de 0 à 1440',
    offsetTooLarge: 'Le maximum est de 1440 minutes, soit un jour',
  },
};
