import { randomUUID } from 'expo-crypto';

import type { RandomSource } from '../../ports/random-source';

export const randomSource: RandomSource = {
  createUuid: () => randomUUID(),
  getInteger: (min, max) => min + Math.floor(Math.random() * (max - min + 1)),
};
