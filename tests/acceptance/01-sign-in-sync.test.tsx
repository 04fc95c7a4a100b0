import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/domain/duration';
import { getRow } from '../support/query-home';

async function completeOnboarding() {
  const app = await renderApp({
    isOnboarded: false,
    events: [{ summary: 'Design review', startsInMin: 120 }],
  });
  await app.press('Sign in with Google');
  await app.press('Continue');
  await app.press('Get started');
  return app;
}

test('lists a calendar event with the default offset after the first sign-in', async () => {
  await completeOnboarding();

  expect(getRow('Design review')).toHaveTextContent(/^11:00.*5 min before$/);
});

test('decreases the countdown every second', async () => {
  const app = await completeOnboarding();
  expect(screen.getByTestId('countdown')).toHaveTextContent('1h55min00s');

  await app.advance(SECOND_MS);
  expect(screen.getByTestId('countdown')).toHaveTextContent('1h54min59s');

  await app.advance(SECOND_MS);
  expect(screen.getByTestId('countdown')).toHaveTextContent('1h54min58s');
});
