import { MINUTE_MS } from '../../src/domain/duration';
import { renderApp } from '../support/render-app';
import {
  getRingingTitles,
  queryRingScreen,
  readSum,
  submitSumAnswer,
} from '../support/ring-screen-driver';

test('keeps ringing with a new sum after a wrong answer, and stops after the correct one', async () => {
  const app = await renderApp({
    settings: { dismissMode: 'sum' },
    meetings: [{ title: 'Dentist', startsInMin: 6 }],
  });
  await app.advance(MINUTE_MS);
  const firstSum = readSum();

  await submitSumAnswer(app, firstSum.solution + 1);
  expect(getRingingTitles(app)).toEqual(['Dentist']);
  expect(readSum()).not.toEqual(firstSum);

  await submitSumAnswer(app, readSum().solution);
  expect(getRingingTitles(app)).toEqual([]);
  expect(queryRingScreen()).toBeNull();
});
