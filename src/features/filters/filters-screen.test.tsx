import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';

const LONG_KEYWORD = 'a'.repeat(41);

function buildEvent(fields = {}) {
  return { summary: 'Team lunch', startsInMin: 180, ...fields };
}

function buildResponse(responseStatus) {
  return { attendees: [{ self: true, responseStatus }] };
}

async function renderFilters(scenario = {}) {
  const app = await renderApp({ initialUrl: '/settings', events: [buildEvent()], ...scenario });
  await app.press('Which meetings ring');
  return app;
}

function isScheduled(app) {
  return app.phone.alarmScheduler.getEntries().length > 0;
}

function typeKeywords(app, text) {
  return app.run(() => fireEvent.changeText(screen.getByLabelText('Keywords'), text));
}

describe('switches', () => {
  test.each([
    ['Declined', buildResponse('declined')],
    ['Focus time', { eventType: 'focusTime' }],
    ['Created from Gmail', { eventType: 'fromGmail' }],
    ['Unanswered at night', { ...buildResponse('needsAction'), startsInMin: 14 * 60 }],
  ])('“%s” lets a meeting ring that is silent by default', async (label, fields) => {
    const app = await renderFilters({ events: [buildEvent(fields)] });
    expect(screen.getByText('1 meeting silenced')).toBeOnTheScreen();
    await app.press(label);

    expect(screen.getByText('No meetings silenced')).toBeOnTheScreen();
    expect(isScheduled(app)).toBe(true);
  });

  test.each([
    ['Tentative', buildResponse('tentative')],
    ['Unanswered', buildResponse('needsAction')],
    ['Only with a video link', {}],
  ])('“%s” silences a meeting that rings by default', async (label, fields) => {
    const app = await renderFilters({ events: [buildEvent(fields)] });
    await app.press(label);

    expect(screen.getByText('1 meeting silenced')).toBeOnTheScreen();
    expect(isScheduled(app)).toBe(false);
  });

  test('the night switch is off and disabled while no unanswered invitation rings', async () => {
    await renderFilters({ settings: { ringUnanswered: false, ringUnansweredAtNight: true } });

    expect(screen.getByLabelText('Unanswered at night')).toBeDisabled();
    expect(screen.getByLabelText('Unanswered at night')).not.toBeChecked();
  });
});

describe('summary', () => {
  test('counts neither all-day nor started meetings, nor an own switch as a filter', async () => {
    await renderFilters({
      settings: { silencedKeywords: ['lunch'], allAlarmsEnabled: false },
      events: [
        buildEvent(),
        buildEvent({ summary: 'Planning' }),
        buildEvent({ startsInMin: -10 }),
        buildEvent({ startsInMin: 2000, allDay: true }),
      ],
      meetings: [{ title: 'Family lunch', startsInMin: 60, alarmEnabled: false }],
    });

    expect(screen.getByText('1 meeting silenced')).toBeOnTheScreen();
    expect(screen.getByText('Out of 3 upcoming')).toBeOnTheScreen();
  });

  test('a listed meeting opens, and its own switch overrides the filter', async () => {
    const app = await renderFilters({ settings: { silencedKeywords: ['lunch'] } });
    await app.press('Show');
    await app.press('Team lunch, 12:00, No alarm: title has “lunch”');
    await app.press(screen.getByRole('switch'));
    await app.goBack();

    expect(screen.getByText('No meetings silenced')).toBeOnTheScreen();
  });

  test('a long list is shown in pages of 30', async () => {
    const events = Array.from({ length: 31 }, () => buildEvent({ eventType: 'focusTime' }));
    const app = await renderFilters({ events });
    await app.press('Show');
    expect(screen.getAllByText('Team lunch')).toHaveLength(30);
    await app.press('Show more');

    expect(screen.getAllByText('Team lunch')).toHaveLength(31);
  });
});

describe('keywords', () => {
  test('an added keyword silences a meeting until it is removed', async () => {
    const app = await renderFilters();
    await typeKeywords(app, 'LUNCH');
    await app.press('Add keyword');
    expect(isScheduled(app)).toBe(false);
    await app.press('Remove LUNCH');

    expect(isScheduled(app)).toBe(true);
  });

  test('pasted lines are added at once', async () => {
    const app = await renderFilters();
    await typeKeywords(app, 'gym\r\noffice hours，午餐');

    expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(3);
    expect(screen.getByLabelText('Keywords')).toHaveDisplayValue('');
  });

  test('a keyword above the length limit stays in the field with an error', async () => {
    const app = await renderFilters();
    await typeKeywords(app, `gym, ${LONG_KEYWORD}\n`);

    expect(screen.getByText('A keyword can have up to 40 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Keywords')).toHaveDisplayValue(LONG_KEYWORD);
  });

  test('a failed write leaves the text in the field', async () => {
    const app = await renderFilters();
    app.phone.sqlite.run('PRAGMA query_only = ON');
    await typeKeywords(app, 'gym');
    await app.press('Add keyword');

    expect(screen.getByLabelText('Keywords')).toHaveDisplayValue('gym');
    expect(app.phone.logger.takeErrors()).toHaveLength(1);
  });

  test('leaving adds the typed text and says so', async () => {
    const app = await renderFilters();
    await typeKeywords(app, 'lunch');
    await app.goBack();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByText('1 keyword added')).toBeOnTheScreen();
    expect(isScheduled(app)).toBe(false);
  });

  test('leaving asks before it discards text that cannot be added', async () => {
    const app = await renderFilters();
    await typeKeywords(app, LONG_KEYWORD);
    await app.goBack();
    await app.answerConfirmation(false);
    expect(screen.getByLabelText('Keywords')).toHaveDisplayValue(LONG_KEYWORD);
    await app.goBack();
    await app.answerConfirmation(true);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
