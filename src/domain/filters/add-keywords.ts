import { countCharacters } from '../limits';
import { normalizeText } from '../normalize-text';

export const KEYWORD_LIMITS = { maxCount: 50, maxLength: 40 } as const;

/** Commas, also the full-width and ideographic ones, tabs and line breaks. */
const SEPARATOR_PATTERN = /[,，、､\t\r\n\u2028\u2029]/;

export type KeywordError = 'duplicate' | 'tooLong' | 'tooMany';

export interface KeywordAddition {
  /** The existing keywords, followed by the accepted ones. */
  keywords: string[];
  /** The entries that exceed a limit, joined for the user to correct. Empty if there are none. */
  rejectedText: string;
  /** The first exceeded limit, or `duplicate` if every entry was already present. */
  error: KeywordError | null;
}

function getLimitError(entry: string, keywordCount: number): KeywordError | null {
  if (countCharacters(entry) > KEYWORD_LIMITS.maxLength) return 'tooLong';
  return keywordCount >= KEYWORD_LIMITS.maxCount ? 'tooMany' : null;
}

/** Adds each entry of the list `text` that differs from all keywords under `normalizeText`. */
export function addKeywords(existingKeywords: readonly string[], text: string): KeywordAddition {
  const keywords = [...existingKeywords];
  const normalizedEntries = new Set(keywords.map(normalizeText));
  const rejectedEntries: string[] = [];
  let limitError: KeywordError | null = null;
  let hasDuplicate = false;

  for (const rawEntry of text.split(SEPARATOR_PATTERN)) {
    const entry = rawEntry.replace(/\s+/g, ' ').trim();
    const normalizedEntry = normalizeText(entry);
    if (normalizedEntry === '') continue;
    if (normalizedEntries.has(normalizedEntry)) {
      hasDuplicate = true;
      continue;
    }
    normalizedEntries.add(normalizedEntry);
    const entryError = getLimitError(entry, keywords.length);
    (entryError === null ? keywords : rejectedEntries).push(entry);
    limitError ??= entryError;
  }

  const hasOnlyDuplicates = hasDuplicate && keywords.length === existingKeywords.length;
  return {
    keywords,
    rejectedText: rejectedEntries.join(', '),
    error: limitError ?? (hasOnlyDuplicates ? 'duplicate' : null),
  };
}
