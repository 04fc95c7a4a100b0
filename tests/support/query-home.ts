import { screen, within } from '@testing-library/react-native';

/** Returns the titles of Home's rows, sorted: recycled cells are not in their visual order. */
export function getRowTitles() {
  return screen
    .queryAllByTestId('meeting-title')
    .map((title) => title.children.join(''))
    .sort();
}

/** Returns Home's row of the meeting named `title`. */
export function getRow(title: string) {
  const row = screen
    .getAllByTestId('meeting-row')
    .find((candidate) => within(candidate).queryByText(title) !== null);
  if (row === undefined) throw new Error(`Home has no row with title ${title}`);
  return row;
}
