import { addKeywords } from './add-keywords';

test.each([',', ', ', '，', '、', '\n', '\r\n', '\t'])('splits the text at %j', (separator) => {
  expect(addKeywords([], `lunch${separator}午餐`).keywords).toEqual(['lunch', '午餐']);
});

test('keeps a phrase as typed, without extra spaces', () => {
  expect(addKeywords([], '  Café \u00a0 Hour ').keywords).toEqual(['Café Hour']);
});

test('ignores entries without a visible character', () => {
  expect(addKeywords([], ' ,,\u200b\n')).toEqual({ keywords: [], rejectedText: '', error: null });
});

test('skips entries that differ only in case, accents or width', () => {
  expect(addKeywords(['café'], 'CAFE, gym, ＧＹＭ')).toEqual({
    keywords: ['café', 'gym'],
    rejectedText: '',
    error: null,
  });
});

test('reports a duplicate if no entry is new', () => {
  expect(addKeywords(['lunch'], 'Lunch').error).toBe('duplicate');
});

test('accepts 40 characters, counting an emoji as one', () => {
  expect(addKeywords([], '🍕'.repeat(40)).keywords).toHaveLength(1);
});

test('rejects an entry of 41 characters and adds the others', () => {
  expect(addKeywords([], `${'a'.repeat(41)}, gym`)).toEqual({
    keywords: ['gym'],
    rejectedText: 'a'.repeat(41),
    error: 'tooLong',
  });
});

test('rejects the entries after the 50th keyword', () => {
  const existingKeywords = Array.from({ length: 49 }, (_, index) => `keyword ${index}`);

  expect(addKeywords(existingKeywords, 'gym\nlunch\nyoga')).toEqual({
    keywords: [...existingKeywords, 'gym'],
    rejectedText: 'lunch, yoga',
    error: 'tooMany',
  });
});
