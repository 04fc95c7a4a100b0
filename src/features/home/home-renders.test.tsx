import { renderApp } from '../../../tests/support/render-app';

import { fireEvent, screen, within } from '@testing-library/react-native';

import { getRow } from '../../../tests/support/query-home';
import { SECOND_MS } from '../../domain/duration';
import { syncCalendars } from '../../services/sync/sync-calendars';

const EVENTS = ['Review', 'Demo', 'Planning'].map((summary, index) => ({
  summary,
  startsInMin: 30 * (index + 1),
}));

/** Names the row, the countdown or the card that contains `element`, or else returns `other`. */
function getRegionName(element) {
  for (let ancestor = element; ancestor !== null; ancestor = ancestor.parent) {
    const { testID } = ancestor.props;
    if (testID === 'countdown' || testID === 'next-alarm-card') return testID;
    if (testID === 'meeting-row') return within(ancestor).getByTestId('meeting-title').children[0];
  }
  return 'other';
}

/**
 * Returns the regions in which `action` rendered a component. A render gives the component's host
 * elements new props objects, even if every value is the same.
 */
async function findRenderedRegions(action) {
  const getElements = () => screen.container.queryAll(() => true);
  const previousProps = new Set(getElements().map(({ props }) => props));
  await action();
  const rendered = getElements().filter(({ props }) => !previousProps.has(props));
  return [...new Set(rendered.map(getRegionName))].sort();
}

test('renders only the countdown on a tick', async () => {
  const app = await renderApp({ events: EVENTS });

  expect(await findRenderedRegions(() => app.advance(SECOND_MS))).toEqual(['countdown']);
});

test('renders only its row and the card when the next alarm is switched off', async () => {
  const app = await renderApp({ events: EVENTS });

  const regions = await findRenderedRegions(() => app.press('Alarm for Review'));

  expect(regions).toEqual(['Review', 'countdown', 'next-alarm-card']);
});

test('renders only its row when a later alarm is switched off', async () => {
  const app = await renderApp({ events: EVENTS });

  expect(await findRenderedRegions(() => app.press('Alarm for Demo'))).toEqual(['Demo']);
});

test('renders only the header and the changed row after a sync', async () => {
  const app = await renderApp({ events: EVENTS });
  app.phone.google.updateEvent('event-2', { summary: 'Launch' });

  const regions = await findRenderedRegions(() => app.run(() => syncCalendars(app.context)));

  expect(regions).toEqual(['Launch', 'other']);
});

test('renders no row on a keystroke that keeps the results', async () => {
  await renderApp({ events: EVENTS });
  const field = screen.getByLabelText('Search meetings');
  await fireEvent(field, 'focus');
  await fireEvent.changeText(field, 'de');

  expect(await findRenderedRegions(() => fireEvent.changeText(field, 'dem'))).toEqual(['other']);
  expect(getRow('Demo')).toBeOnTheScreen();
});
