import type { RandomSource } from '../../src/ports/random-source';

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** Returns the same sequence for the same `seed`. */
export class FakeRandomSource implements RandomSource {
  private state: number;

  constructor(seed = 1) {
    this.state = seed >>> 0;
  }

  createUuid(): string {
    return UUID_TEMPLATE.replace(/x/g, () => this.getInteger(0, 15).toString(16));
  }

  getInteger(min: number, max: number): number {
    // A linear congruential generator modulo 2^32. Scaling uses its high bits, the most random.
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + Math.floor((this.state / 2 ** 32) * (max - min + 1));
  }
}
