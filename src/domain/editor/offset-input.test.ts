import { parseOffsetInput, toOffsetInput } from './offset-input';

test.each([
  ['0', 0],
  ['1440', 1440],
  [' 45 ', 45],
  ['045', 45],
  ['４５', 45],
  ['45 min', 45],
  ['45 Minuten', 45],
  ['45分钟', 45],
  ['1,440', 1440],
  ['1.440', 1440],
  ['1\u202f440', 1440],
])('reads the custom text %j as %i minutes', (text, offsetMin) => {
  expect(parseOffsetInput(text)).toEqual({ offsetMin });
});

test.each(['', ' ', '-5', '1.5', '0.500', '1e3', '0x10', '2 h', 'soon'])(
  'rejects %j, which is not a whole number of minutes',
  (text) => {
    expect(parseOffsetInput(text)).toEqual({ errorKey: 'editor.errors.offsetNotNumber' });
  },
);

test.each(['1441', '9'.repeat(400)])('rejects an offset above one day (case %#)', (text) => {
  expect(parseOffsetInput(text)).toEqual({ errorKey: 'editor.errors.offsetTooLarge' });
});

test('shows only an offset that is not a preset as custom text', () => {
  expect([null, 0, 30, 45].map(toOffsetInput)).toEqual([null, 0, 30, '45']);
});
