import { readFileSync } from 'node:fs';
import path from 'node:path';

import { TONE_IDS } from '../../src/domain/settings';

const HEADER_BYTE_COUNT = 44;
const toDecibels = (amplitude) => 20 * Math.log10(amplitude / 32768);
const getPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

describe.each(TONE_IDS)('tone %s', (toneId) => {
  const wav = readFileSync(path.resolve(__dirname, `../../assets/tones/tone_${toneId}.wav`));
  const samples = Array.from({ length: (wav.length - HEADER_BYTE_COUNT) / 2 }, (_, index) =>
    wav.readInt16LE(HEADER_BYTE_COUNT + index * 2),
  );

  test('is 24 seconds of mono 16-bit PCM, under the iOS limit of 30', () => {
    expect({
      format: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      bitsPerSample: wav.readUInt16LE(34),
      durationSec: samples.length / wav.readUInt32LE(24),
    }).toEqual({ format: 1, channelCount: 1, bitsPerSample: 16, durationSec: 24 });
  });

  test('peaks at -1 dBFS', () => {
    expect(toDecibels(getPeak(samples))).toBeCloseTo(-1, 0);
  });

  test('has the common RMS level of -11.5 dBFS', () => {
    const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
    expect(toDecibels(Math.sqrt(meanSquare))).toBeCloseTo(-11.5, 0);
  });

  test('is silent on both sides of the loop point', () => {
    expect(toDecibels(getPeak([...samples.slice(-100), ...samples.slice(0, 2)]))).toBeLessThan(-60);
  });

  test('is loud within its first 100 ms', () => {
    expect(toDecibels(getPeak(samples.slice(0, 2205)))).toBeGreaterThan(-10);
  });
});
