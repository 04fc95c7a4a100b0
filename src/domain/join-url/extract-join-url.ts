import { findBestLink, type RankedLink } from './find-best-link.ts';
import { MAX_URL_LENGTH } from './parse-http-url.ts';
import { unwrapRedirects } from './unwrap-redirects.ts';

function getProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function readUrlField(value: unknown): string | null {
  const link = typeof value === 'string' ? unwrapRedirects(value.trim()) : null;
  return link !== null && link.url.length <= MAX_URL_LENGTH ? link.url : null;
}

function readTextField(value: unknown): RankedLink | null {
  return typeof value === 'string' ? findBestLink(value) : null;
}

function findConferenceUrl(event: unknown): string | null {
  const entryPoints = getProperty(getProperty(event, 'conferenceData'), 'entryPoints');
  for (const entryPoint of Array.isArray(entryPoints) ? entryPoints : []) {
    if (getProperty(entryPoint, 'entryPointType') !== 'video') continue;
    const url = readUrlField(getProperty(entryPoint, 'uri'));
    if (url !== null) return url;
  }
  return readUrlField(getProperty(event, 'hangoutLink'));
}

/**
 * Returns the http(s) URL that joins a Google Calendar event, or null. The order is: the video
 * entry point, `hangoutLink`, a known service's call link in `location` and then `description`,
 * any other link in `location` and then `description`. A field of the wrong type is ignored.
 */
export function extractJoinUrl(event: unknown): string | null {
  const conferenceUrl = findConferenceUrl(event);
  if (conferenceUrl !== null) return conferenceUrl;

  const locationLink = readTextField(getProperty(event, 'location'));
  if (locationLink?.kind === 'call') return locationLink.url;

  const descriptionLink = readTextField(getProperty(event, 'description'));
  if (descriptionLink?.kind === 'call') return descriptionLink.url;

  return (locationLink ?? descriptionLink)?.url ?? null;
}
