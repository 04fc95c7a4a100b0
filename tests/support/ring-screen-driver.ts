import { fireEvent, screen, within } from '@testing-library/react-native';

import type { renderApp } from './render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

const TRACK_WIDTH = 372;
/** The track's width minus its height. */
const THUMB_TRAVEL = 300;
const SUM_PATTERN = /^(\d+) \+ (\d+) =$/;

export function queryRingScreen() {
  return screen.queryByTestId('ring-screen');
}

/** Returns the Testing Library's queries for the ring screen alone. */
export function getRingScreen() {
  return within(screen.getByTestId('ring-screen'));
}

export function getRingingTitles(app: App) {
  return app.phone.alarmScheduler.getRingingEntries().map(({ title }) => title);
}

/** Drags the slider's thumb over `fraction` of its travel and releases it. */
export async function dragSlider(app: App, fraction: number) {
  await fireEvent(getRingScreen().getByLabelText('Dismiss'), 'layout', {
    nativeEvent: { layout: { width: TRACK_WIDTH } },
  });
  await app.waitUntilIdle();
  const { props } = screen.getByTestId('dismiss-thumb');
  await app.run(() => {
    props.onResponderGrant({ nativeEvent: { identifier: 0, pageX: 0 } });
    props.onResponderMove({ nativeEvent: { identifier: 0, pageX: fraction * THUMB_TRAVEL } });
    props.onResponderRelease();
  });
}

export function readSum() {
  const [, first, second] = SUM_PATTERN.exec(screen.getByText(SUM_PATTERN).props.children) ?? [];
  return { first: Number(first), second: Number(second), solution: Number(first) + Number(second) };
}

export async function submitSumAnswer(app: App, answer: number) {
  for (const digit of String(answer)) await fireEvent.press(screen.getByLabelText(digit));
  await app.press('Check answer');
}
