/** In UTF-16 code units. It bounds the database row and the notification that show the text. */
const MAX_TEXT_LENGTH = 300;

/** Trims `text` and truncates it with an ellipsis, without splitting a surrogate pair. */
export function toDisplayText(text: string | undefined): string {
  const trimmedText = text?.trim() ?? '';
  if (trimmedText.length <= MAX_TEXT_LENGTH) return trimmedText;
  const prefix = trimmedText.slice(0, MAX_TEXT_LENGTH - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefix.trimEnd()}…`;
}
