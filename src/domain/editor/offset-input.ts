import { isInRange, OFFSET_PRESETS_MIN, OFFSET_RANGE_MIN } from '../limits';

/** A preset in minutes, null for the default offset, or the text of the custom field. */
export type OffsetInput = number | null | string;

export type OffsetErrorKey = 'editor.errors.offsetNotNumber' | 'editor.errors.offsetTooLarge';

export type OffsetInputResult = { offsetMin: number | null } | { errorKey: OffsetErrorKey };

/** A whole number, with an optional thousands separator and an optional unit of minutes. */
const MINUTES_PATTERN = /^(\d+|[1-9][,. ]\d{3}) ?(?:m|mn|mins?\.?|minut(?:e[ns]?|os?|i)|分钟?)?$/i;

export function toOffsetInput(offsetMin: number | null): OffsetInput {
  const isPreset = OFFSET_PRESETS_MIN.some((presetMin) => presetMin === offsetMin);
  return offsetMin === null || isPreset ? offsetMin : String(offsetMin);
}

export function parseOffsetInput(input: OffsetInput): OffsetInputResult {
  if (typeof input !== 'string') return { offsetMin: input };
  // NFKC maps full-width digits and no-break spaces to ASCII.
  const numberText = MINUTES_PATTERN.exec(input.normalize('NFKC').trim())?.[1];
  if (numberText === undefined) return { errorKey: 'editor.errors.offsetNotNumber' };
  const offsetMin = Number(numberText.replace(/\D/, ''));
  return isInRange(offsetMin, OFFSET_RANGE_MIN)
    ? { offsetMin }
    : { errorKey: 'editor.errors.offsetTooLarge' };
}
