/** True if every field of `expected` is identical in `actual`. */
export function hasSameFields<Row extends object>(actual: Row, expected: Partial<Row>): boolean {
  for (const key in expected) {
    if (actual[key] !== expected[key]) return false;
  }
  return true;
}
