import { describeJoinUrl, isHttpUrl } from './describe-join-url.ts';

test.each([
  ['HTTPS://US02WEB.ZOOM.US/j/1', 'Zoom', 'us02web.zoom.us'],
  ['https://zoom.us/download', null, 'zoom.us'],
  ['https://www.example.com:8443/room', null, 'example.com'],
  ['https://zoom.us@example.com/j/1', null, 'example.com'],
  ['https://meet.example.com/meet/mira/1', null, 'meet.example.com'],
  ['zoommtg://zoom.us/j/1', null, ''],
])('describes %s as service %p on host %p', (url, serviceName, host) => {
  expect(describeJoinUrl(url)).toEqual({ serviceName, host });
});

test.each(['http://example.com', 'HTTPS://example.com/a?b#c'])('accepts %s as http(s)', (url) => {
  expect(isHttpUrl(url)).toBe(true);
});

test.each([
  '',
  'example.com',
  ' https://example.com',
  'https://example.com/a\nb',
  'https://example.com\\@zoom.us/j/1',
  'javascript://example.com/%0Aalert(1)',
  'intent://example.com#Intent;end',
])('rejects %j as not http(s)', (url) => {
  expect(isHttpUrl(url)).toBe(false);
});
