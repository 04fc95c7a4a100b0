export interface IntegerRange {
  min: number;
  max: number;
}

export const OFFSET_RANGE_MIN: IntegerRange = { min: 0, max: 1440 };
export const SNOOZE_LENGTH_RANGE_MIN: IntegerRange = { min: 1, max: 30 };
export const SNOOZE_COUNT_RANGE: IntegerRange = { min: 0, max: 10 };
export const TITLE_LENGTH_RANGE: IntegerRange = { min: 1, max: 200 };
export const OFFSET_PRESETS_MIN = [0, 5, 10, 15, 30, 60, 120] as const;

export function isInRange(value: number, range: IntegerRange): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

/** Throws unless `value` is in `range`. Null and undefined mean "not set" and pass. */
export function assertInRange(
  name: string,
  value: number | null | undefined,
  range: IntegerRange,
): void {
  if (typeof value === 'number' && !isInRange(value, range)) {
    throw new RangeError(`${name} must be in ${range.min}..${range.max}, got ${value}`);
  }
}

/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
