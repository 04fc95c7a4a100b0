import { renderHook } from '@testing-library/react-native';

import { useHorizontalDrag } from './use-horizontal-drag';

const createTouch = (pageX, identifier = 0) => ({ nativeEvent: { identifier, pageX } });

async function startDrag() {
  const endDistances = [];
  const { result, rerender } = await renderHook(() =>
    useHorizontalDrag({ onMove: () => {}, onEnd: (distance) => endDistances.push(distance) }),
  );
  result.current.onResponderGrant(createTouch(40));
  result.current.onResponderMove(createTouch(100));
  return { result, rerender, endDistances };
}

test('continues a drag across a render', async () => {
  const { result, rerender, endDistances } = await startDrag();

  await rerender();
  result.current.onResponderMove(createTouch(140));
  result.current.onResponderRelease();

  expect(endDistances).toEqual([100]);
});

test('ignores a second touch', async () => {
  const { result, endDistances } = await startDrag();

  result.current.onResponderMove(createTouch(380, 1));
  result.current.onResponderRelease();

  expect(endDistances).toEqual([60]);
});

test('ends a cancelled touch at distance 0', async () => {
  const { result, endDistances } = await startDrag();

  result.current.onResponderTerminate();

  expect(endDistances).toEqual([0]);
});
