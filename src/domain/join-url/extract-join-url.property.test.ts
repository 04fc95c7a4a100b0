import * as fc from 'fast-check';

import { describeJoinUrl } from './describe-join-url.ts';
import { extractJoinUrl } from './extract-join-url.ts';
import { parseLinkInput } from './parse-link-input.ts';

const ZOOM = 'https://zoom.us/j/80000000001';
const MEGABYTE = 2 ** 20;
const RUN_OPTIONS = { numRuns: 3000, seed: 1 };

// Random strings almost never contain a URL, so the text is assembled from pieces of URLs.
const URL_FRAGMENTS = [
  ...['https://', 'HTTP://', 'javascript:', 'zoom.us', 'example.com', '/j/1', ZOOM],
  ...['https://www.google.com/url?q=', 'https://a.safelinks.protection.outlook.com/?url='],
  ...['https://urldefense.com/v3/__', '__;', 'Iw', 'https://urldefense.com/v2/url?u='],
  ...['%3A', '%25', '%40', '%5C', '%0A', '-2F', '&amp;', '&#0;', '&lt;', '<a href="', '<wbr>'],
  ...'/\\@:.,;*%?#()[]{}<>"\' \n会。\u200b\ud800',
];
const textArbitrary = fc
  .array(fc.oneof({ arbitrary: fc.constantFrom(...URL_FRAGMENTS), weight: 9 }, fc.string()), {
    maxLength: 20,
    size: 'max',
  })
  .map((fragments) => fragments.join(''));
const fieldArbitrary = fc.oneof(textArbitrary, fc.jsonValue());
const entryPointArbitrary = fc.record({
  entryPointType: fc.constant('video'),
  uri: fieldArbitrary,
});
const eventArbitrary = fc.record(
  {
    conferenceData: fc.record({
      entryPoints: fc.oneof(fc.array(entryPointArbitrary), fc.jsonValue()),
    }),
    hangoutLink: fieldArbitrary,
    location: fieldArbitrary,
    description: fieldArbitrary,
  },
  { requiredKeys: [] },
);

const isNullOrHttpUrl = (url) => url === null || /^https?:\/\/\S+$/i.test(url);

test('returns null or an http(s) URL for any event', () => {
  const property = fc.property(fc.oneof(eventArbitrary, fc.anything()), (event) =>
    isNullOrHttpUrl(extractJoinUrl(event)),
  );
  fc.assert(property, RUN_OPTIONS);
});

test('returns an error or an http(s) URL for any editor input', () => {
  const property = fc.property(textArbitrary, (text) =>
    isNullOrHttpUrl(parseLinkInput(text).url ?? null),
  );
  fc.assert(property, RUN_OPTIONS);
});

test('names a service only for the host that a browser connects to', () => {
  const property = fc.property(textArbitrary, (description) => {
    const url = extractJoinUrl({ description });
    if (url === null || describeJoinUrl(url).serviceName !== 'Zoom' || !URL.canParse(url)) return;
    expect(new URL(url).hostname).toMatch(/(^|\.)zoom\.us\.?$/);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('returns a leading call link whatever follows it', () => {
  const property = fc.property(textArbitrary, (text) => {
    expect(extractJoinUrl({ description: `${ZOOM} ${text}` })).toBe(ZOOM);
  });
  fc.assert(property, RUN_OPTIONS);
});

test.each([
  ['', 'http'],
  ['', 'http://'],
  ['', 'https://a.example/ '],
  ['', 'http://a)'],
  ['', 'http://a(x'],
  ['', 'https://www.google.com/url?q='],
  ['', '<a href="'],
  ['', 'a.'],
  ['https://', 'a@'],
  ['https://', 'a.'],
  ['https://a.example/', '.'],
  ['https://a.example/', '('],
  ['https://a.example/', '{"'],
  ['https://a.example/', '<wbr>'],
  ['https://a.example/', '&amp;'],
  ['https://a.example/', '会a'],
  ['https://www.google.com/url?', '&'],
  ['https://urldefense.com/v3/__', '*__;'],
])('finds the call after %j and a megabyte of %j', (prefix, unit) => {
  const text = prefix + unit.repeat(MEGABYTE / unit.length);
  expect(extractJoinUrl({ location: text, description: `${text} ${ZOOM}` })).toBe(ZOOM);
});
