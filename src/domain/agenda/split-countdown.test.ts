import { splitCountdown } from './split-countdown';

test.each([
  ['keeps zero minutes', 42_000, [0, 42]],
  ['rounds up to a whole second', 59_001, [1, 0]],
  ['adds hours from one hour', 3_600_000, [1, 0, 0]],
  ['keeps the seconds when days remain', 2 * 86_400_000 + 61_000, [2, 0, 1, 1]],
  ['stops at zero', -5000, [0, 0]],
])('%s', (_rule, remainingMs, expectedCounts) => {
  expect(splitCountdown(remainingMs).map(({ count }) => count)).toEqual(expectedCounts);
});
