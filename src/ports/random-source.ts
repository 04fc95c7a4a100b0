export interface RandomSource {
  createUuid(): string;
  /** Returns an integer in `min..max`, both inclusive. */
  getInteger(min: number, max: number): number;
}
