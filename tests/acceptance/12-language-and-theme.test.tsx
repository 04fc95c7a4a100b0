import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/duration';
import { renderApp } from '../support/render-app';

const DARK_THEME_TEXT = { color: '#F1F2FA' };
const DARK_THEME_MUTED_TEXT = { color: '#A2A7C0' };

/** Opens Settings from Home, in English and light, and chooses dark and German. */
async function selectGermanAndDark() {
  const app = await renderApp({
    events: [{ summary: 'Design review', startsInMin: 10 }],
    meetings: [{ title: 'Dentist', startsInMin: 120 }],
  });
  await app.press('Settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).not.toHaveStyle(DARK_THEME_TEXT);
  await app.press('Theme, System');
  await app.press('Dark');
  await app.press('Language, System');
  await app.press('Deutsch');
  return app;
}

function expectDarkHeading(name) {
  expect(screen.getByRole('heading', { name })).toHaveStyle(DARK_THEME_TEXT);
}

test('Settings and the system bars switch at once', async () => {
  const app = await selectGermanAndDark();

  expectDarkHeading('Einstellungen');
  expect(app.controls.appearance).toMatchObject({ colorScheme: 'dark' });
});

test.each(['Kalender', 'Welche Termine klingeln', 'Verlauf', 'Klingelbereit'])(
  'the page “%s” switches',
  async (title) => {
    const app = await selectGermanAndDark();
    await app.press(screen.getByText(title));

    expect(screen.queryByText('Einstellungen')).toBeNull();
    expectDarkHeading(title);
  },
);

test('Home, which was already mounted, switches', async () => {
  const app = await selectGermanAndDark();
  await app.press('Zurück');

  expectDarkHeading('Termine');
});

test('Meeting detail and the editor switch', async () => {
  const app = await selectGermanAndDark();
  await app.press('Zurück');
  await app.press(screen.getByText('Dentist'));
  expect(screen.getByText('Von dir hinzugefügt')).toHaveStyle(DARK_THEME_MUTED_TEXT);
  await app.press('Bearbeiten');

  expectDarkHeading('Termin bearbeiten');
});

test('the ring screen and the text of the native alarm switch', async () => {
  const app = await selectGermanAndDark();
  await app.advance(5 * MINUTE_MS);

  expectDarkHeading('Design review');
  expect(screen.getByLabelText(/^Schlummern bis 09:10/)).toBeOnTheScreen();
  expect(app.phone.alarmScheduler.getRingingEntries()[0].body).toMatch(/^Beginnt/);
});
