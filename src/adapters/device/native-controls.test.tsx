import { Alert } from 'react-native';

import { nativeControls } from './native-controls';

const REQUEST = {
  title: 'Delete?',
  message: '',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
  isDestructive: true,
};

test.each([
  ['Delete', true],
  ['Keep', false],
])('the button %s resolves the confirmation to %s', async (label, isConfirmed) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find(({ text }) => text === label)?.onPress?.(),
    );
  expect(await nativeControls.confirm(REQUEST)).toBe(isConfirmed);
});

test("Android's Back button declines the confirmation", async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());
  expect(await nativeControls.confirm(REQUEST)).toBe(false);
});
