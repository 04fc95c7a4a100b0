import { MAX_LINK_LENGTH, parseLinkInput } from './parse-link-input.ts';

const MEET = 'https://meet.google.com/abc-defg-hij';

test.each(['', ' \n', '\u200b'])('treats %j as no link', (text) => {
  expect(parseLinkInput(text)).toEqual({ url: null });
});

test.each([
  ['surrounding spaces', ` \u00a0${MEET}\n`],
  ['an upper-case scheme', 'HTTPS://meet.google.com/abc-defg-hij'],
  ['a capitalized scheme', 'Https://meet.google.com/abc-defg-hij'],
  ['a missing scheme', 'meet.google.com/abc-defg-hij'],
  ['a trailing period', `${MEET}.`],
  ['angle brackets', `<${MEET}>`],
  ['a label', `Link:${MEET}`],
  ['a following note', `${MEET} (PIN 1234)`],
  ['an invitation', `Agenda: https://docs.example.com/1\nVideo call: ${MEET}\nPhone: +1 202`],
  ['an invitation without a scheme', 'Join with Google Meet\nmeet.google.com/abc-defg-hij\nPIN 1'],
  ['a redirect wrapper', `https://www.google.com/url?q=${MEET}&sa=D`],
])('finds the link despite %s', (_, text) => {
  expect(parseLinkInput(text)).toEqual({ url: MEET });
});

test.each([
  ['http://intranet:8080/room', 'http://intranet:8080/room'],
  ['https://call.example.com/?users=a|b', 'https://call.example.com/?users=a|b'],
  ['call.example.com:8443/Room', 'https://call.example.com:8443/Room'],
  ['Join at https://call.example.com/1.', 'https://call.example.com/1'],
])('accepts %s on an unknown host', (text, url) => {
  expect(parseLinkInput(text)).toEqual({ url });
});

test.each([
  'ask reception',
  'zoom',
  'mira@example.com',
  '800 0000 0001',
  'https://',
  'https//zoom.us/j/1',
  'https://exa mple.com',
  'https://example.com:99999/',
  'ftp://example.com/room',
  'zoommtg://zoom.us/join?confno=1',
  'tel:+12025550101',
  "javascript:open('https://zoom.us/j/1')",
])('rejects %j', (text) => {
  expect(parseLinkInput(text)).toEqual({ error: 'invalid' });
});

test('accepts a URL at the length limit', () => {
  const url = 'https://example.com/'.padEnd(MAX_LINK_LENGTH, 'a');
  expect(parseLinkInput(url)).toEqual({ url });
});

test('rejects a URL over the length limit', () => {
  expect(parseLinkInput(`${MEET}?`.padEnd(MAX_LINK_LENGTH + 1, 'a'))).toEqual({ error: 'tooLong' });
});

test('does not apply the length limit to a pasted invitation', () => {
  expect(parseLinkInput(`${'Agenda item. '.repeat(1000)}${MEET}`)).toEqual({ url: MEET });
});
