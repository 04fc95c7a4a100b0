import { renderApp } from '../support/render-app';

import { fireEvent, screen } from '@testing-library/react-native';

import { getRowTitles } from '../support/query-home';

async function renderWithOneAlarmOff() {
  const app = await renderApp({
    events: [
      { summary: 'Design review', startsInMin: 60 },
      { summary: 'Budget review', startsInMin: 120 },
      { summary: 'Vendor demo', startsInMin: 180 },
    ],
  });
  await app.press('Alarm for Vendor demo');
  return app;
}

test('shows only the silenced meeting under "Alarm off"', async () => {
  const app = await renderWithOneAlarmOff();

  await app.press('Alarm off');

  expect(getRowTitles()).toEqual(['Vendor demo']);
});

test('shows the other meetings under "Alarm on"', async () => {
  const app = await renderWithOneAlarmOff();

  await app.press('Alarm on');

  expect(getRowTitles()).toEqual(['Budget review', 'Design review']);
});

test('narrows the list to the titles that contain the search text', async () => {
  await renderWithOneAlarmOff();

  await fireEvent.changeText(screen.getByLabelText('Search meetings'), 'esign');

  expect(getRowTitles()).toEqual(['Design review']);
});
