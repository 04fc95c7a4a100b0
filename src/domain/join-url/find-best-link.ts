import { identifyService } from './identify-service.ts';
import { MAX_URL_LENGTH } from './parse-http-url.ts';
import { scanUrls } from './scan-urls.ts';
import { unwrapRedirects, type Link } from './unwrap-redirects.ts';

export interface RankedLink {
  url: string;
  kind: 'call' | 'stream' | 'other';
}

/** The next item of a list without spaces, as in `https://zoom.us/j/1;Room 4`. */
const LIST_TAIL_PATTERN = /[,;][a-z].*/i;

/** Skype for Business on a company's own domain. It is not named, so the button shows the host. */
function isSelfHostedCall({ host, resource }: Link): boolean {
  return /^(?:meet|join)\./.test(host) && /^\/(?:[\w.-]+\/)?meet\/./i.test(resource);
}

function rankLink(link: Link): RankedLink {
  const service = identifyService(link);
  if (service === null) return { url: link.url, kind: isSelfHostedCall(link) ? 'call' : 'other' };
  if (service.isStream) return { url: link.url, kind: 'stream' };

  const origin = link.url.slice(0, link.url.length - link.resource.length);
  return { url: origin + link.resource.replace(LIST_TAIL_PATTERN, ''), kind: 'call' };
}

/** Returns the first call link in `text`, else its first stream link, else its first link. */
export function findBestLink(text: string): RankedLink | null {
  const firstLinkByKind: Partial<Record<RankedLink['kind'], RankedLink>> = {};
  scanUrls(text, (url) => {
    const link = unwrapRedirects(url);
    if (link === null || link.url.length > MAX_URL_LENGTH) return false;
    const rankedLink = rankLink(link);
    firstLinkByKind[rankedLink.kind] ??= rankedLink;
    return rankedLink.kind === 'call';
  });
  return firstLinkByKind.call ?? firstLinkByKind.stream ?? firstLinkByKind.other ?? null;
}
