import { ALPHABETIC_LETTERS, UNSPACED_LETTERS } from './parse-http-url.ts';

/** Matches every character that can end a URL. The characters that it skips never do. */
const BOUNDARY_PATTERN = new RegExp(`[^\\w!#$%&*+./:=?@~${ALPHABETIC_LETTERS}-]`, 'g');
const UNSPACED_WORD_PATTERN = new RegExp(`[${UNSPACED_LETTERS}]+`, 'y');
const SCHEME_PATTERN = /https?:\/\//iy;
const JSON_OBJECT_PATTERN = /\{"[^\s<>{}]*\}/y;
const TRAILING_PUNCTUATION = ".,;:!?'*";

/** Returns the end index of the match of a sticky `pattern` at `index`, or null. */
function matchAt(pattern: RegExp, text: string, index: number): number | null {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : null;
}

/**
 * Returns the index of the first character that cannot belong to the URL at `startIndex`. That
 * includes a closing bracket without an opening one, and the reverse.
 */
function findUrlEnd(text: string, startIndex: number, openingCharacter: string): number {
  const openBracketIndexes: number[] = [];
  let hasUnspacedWord = false;
  let index = startIndex;

  for (;;) {
    BOUNDARY_PATTERN.lastIndex = index;
    index = BOUNDARY_PATTERN.exec(text)?.index ?? text.length;
    const character = text.charAt(index);
    let nextIndex: number | null = index + 1;

    if (character === ')' || character === ']') {
      if (openBracketIndexes.pop() === undefined) nextIndex = null;
    } else if (character === '{') {
      // Some mail clients decode the `context` parameter of a Teams link to literal JSON.
      nextIndex = matchAt(JSON_OBJECT_PATTERN, text, index);
    } else if (character !== '' && "([,;'".includes(character)) {
      const isClosingQuote = character === "'" && openingCharacter === "'";
      if (isClosingQuote || matchAt(SCHEME_PATTERN, text, index + 1) !== null) nextIndex = null;
      else if (character === '(' || character === '[') openBracketIndexes.push(index);
    } else {
      // Chinese text belongs to the URL only if it starts a path segment or a parameter value.
      hasUnspacedWord ||= '/='.includes(text.charAt(index - 1));
      nextIndex = hasUnspacedWord ? matchAt(UNSPACED_WORD_PATTERN, text, index) : null;
    }

    if (nextIndex === null) return openBracketIndexes[0] ?? index;
    index = nextIndex;
  }
}

/**
 * Reads the URL that starts at `startIndex` of running text, without the sentence's punctuation.
 * `openingCharacter` is the character before the URL. `_` and `~` can end a passcode, so they are
 * removed only if they close Markdown emphasis.
 */
export function readBareUrl(text: string, startIndex: number, openingCharacter: string): string {
  const isEmphasized = openingCharacter === '_' || openingCharacter === '~';
  const trailingCharacters = TRAILING_PUNCTUATION + (isEmphasized ? openingCharacter : '');
  let endIndex = findUrlEnd(text, startIndex, openingCharacter);
  while (trailingCharacters.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(startIndex, endIndex);
}
