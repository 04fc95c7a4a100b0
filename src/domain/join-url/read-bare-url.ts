import { ALPHABETIC_LETTERS, UNSPACED_LETTERS } from './parse-http-url.ts';

export interface BareUrl {
  url: string;
  /** The index after the last character read. Resuming there keeps a scan linear. */
  scanEndIndex: number;
}

/** Matches every character that can end a URL. The characters that it skips never do. */
const BOUNDARY_PATTERN = new RegExp(`[^\\w!#$%&*+./:=?@~${ALPHABETIC_LETTERS}-]`, 'g');
const UNSPACED_WORD_PATTERN = new RegExp(`[${UNSPACED_LETTERS}]+`, 'y');
const SCHEME_PATTERN = /https?:\/\//iy;
/** A GUID, or the `context` parameter of a Teams link that a mail client decoded to JSON. */
const BRACED_VALUE_PATTERN = /\{[^\s<>{}]*\}/y;
const TRAILING_PUNCTUATION = ".,;:!?'*";

/** Returns the end index of the match of a sticky `pattern` at `index`, or null. */
function matchAt(pattern: RegExp, text: string, index: number): number | null {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : null;
}

/** `_` and `~` can end a passcode, so they are removed only if they close Markdown emphasis. */
function trimPunctuation(url: string, openingCharacter: string): string {
  const isEmphasized = openingCharacter === '_' || openingCharacter === '~';
  const trailingCharacters = TRAILING_PUNCTUATION + (isEmphasized ? openingCharacter : '');
  let endIndex = url.length;
  while (endIndex > 0 && trailingCharacters.includes(url.charAt(endIndex - 1))) endIndex -= 1;
  return url.slice(0, endIndex);
}

/**
 * Reads the URL that starts at `startIndex` of running text, without the sentence's punctuation
 * and unbalanced brackets. `openingCharacter` is the character before the URL.
 */
export function readBareUrl(text: string, startIndex: number, openingCharacter: string): BareUrl {
  const openBracketIndexes: number[] = [];
  let allowsUnspacedWords = false;

  /** Returns the index at which the URL continues after the boundary at `index`, or null. */
  function skipBoundary(index: number): number | null {
    const character = text.charAt(index);
    switch (character) {
      case '(':
      case '[':
      case ',':
      case ';':
        if (matchAt(SCHEME_PATTERN, text, index + 1) !== null) return null;
        if (character === '(' || character === '[') openBracketIndexes.push(index);
        return index + 1;
      case ')':
      case ']':
        return openBracketIndexes.pop() === undefined ? null : index + 1;
      case '{':
        return matchAt(BRACED_VALUE_PATTERN, text, index);
      case "'":
        return openingCharacter === "'" ? null : index + 1;
      default:
        // Chinese text belongs to the URL only if it starts a path segment or a parameter value.
        allowsUnspacedWords ||= '/='.includes(text.charAt(index - 1));
        return allowsUnspacedWords ? matchAt(UNSPACED_WORD_PATTERN, text, index) : null;
    }
  }

  let scanEndIndex = startIndex;
  for (let index: number | null = startIndex; index !== null; index = skipBoundary(scanEndIndex)) {
    BOUNDARY_PATTERN.lastIndex = index;
    scanEndIndex = BOUNDARY_PATTERN.exec(text)?.index ?? text.length;
  }
  const url = text.slice(startIndex, openBracketIndexes[0] ?? scanEndIndex);
  return { url: trimPunctuation(url, openingCharacter), scanEndIndex };
}
