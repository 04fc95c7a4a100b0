import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { simulateWeeks } from './simulate-weeks';

test('random weeks with faults violate no check', async () => {
  const { failureReport, ringCount } = await simulateWeeks(3, 1);
  if (failureReport !== null) throw new Error(failureReport);
  expect(ringCount).toBeGreaterThan(200);
});

test('the oracle imports only data types and constants from the app', () => {
  const directory = path.join(__dirname, 'oracle');
  const importedPaths = readdirSync(directory)
    .flatMap((name) => [
      ...readFileSync(path.join(directory, name), 'utf8').matchAll(/'(\.\.\/.*)'/g),
    ])
    .map(([, importPath]) => importPath.replaceAll('../', ''));
  expect([...new Set(importedPaths)].sort()).toEqual([
    'dev/fakes/fake-clock',
    'dev/google/google-event',
    'src/adapters/google/http-fetch',
    'src/domain/calendar',
    'src/domain/duration',
    'src/domain/meeting',
    'src/domain/settings',
  ]);
});
