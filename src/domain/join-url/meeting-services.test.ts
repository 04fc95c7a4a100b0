import { describeJoinUrl } from './describe-join-url.ts';
import { extractJoinUrl } from './extract-join-url.ts';
import { identifyService } from './identify-service.ts';
import { MEETING_SERVICES } from './meeting-services.ts';
import { parseHttpUrl } from './parse-http-url.ts';
import sampleUrlsByName from './service-samples.json';

const samples = Object.entries(sampleUrlsByName).flatMap(([name, urls]) =>
  urls.map((url) => [url, name]),
);

test.each(samples)('names %s as %s', (url, name) => {
  expect(describeJoinUrl(url).serviceName).toBe(name);
});

test.each(samples)('prefers %s to an earlier unknown link', (url) => {
  expect(extractJoinUrl({ description: `https://docs.example.com/1 or ${url}.` })).toBe(url);
});

test('has a sample for every table entry', () => {
  const sampledServices = samples.map(([url]) => identifyService(parseHttpUrl(url)));
  expect(MEETING_SERVICES.filter((service) => !sampledServices.includes(service))).toEqual([]);
});

test('lists each domain once', () => {
  const domains = MEETING_SERVICES.flatMap((service) => service.domains);
  expect(domains).toEqual([...new Set(domains)]);
});
