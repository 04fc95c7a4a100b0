import type { Section } from '../../section';

export const editor: Section<'de', 'editor'> = {
  offset: {
    label: 'Wann es klingelt',
    default: 'Standard',
    defaultWithValue: 'Standard, {{value}}',
    atStart: 'Zu Beginn',
    custom: 'Andere Zeit',
    customField: 'Minuten vor Beginn',
  },
  errors: {
    offsetNotNumber: 'Gib ganze Minuten von 0 bis 1440 ein',
    offsetTooLarge: 'Höchstens 1440 Minuten, also ein Tag',
  },
};
