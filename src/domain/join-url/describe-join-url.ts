import { identifyService } from './identify-service.ts';
import { parseHttpUrl } from './parse-http-url.ts';

export interface JoinUrlDescription {
  /** Null unless the URL is a join URL of a known service. */
  serviceName: string | null;
  /** The host that a browser connects to, without `www.`; empty if the URL is not http(s). */
  host: string;
}

export function describeJoinUrl(url: string): JoinUrlDescription {
  const parts = parseHttpUrl(url);
  if (parts === null) return { serviceName: null, host: '' };
  return {
    serviceName: identifyService(parts)?.name ?? null,
    host: parts.host.replace(/^www\./, ''),
  };
}

/** Returns whether `url` is an absolute http(s) URL, the only kind that the app opens. */
export function isHttpUrl(url: string): boolean {
  return parseHttpUrl(url) !== null;
}
