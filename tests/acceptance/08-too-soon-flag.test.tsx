import { fireEvent, screen, within } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/domain/duration';
import { getRow } from '../support/query-home';
import { renderApp } from '../support/render-app';
import { dragSlider, getRingingTitles } from '../support/ring-screen-driver';

test('flags a meeting added 3 minutes ahead with a 15-minute offset, and rings it once', async () => {
  const app = await renderApp();
  await app.press(screen.getAllByLabelText('Add meeting')[0]);
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Call the bank');
  await app.press(/^Starts, /);
  await app.pickTime('09:03');
  await app.press('15 minutes before');
  expect(screen.getByText('Too soon: rings as soon as you save')).toBeOnTheScreen();

  await app.press('Save');
  await app.advance(SECOND_MS);
  expect(getRingingTitles(app)).toEqual(['Call the bank']);

  await dragSlider(app, 1);
  await app.press('Back');
  expect(within(getRow('Call the bank')).getByText('Too soon')).toBeOnTheScreen();

  await app.advance(40 * MINUTE_MS);
  expect(app.phone.alarmScheduler.rings).toMatchObject([{ title: 'Call the bank' }]);
});
