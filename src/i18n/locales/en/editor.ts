export const editor = {
  offset: {
    label: 'When to ring',
    default: 'Default',
    defaultWithValue: 'Default, {{value}}',
    atStart: 'At start',
    custom: 'Custom',
    customField: 'Minutes before the start',
  },
  errors: {
    offsetNotNumber: 'Enter whole minutes, from 0 to 1440',
    offsetTooLarge: 'The most is 1440 minutes, or one day',
  },
} as const;
