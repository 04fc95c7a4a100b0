/** Letters that Unicode does not decompose, and typographic forms that keyboards substitute. */
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');
const ACCENT_OR_ZERO_WIDTH_PATTERN = /[\u0300-\u036f]|[\u200b-\u200f]/g;

/** Returns the form in which texts are compared: no case, accents, width or extra spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_ZERO_WIDTH_PATTERN, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}
