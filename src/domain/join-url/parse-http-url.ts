/** The longest URL that is stored. A Teams link has about 300 characters. */
export const MAX_URL_LENGTH = 2048;

export interface HttpUrlParts {
  /** Lower case, without userinfo, port or trailing dot. */
  host: string;
  /** Path, query and fragment as written; empty if the URL has none. */
  resource: string;
}

/** Letters of alphabetic scripts beyond ASCII, as the content of a character class. */
export const ALPHABETIC_LETTERS = '\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u0dff\\u1e00-\\u1fff';

/** Letters of Chinese, Japanese, Korean and Thai, which can adjoin a URL without a space. */
export const UNSPACED_LETTERS = '\\u0e00-\\u0eff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';

const HOST_LETTERS = `\\w${ALPHABETIC_LETTERS}${UNSPACED_LETTERS}`;

// A backslash is rejected in the authority: browsers read it as a slash, other parsers do not.
const HTTP_URL_PATTERN = new RegExp(
  '^[Hh][Tt][Tt][Pp][Ss]?://(?:[^\\s/?#\\\\]*@)?' +
    `([${HOST_LETTERS}][${HOST_LETTERS}.-]{0,252}|\\[[0-9A-Fa-f:.]{2,45}\\])(?::(\\d{1,5}))?` +
    '([/?#][^\\s\\x00-\\x1f\\x7f]*)?$',
);
/** An empty label, or a word of running text after a scheme that stands alone. */
const INVALID_HOST_PATTERN = new RegExp(`\\.\\.|^[${UNSPACED_LETTERS}][^.]*$`);
const MAX_PORT = 65535;

/**
 * Splits an absolute http(s) URL, or returns null for any other text. `URL` is not used because
 * on Hermes it is a JavaScript polyfill, too slow to call for every link of a sync.
 */
export function parseHttpUrl(url: string): HttpUrlParts | null {
  const [, host, port = '0', resource = ''] = HTTP_URL_PATTERN.exec(url) ?? [];
  if (host === undefined || INVALID_HOST_PATTERN.test(host) || Number(port) > MAX_PORT) return null;
  return { host: (host.endsWith('.') ? host.slice(0, -1) : host).toLowerCase(), resource };
}
