import type { Instrument } from './synthesize-notes';

/** A tuned wooden bar: overtones near 4 and 10 times the fundamental that decay quickly. */
export const MALLET: Instrument = {
  harmonics: [
    { ratio: 1, gain: 1, decaySec: 0.2 },
    { ratio: 2, gain: 0.12, decaySec: 0.08 },
    { ratio: 3.98, gain: 0.42, decaySec: 0.045 },
    { ratio: 9.9, gain: 0.1, decaySec: 0.012 },
  ],
  attackSec: 0.002,
  releaseSec: 0.15,
};

/** A metal bar: inharmonic overtones, and a detuned fundamental that beats slowly. */
export const BELL: Instrument = {
  harmonics: [
    { ratio: 1, gain: 1, decaySec: 0.75 },
    { ratio: 1.003, gain: 0.22, decaySec: 0.9 },
    { ratio: 2, gain: 0.25, decaySec: 0.5 },
    { ratio: 2.76, gain: 0.28, decaySec: 0.25 },
    { ratio: 5.4, gain: 0.1, decaySec: 0.08 },
  ],
  attackSec: 0.003,
  releaseSec: 0.8,
};

/** A square wave with only its lowest harmonics, so that it is clear but not harsh. */
export const BEEP: Instrument = {
  harmonics: [
    { ratio: 1, gain: 1, decaySec: 0.16 },
    { ratio: 2, gain: 0.14, decaySec: 0.15 },
    { ratio: 3, gain: 0.2, decaySec: 0.12 },
    { ratio: 5, gain: 0.04, decaySec: 0.06 },
  ],
  attackSec: 0.006,
  releaseSec: 0.035,
};

export const HARP: Instrument = {
  harmonics: [
    { ratio: 1, gain: 1, decaySec: 0.45 },
    { ratio: 2, gain: 0.45, decaySec: 0.28 },
    { ratio: 3, gain: 0.2, decaySec: 0.16 },
    { ratio: 4, gain: 0.08, decaySec: 0.1 },
  ],
  attackSec: 0.008,
  releaseSec: 0.4,
};

/** A sustained chord voice that swells. The detuned pairs give a chorus effect. */
export const PAD: Instrument = {
  harmonics: [
    { ratio: 1, gain: 1, decaySec: Infinity },
    { ratio: 1.004, gain: 0.3, decaySec: Infinity },
    { ratio: 2, gain: 0.35, decaySec: Infinity },
    { ratio: 1.995, gain: 0.15, decaySec: Infinity },
    { ratio: 3, gain: 0.1, decaySec: Infinity },
  ],
  attackSec: 1.4,
  releaseSec: 0.9,
};

export const SONAR: Instrument = {
  harmonics: [
    { ratio: 1, gain: 1, decaySec: 0.32 },
    { ratio: 1.5, gain: 0.1, decaySec: 0.2 },
    { ratio: 2, gain: 0.2, decaySec: 0.16 },
  ],
  attackSec: 0.014,
  releaseSec: 0.14,
  glideSemitones: 5,
};
