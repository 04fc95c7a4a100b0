import { findBestLink } from './find-best-link.ts';

/** A word that starts with a host name and a path. The look-ahead runs once for each word. */
const SCHEMELESS_WORD_PATTERN = /(?:^|[\s(（：，])(?=[a-z0-9-]+\.[a-z0-9.-]+\/)/gi;

/** Returns the first call link typed without a scheme, such as `zoom.us/j/1`, with `https://`. */
export function findSchemelessCallUrl(text: string): string | null {
  if (!text.includes('/')) return null;
  const link = findBestLink(text.replace(SCHEMELESS_WORD_PATTERN, '$&https://'));
  return link?.kind === 'call' ? link.url : null;
}
