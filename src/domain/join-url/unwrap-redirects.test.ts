import { unwrapRedirects } from './unwrap-redirects.ts';

const TARGET = 'https://zoom.us/j/1?pwd=a+b%2Fc&from=addon';

const wrapWithGoogle = (url) => `https://www.google.de/url?sa=D&q=${encodeURIComponent(url)}&ust=1`;
const wrapWithSafeLinks = (url) =>
  `https://eur03.safelinks.protection.outlook.com/?url=${encodeURIComponent(url)}&data=05|02`;
const wrapWithBarracuda = (url) =>
  `https://linkprotect.cudasvc.com/url?a=${encodeURIComponent(url)}&c=E,1`;

function wrapWithProofpointV2(url) {
  const escapedUrl = encodeURIComponent(url).replaceAll('-', '%2D').replaceAll('_', '%5F');
  const encodedUrl = escapedUrl.replaceAll('%2F', '_').replaceAll('%', '-');
  return `https://urldefense.proofpoint.com/v2/url?u=${encodedUrl}&d=Dw&e=`;
}

function wrapWithProofpointV3(url) {
  const replacements = Buffer.from(url.replace(/[^%+*]/g, '')).toString('base64url');
  return `https://urldefense.com/v3/__${url.replace(/[%+*]/g, '*')}__;${replacements}!!Org!Sig$`;
}

const wrappers = [
  wrapWithGoogle,
  wrapWithSafeLinks,
  wrapWithBarracuda,
  wrapWithProofpointV2,
  wrapWithProofpointV3,
];

test.each(wrappers.flatMap((outer) => wrappers.map((inner) => [outer, inner])))(
  'unwraps %p around %p',
  (wrapOuter, wrapInner) => {
    expect(unwrapRedirects(wrapOuter(wrapInner(TARGET)))?.url).toBe(TARGET);
  },
);

test.each([
  ['a run', 'https://urldefense.com/v3/__https://a.example/x**By*z__;fF58Iw!!O!S$', '/x|^|y#z'],
  ['a collapsed slash', 'https://urldefense.us/v3/__https:/a.example/x__;!!O!S$', '/x'],
  [
    'a non-ASCII letter',
    'https://urldefense.com/v3/__https://a.example/M*ller__;w7w!!O$',
    '/Müller',
  ],
  ['a space', 'https://www.google.co.uk/url?url=https://a.example/x%20y', '/x%20y'],
])('restores %s in the target', (_, url, expectedResource) => {
  expect(unwrapRedirects(url)?.url).toBe(`https://a.example${expectedResource}`);
});

test.each([
  ['a target that is not http(s)', wrapWithGoogle('javascript:alert(1)')],
  ['a target with a control character', wrapWithGoogle('https://a.example/x\ny')],
  ['a malformed percent escape', 'https://www.google.com/url?q=https://a.example/%E4'],
  ['too few replacements', 'https://urldefense.com/v3/__https://a.example/*a*__;Iw!!O!S$'],
  ['truncated base64', 'https://urldefense.com/v3/__https://a.example/*__;I!!O!S$'],
  ['nine nested wrappers', 'https://www.google.com/url?q='.repeat(9) + 'https://a.example/'],
])('rejects %s', (_, url) => {
  expect(unwrapRedirects(url)).toBeNull();
});

test('does not unwrap a Google search', () => {
  const url = 'https://www.google.com/search?q=https://zoom.us/j/1';
  expect(unwrapRedirects(url)?.url).toBe(url);
});
