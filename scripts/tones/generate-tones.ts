import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeWav } from './encode-wav';
import { masterSamples } from './master-samples';
import { SAMPLE_RATE_HZ, synthesizeNotes, type Note } from './synthesize-notes';
import { TONE_SCORES, type ToneScore } from './tone-scores';

/** iOS replaces a notification sound of 30 seconds or more with its default sound. */
const TONE_DURATION_SEC = 24;
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/tones');

function repeatPhrase({ phraseSec, notes }: ToneScore): Note[] {
  return Array.from({ length: TONE_DURATION_SEC / phraseSec }, (_, phraseIndex) =>
    notes.map((note) => ({ ...note, startSec: note.startSec + phraseIndex * phraseSec })),
  ).flat();
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [toneId, score] of Object.entries(TONE_SCORES)) {
  const samples = masterSamples(synthesizeNotes(repeatPhrase(score), TONE_DURATION_SEC));
  const outputPath = path.join(OUTPUT_DIRECTORY, `tone_${toneId}.wav`);
  writeFileSync(outputPath, encodeWav(samples, SAMPLE_RATE_HZ));
  console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
}
