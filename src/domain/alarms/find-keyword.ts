import { normalizeText } from '../normalize-text';

/** Letters and digits of the scripts that separate words with spaces: Latin, Greek, Cyrillic. */
const WORD_CHARACTER_PATTERN = /[0-9a-z\u00e0-\u00f6\u00f8-\u052f]/;

/** A reconcile tests every meeting against the same list, so each list is normalized once. */
const normalizedByKeywords = new WeakMap<readonly string[], string[][]>();

/** "Stand-up" is also written "stand up" and "standup". */
function getSpellings(text: string): string[] {
  const normalized = normalizeText(text);
  if (!normalized.includes('-')) return [normalized];
  return [' ', ''].map((separator) => normalizeText(normalized.replaceAll('-', separator)));
}

function isInsideWord(text: string, index: number): boolean {
  return (
    WORD_CHARACTER_PATTERN.test(text.charAt(index - 1)) &&
    WORD_CHARACTER_PATTERN.test(text.charAt(index))
  );
}

function containsWholeWords(text: string, words: string): boolean {
  if (words === '') return false;
  for (let index = text.indexOf(words); index >= 0; index = text.indexOf(words, index + 1)) {
    if (!isInsideWord(text, index) && !isInsideWord(text, index + words.length)) return true;
  }
  return false;
}

/**
 * Returns the first of `keywords` that `title` contains as whole words, so that "art" does not
 * silence "Quarterly planning". Chinese has no word boundaries and matches anywhere.
 */
export function findKeyword(title: string, keywords: readonly string[]): string | null {
  if (keywords.length === 0) return null;
  const titles = getSpellings(title);
  const normalized = normalizedByKeywords.get(keywords) ?? keywords.map(getSpellings);
  normalizedByKeywords.set(keywords, normalized);
  const index = normalized.findIndex((spellings) =>
    spellings.some((words) => titles.some((text) => containsWholeWords(text, words))),
  );
  return keywords[index] ?? null;
}
