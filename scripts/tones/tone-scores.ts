import type { ToneId } from '../../src/domain/settings';
import { BEEP, BELL, HARP, MALLET, PAD, SONAR } from './instruments';
import type { Instrument, Note } from './synthesize-notes';

export interface ToneScore {
  /** Divides the tone's duration, so that the rhythm continues across the loop point. */
  phraseSec: number;
  notes: readonly Note[];
}

interface Voice {
  instrument: Instrument;
  stepSec: number;
  durationSec: number;
  gain: number;
  delaySec?: number;
}

const SEMITONES_BY_LETTER = 'C D EF G A B';

function parsePitch(name: string): number {
  const [, letter, sharp, octave] = /^([A-G])(#?)(\d)$/.exec(name) ?? [];
  if (letter === undefined) throw new Error(`name must be a pitch such as F#5, got ${name}`);
  return 12 * (Number(octave) + 1) + SEMITONES_BY_LETTER.indexOf(letter) + (sharp ? 1 : 0);
}

/** Each word of `bars` is one step: a pitch, pitches joined by `+`, or `.` for a rest. */
function sequenceNotes(bars: readonly string[], voice: Voice): Note[] {
  const { stepSec, delaySec = 0, ...noteFields } = voice;
  const steps = bars.join(' ').split(' ');
  return steps.flatMap((step, stepIndex) =>
    (step === '.' ? [] : step.split('+')).map((name) => ({
      ...noteFields,
      midiPitch: parsePitch(name),
      startSec: delaySec + stepIndex * stepSec,
    })),
  );
}

/** A syncopated tune in C major, at 120 beats a minute. */
const MARIMBA: ToneScore = {
  phraseSec: 8,
  notes: sequenceNotes(
    [
      'C5+E6 . G5 C6 . G5 D6 . E5+E6 . G6 . E6 . . .',
      'E5+C6 . E5 A5 . E5 B5 . A5+C6 . E6 . C6 . . .',
      'F5+A6 . A5 C6 . A5 F6 . C5+E6 . D6 . C6 . A5 .',
      'D5+B5 . G5 D6 . G5 B5 . E5+C6 . G5 . C5+C6 . . .',
    ],
    { instrument: MALLET, stepSec: 0.125, durationSec: 0.7, gain: 1 },
  ),
};

/** Slow, high bells that fall through the E major pentatonic scale. */
const CHIME: ToneScore = {
  phraseSec: 6,
  notes: sequenceNotes(['B6 F#6 G#6 . B5+E6 . . .', 'C#7 G#6 B6 F#6 G#5+E6 . . .'], {
    instrument: BELL,
    stepSec: 0.375,
    durationSec: 2.2,
    gain: 1,
  }),
};

/** Groups of three short beeps and a higher fourth: the most urgent tone. */
const PULSE: ToneScore = {
  phraseSec: 4,
  notes: sequenceNotes(
    ['A5 A5 A5 E6 . . . .', 'A5 A5 A5 F#6 . . . .', 'A5 A5 A5 E6 . . . .', 'B5 B5 C#6 A6 . . . .'],
    { instrument: BEEP, stepSec: 0.125, durationSec: 0.085, gain: 1 },
  ),
};

/** Harp arpeggios that rise over swelling chords in D major: the gentlest tone. */
const SUNRISE: ToneScore = {
  phraseSec: 12,
  notes: [
    ...sequenceNotes(
      [
        'D5 F#5 A5 D6 E6 F#6 A6 . . F#6 . .',
        'D5 G5 B5 D6 F#6 G6 B6 . . G6 . .',
        'E5 A5 C#6 E6 F#6 A6 C#7 . . A6 . .',
        'F#5 A5 D6 E6 F#6 A6 D7 . . . . .',
      ],
      { instrument: HARP, stepSec: 0.25, durationSec: 1.4, gain: 1 },
    ),
    ...sequenceNotes(['D5+F#5+A5 D5+G5+B5 C#5+E5+A5 D5+F#5+A5'], {
      instrument: PAD,
      stepSec: 3,
      durationSec: 3,
      gain: 0.24,
    }),
  ],
};

const BEACON_ECHO_GAINS = [1, 0.42, 0.17];

/** A two-note call that slides up to its pitch, with two echoes. */
const BEACON: ToneScore = {
  phraseSec: 6,
  notes: BEACON_ECHO_GAINS.flatMap((gain, echoIndex) =>
    sequenceNotes(['A#5 F6 . . . . . .', 'A#5 G6 . . . . . .', 'C6 F6 . . . . . .'], {
      instrument: SONAR,
      stepSec: 0.25,
      durationSec: 0.45,
      delaySec: echoIndex * 0.6,
      gain,
    }),
  ),
};

export const TONE_SCORES: Record<ToneId, ToneScore> = {
  t1: MARIMBA,
  t2: CHIME,
  t3: PULSE,
  t4: SUNRISE,
  t5: BEACON,
};
