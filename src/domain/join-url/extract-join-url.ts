import { findBestLink } from './find-best-link.ts';
import { findSchemelessCallUrl } from './find-schemeless-call-url.ts';
import { MAX_URL_LENGTH } from './parse-http-url.ts';
import { unwrapRedirects } from './unwrap-redirects.ts';

function getProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function readTextField(value: unknown, key: string): string {
  const text = getProperty(value, key);
  return typeof text === 'string' ? text : '';
}

function readUrlField(value: unknown, key: string): string | null {
  const link = unwrapRedirects(readTextField(value, key).trim());
  return link !== null && link.url.length <= MAX_URL_LENGTH ? link.url : null;
}

function findConferenceUrl(event: unknown): string | null {
  const entryPoints = getProperty(getProperty(event, 'conferenceData'), 'entryPoints');
  for (const entryPoint of Array.isArray(entryPoints) ? entryPoints : []) {
    if (getProperty(entryPoint, 'entryPointType') !== 'video') continue;
    const url = readUrlField(entryPoint, 'uri');
    if (url !== null) return url;
  }
  return readUrlField(event, 'hangoutLink');
}

/**
 * Returns the http(s) URL that joins a Google Calendar event, or null. The order is: the video
 * entry point, `hangoutLink`, a known service's call link in `location` and then `description`,
 * any other link in `location` and then `description`. A field of the wrong type is ignored.
 */
export function extractJoinUrl(event: unknown): string | null {
  const conferenceUrl = findConferenceUrl(event);
  if (conferenceUrl !== null) return conferenceUrl;

  const location = readTextField(event, 'location');
  const locationLink = findBestLink(location);
  if (locationLink?.kind === 'call') return locationLink.url;

  const descriptionLink = findBestLink(readTextField(event, 'description'));
  if (descriptionLink?.kind === 'call') return descriptionLink.url;

  return findSchemelessCallUrl(location) ?? (locationLink ?? descriptionLink)?.url ?? null;
}
