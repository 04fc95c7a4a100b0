const MIN_OPERAND = 10;
const MAX_OPERAND = 99;

export interface SumChallenge {
  first: number;
  second: number;
}

export function getSolution({ first, second }: SumChallenge): number {
  return first + second;
}

/** Returns two operands in 10..99 whose solution differs from that of `previous`. */
export function createSumChallenge(
  getInteger: (min: number, max: number) => number,
  previous?: SumChallenge,
): SumChallenge {
  const first = getInteger(MIN_OPERAND, MAX_OPERAND);
  const second = getInteger(MIN_OPERAND, MAX_OPERAND);
  if (previous === undefined || first + second !== getSolution(previous)) return { first, second };
  return { first, second: second === MAX_OPERAND ? MIN_OPERAND : second + 1 };
}
