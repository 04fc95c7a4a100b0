import { findBestLink } from './find-best-link.ts';
import { MAX_URL_LENGTH } from './parse-http-url.ts';
import { decodeUrlText } from './scan-urls.ts';

/** Applies to the resulting URL. A pasted invitation can be longer. */
export const MAX_LINK_LENGTH = MAX_URL_LENGTH;

export type LinkInputResult = { url: string | null } | { error: 'invalid' | 'tooLong' };

const SCHEME_PATTERN = /^https?:\/\//i;
const SCHEMELESS_URL_PATTERN = /^[^\s/?#:@]+\.[a-z]{2,}(?::\d+)?(?:[/?#]\S*)?$/i;

/** Converts the text of the editor's link field to the URL to store; empty text gives null. */
export function parseLinkInput(text: string): LinkInputResult {
  const input = decodeUrlText(text).trim();
  if (input === '') return { url: null };

  const linkText = SCHEMELESS_URL_PATTERN.test(input) ? `https://${input}` : input;
  const link = findBestLink(linkText);
  if (link !== null) return { url: link.url.replace(SCHEME_PATTERN, (s) => s.toLowerCase()) };

  const isTooLong = SCHEME_PATTERN.test(linkText) && linkText.length > MAX_LINK_LENGTH;
  return { error: isTooLong ? 'tooLong' : 'invalid' };
}
