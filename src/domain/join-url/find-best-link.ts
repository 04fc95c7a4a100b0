import { identifyService } from './identify-service.ts';
import { MAX_URL_LENGTH } from './parse-http-url.ts';
import { scanUrls } from './scan-urls.ts';
import { unwrapRedirects } from './unwrap-redirects.ts';

export interface RankedLink {
  url: string;
  kind: 'call' | 'stream' | 'other';
}

/** Returns the first call link in `text`, else its first stream link, else its first link. */
export function findBestLink(text: string): RankedLink | null {
  let bestLink: RankedLink | null = null;
  scanUrls(text, (url) => {
    const link = unwrapRedirects(url);
    if (link === null || link.url.length > MAX_URL_LENGTH) return false;

    const service = identifyService(link);
    if (service === null) bestLink ??= { url: link.url, kind: 'other' };
    else if (!service.isStream) bestLink = { url: link.url, kind: 'call' };
    else if (bestLink?.kind !== 'stream') bestLink = { url: link.url, kind: 'stream' };
    return bestLink.kind === 'call';
  });
  return bestLink;
}
