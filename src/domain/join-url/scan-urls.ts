import { decodeHTMLStrict } from 'entities/decode';

import { readBareUrl } from './read-bare-url.ts';

/** A scheme and everything up to the next space, tag or double quote. It can hold several URLs. */
const TOKEN_PATTERN =
  /https?(?::|&#|&colon;)(?:[^\s<>"{]+|\{"[^\s<>{}]*\}|[{\ufeff]|<wbr ?\/?>|<\/wbr>|<u><\/u>)*/gi;
const SCHEME_PATTERN = /https?:\/\//gi;

/** Line-break hints and direction marks that editors insert into long words. */
const INVISIBLE_PATTERN = /<wbr ?\/?>|<\/wbr>|<u><\/u>|[\u00ad\u200b-\u200f\u2060\ufeff]/gi;

/** Markup before a URL that is not a link: an image, a namespace, a style or a document type. */
const RESOURCE_PREFIX_PATTERN =
  /(?:\s(?:src|srcset|background|itemtype|xmlns(?::\w+)?)=["']?|(?::|@import) ?url\(["']?|\/\/EN"\s+")$/i;
const RESOURCE_PREFIX_LENGTH = 20;

/** An `href` is taken whole, unless an editor's link detection appended text in another script. */
const PRINTABLE_ASCII_PATTERN = /^[!-~]+$/;

/** Removes invisible characters and decodes the entities that end in a semicolon. */
export function decodeUrlText(text: string): string {
  // An invitation that was forwarded can be escaped twice.
  const decodedText = text.includes(';') ? decodeHTMLStrict(text).replaceAll('&amp;', '&') : text;
  return decodedText.replace(INVISIBLE_PATTERN, '');
}

/**
 * Calls `visitUrl` for each http(s) URL of plain text or HTML, in order, until it returns true.
 * Only the text around a scheme is decoded, and tags are not stripped: that would delete
 * Outlook's `label<https://...>` links.
 */
export function scanUrls(text: string, visitUrl: (url: string) => boolean): void {
  let textIndex = 0;
  for (;;) {
    TOKEN_PATTERN.lastIndex = textIndex;
    const match = TOKEN_PATTERN.exec(text);
    if (match === null) return;
    textIndex = TOKEN_PATTERN.lastIndex;

    const prefix = text.slice(Math.max(0, match.index - RESOURCE_PREFIX_LENGTH), match.index);
    if (RESOURCE_PREFIX_PATTERN.test(prefix)) continue;

    const token = decodeUrlText(match[0]);
    const isExactUrl = prefix.endsWith('href="') && PRINTABLE_ASCII_PATTERN.test(token);
    if (isExactUrl ? visitUrl(token) : scanToken(token, prefix.slice(-1), visitUrl)) return;
  }
}

function scanToken(
  token: string,
  precedingCharacter: string,
  visitUrl: (url: string) => boolean,
): boolean {
  let tokenIndex = 0;
  for (;;) {
    SCHEME_PATTERN.lastIndex = tokenIndex;
    const startIndex = SCHEME_PATTERN.exec(token)?.index;
    if (startIndex === undefined) return false;

    const openingCharacter = token[startIndex - 1] ?? precedingCharacter;
    const { url, scanEndIndex } = readBareUrl(token, startIndex, openingCharacter);
    if (visitUrl(url)) return true;
    tokenIndex = scanEndIndex;
  }
}
