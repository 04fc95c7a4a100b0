import { createSumChallenge } from './create-sum-challenge';

test('draws both operands from 10..99', () => {
  expect(createSumChallenge((min) => min)).toEqual({ first: 10, second: 10 });
  expect(createSumChallenge((_min, max) => max)).toEqual({ first: 99, second: 99 });
});

test('changes an operand if the solution would repeat', () => {
  expect(createSumChallenge(() => 50, { first: 40, second: 60 })).toEqual({
    first: 50,
    second: 51,
  });
});

test('keeps the changed operand in range', () => {
  expect(createSumChallenge(() => 99, { first: 99, second: 99 })).toEqual({
    first: 99,
    second: 10,
  });
});
