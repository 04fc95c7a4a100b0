import { getRampGain, SAMPLE_RATE_HZ } from './synthesize-notes';

const PEAK_AMPLITUDE = 10 ** (-1 / 20);
const TARGET_RMS_AMPLITUDE = 10 ** (-11.5 / 20);
const LIMITER_ATTACK_SEC = 0.004;
const LIMITER_RELEASE_SEC = 0.06;
const FADE_OUT_SEC = 0.25;
const GAIN_ITERATION_COUNT = 12;

function getRmsAmplitude(samples: Float64Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/** Limits how fast `gains` can rise, so that gain reduction does not distort the waveform. */
function smoothGains(gains: Float64Array, timeConstantSec: number): Float64Array {
  const coefficient = Math.exp(-1 / (timeConstantSec * SAMPLE_RATE_HZ));
  let previousGain = 1;
  return gains.map((gain) => {
    previousGain = Math.min(gain, 1 - (1 - previousGain) * coefficient);
    return previousGain;
  });
}

/** A look-ahead limiter: the reversed pass lowers the gain before each peak. */
function limitPeaks(samples: Float64Array): Float64Array {
  const maxGains = samples.map((sample) => Math.min(1, PEAK_AMPLITUDE / Math.abs(sample)));
  const attackGains = smoothGains(maxGains.reverse(), LIMITER_ATTACK_SEC).reverse();
  const gains = smoothGains(attackGains, LIMITER_RELEASE_SEC);
  return samples.map((sample, index) => sample * (gains[index] ?? 1));
}

/** Brings `samples` to the common RMS level under the peak limit, and ends them at zero. */
export function masterSamples(samples: Float64Array): Float64Array {
  const fadedSamples = samples.map(
    (sample, index) =>
      sample * getRampGain((samples.length - 1 - index) / (FADE_OUT_SEC * SAMPLE_RATE_HZ)),
  );

  // The limiter lowers the RMS level, so the input gain is found by iteration.
  let inputGain = 1;
  let output: Float64Array = fadedSamples;
  for (let iteration = 0; iteration < GAIN_ITERATION_COUNT; iteration += 1) {
    inputGain *= TARGET_RMS_AMPLITUDE / getRmsAmplitude(output);
    output = limitPeaks(fadedSamples.map((sample) => sample * inputGain));
  }
  return output;
}
