import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';

/** Opens the last step of onboarding, whose picker writes the default offset. */
async function openCustomField() {
  const app = await renderApp({ isOnboarded: false });
  await app.press('Skip sign-in');
  await app.press('Continue');
  await app.press('15 minutes before');
  await app.press('Custom');
  return app;
}

function typeOffset(app, text) {
  return app.run(() =>
    fireEvent.changeText(screen.getByLabelText('Minutes before the start'), text),
  );
}

function getDefaultOffsetMin(app) {
  return app.context.store.getState().settings.defaultOffsetMin;
}

test('reports valid custom text on each keystroke', async () => {
  const app = await openCustomField();

  await typeOffset(app, '45');

  expect(getDefaultOffsetMin(app)).toBe(45);
});

test.each([
  ['2000', 'The most is 1440 minutes, or one day'],
  ['200.5', 'Enter whole minutes, from 0 to 1440'],
])('restores the preset, not the valid prefix, for the text "%s"', async (text, message) => {
  const app = await openCustomField();
  await typeOffset(app, '200');

  await typeOffset(app, text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getDefaultOffsetMin(app)).toBe(15);
});

test('keeps the custom field open for text that equals a preset', async () => {
  const app = await openCustomField();

  await typeOffset(app, '10');

  expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();
});
