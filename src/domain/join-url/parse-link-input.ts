import { findBestLink } from './find-best-link.ts';
import { findSchemelessCallUrl } from './find-schemeless-call-url.ts';
import { MAX_URL_LENGTH } from './parse-http-url.ts';
import { decodeUrlText } from './scan-urls.ts';
import { unwrapRedirects } from './unwrap-redirects.ts';

/** Applies to the resulting URL. A pasted invitation can be longer. */
export const MAX_LINK_LENGTH = MAX_URL_LENGTH;

export type LinkInputResult = { url: string | null } | { error: 'invalid' | 'tooLong' };

const HTTP_SCHEME_PATTERN = /^https?:\/\//i;
const OTHER_SCHEME_URL_PATTERN = /^[a-z][a-z0-9+.-]*:(?!https?:\/\/)\S+$/i;
const SCHEMELESS_URL_PATTERN = /^[\w.-]+\.[a-z]{2,}(?::\d+)?(?:[/?#]\S*)?$/i;

function acceptUrl(url: string): LinkInputResult {
  if (url.length > MAX_LINK_LENGTH) return { error: 'tooLong' };
  return { url: url.replace(HTTP_SCHEME_PATTERN, (scheme) => scheme.toLowerCase()) };
}

/** Converts the text of the editor's link field to the URL to store; empty text gives null. */
export function parseLinkInput(text: string): LinkInputResult {
  const trimmedText = decodeUrlText(text).trim();
  if (trimmedText === '') return { url: null };

  const input = SCHEMELESS_URL_PATTERN.test(trimmedText) ? `https://${trimmedText}` : trimmedText;
  const startsWithUrl = HTTP_SCHEME_PATTERN.test(input);
  if (!startsWithUrl && OTHER_SCHEME_URL_PATTERN.test(input)) return { error: 'invalid' };

  const link = findBestLink(input);
  if (link?.kind === 'call') return acceptUrl(link.url);

  // One line that starts with a scheme is a typed URL. It is kept whole or rejected, because
  // cutting it at a stray space would store a different address without notice.
  const isTypedUrl = startsWithUrl && !input.includes('\n');
  const url = isTypedUrl
    ? unwrapRedirects(input)?.url
    : (findSchemelessCallUrl(input) ?? link?.url);
  return url === undefined ? { error: 'invalid' } : acceptUrl(url);
}
