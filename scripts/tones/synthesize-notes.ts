export const SAMPLE_RATE_HZ = 22050;

export interface Harmonic {
  /** Frequency relative to the note's fundamental. */
  ratio: number;
  gain: number;
  /** Time constant of the exponential decay. */
  decaySec: number;
}

export interface Instrument {
  harmonics: readonly Harmonic[];
  attackSec: number;
  releaseSec: number;
  /** The note starts this far below its pitch and slides up. */
  glideSemitones?: number;
}

export interface Note {
  instrument: Instrument;
  midiPitch: number;
  startSec: number;
  /** Includes the attack and the release. */
  durationSec: number;
  gain: number;
}

const GLIDE_TIME_CONSTANT_SEC = 0.035;
/** Harmonics above this frequency are omitted, because they would alias. */
const MAX_FREQUENCY_HZ = SAMPLE_RATE_HZ * 0.45;

/** A raised cosine from 0 at `position` 0 to 1 at `position` 1 and beyond. */
export function getRampGain(position: number): number {
  return position >= 1 ? 1 : (1 - Math.cos(Math.PI * position)) / 2;
}

function addNote(samples: Float64Array, note: Note): void {
  const { harmonics, attackSec, releaseSec, glideSemitones = 0 } = note.instrument;
  const frequencyHz = 440 * 2 ** ((note.midiPitch - 69) / 12);
  const audibleHarmonics = harmonics.filter(({ ratio }) => ratio * frequencyHz < MAX_FREQUENCY_HZ);
  const startIndex = Math.round(note.startSec * SAMPLE_RATE_HZ);
  const endIndex = Math.min(samples.length, startIndex + note.durationSec * SAMPLE_RATE_HZ);

  let phase = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const timeSec = (index - startIndex) / SAMPLE_RATE_HZ;
    const envelope =
      getRampGain(timeSec / attackSec) * getRampGain((note.durationSec - timeSec) / releaseSec);
    let amplitude = 0;
    for (const { ratio, gain, decaySec } of audibleHarmonics) {
      amplitude += gain * Math.exp(-timeSec / decaySec) * Math.sin(phase * ratio);
    }
    samples[index] = (samples[index] ?? 0) + note.gain * envelope * amplitude;

    const detuneSemitones = -glideSemitones * Math.exp(-timeSec / GLIDE_TIME_CONSTANT_SEC);
    phase += (2 * Math.PI * frequencyHz * 2 ** (detuneSemitones / 12)) / SAMPLE_RATE_HZ;
  }
}

/** Mixes `notes` by additive synthesis. The result is not normalized. */
export function synthesizeNotes(notes: readonly Note[], durationSec: number): Float64Array {
  const samples = new Float64Array(durationSec * SAMPLE_RATE_HZ);
  for (const note of notes) addNote(samples, note);
  return samples;
}
