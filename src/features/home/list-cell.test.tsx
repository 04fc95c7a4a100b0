import { render, screen } from '@testing-library/react-native';

import { ListCell } from './list-cell';

async function renderCell() {
  const receivedIndexes = [];
  const buildCell = (index) => (
    <ListCell testID="cell" onLayout={() => receivedIndexes.push(index)} />
  );
  await render(buildCell(9));
  return {
    receivedIndexes,
    buildCell,
    deliverLateEvent: screen.getByTestId('cell').props.onLayout,
  };
}

test('reports a late layout event under the new index of a moved cell', async () => {
  const { receivedIndexes, buildCell, deliverLateEvent } = await renderCell();
  await screen.rerender(buildCell(1));

  deliverLateEvent({});

  expect(receivedIndexes).toEqual([1]);
});

test('drops a layout event that arrives after unmounting', async () => {
  const { receivedIndexes, deliverLateEvent } = await renderCell();
  await screen.unmount();

  deliverLateEvent({});

  expect(receivedIndexes).toEqual([]);
});
