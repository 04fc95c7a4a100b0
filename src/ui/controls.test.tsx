import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from './button';
import { DateTimePickerSheet } from './date-time-picker-sheet';
import { ModalSuspensionContext } from './modal-suspension-context';
import { NativeControlsContext } from './native-controls-context';
import { Sheet } from './sheet';
import { Stepper } from './stepper';
import { SwitchRow } from './switch-row';
import { Text } from './text';
import { FontScaleContext } from './theme/font-scale';
import { ThemeProvider } from './theme/theme-provider';
import { hideToast, showToast, ToastHost } from './toast';

function FakePicker({ onChange }) {
  return <Pressable role="button" aria-label="Pick" onPress={() => onChange(60_000)} />;
}

async function renderControl(control, { presentation = 'inline', isSuspended = false } = {}) {
  const haptics = [];
  const nativeControls = {
    playHaptic: (feedback) => haptics.push(feedback),
    dateTimePickerPresentation: presentation,
    DateTimePicker: FakePicker,
  };
  await render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <NativeControlsContext value={nativeControls}>
        <ModalSuspensionContext value={isSuspended}>
          <ThemeProvider colorScheme="light" language="en">
            {control}
          </ThemeProvider>
        </ModalSuspensionContext>
      </NativeControlsContext>
    </SafeAreaInsetsContext>,
  );
  return { haptics };
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

test('a switch row reports the opposite value with haptic feedback', async () => {
  const values = [];
  const { haptics } = await renderControl(
    <SwitchRow icon={Bell} title="Alarm" value onChange={(value) => values.push(value)} />,
  );

  await fireEvent.press(screen.getByRole('switch', { name: 'Alarm', checked: true }));

  expect({ values, haptics }).toEqual({ values: [false], haptics: ['selection'] });
});

test('a loading button is disabled', async () => {
  await renderControl(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a stepper does not pass its maximum', async () => {
  const values = [];
  await renderControl(
    <Stepper
      value={3}
      min={0}
      max={3}
      decrementLabel="Fewer"
      incrementLabel="More"
      onChange={(value) => values.push(value)}
    />,
  );

  await pressButton('More');
  await pressButton('Fewer');

  expect(values).toEqual([2]);
});

test('a font scale override replaces OS scaling', async () => {
  await renderControl(
    <FontScaleContext value={2}>
      <Text>Review</Text>
    </FontScaleContext>,
  );

  expect(screen.getByText('Review')).toHaveStyle({ fontSize: 32 });
  expect(screen.getByText('Review')).toHaveProp('allowFontScaling', false);
});

test('a sheet hides while modals are suspended', async () => {
  await renderControl(<Sheet isVisible title="Tone" closeLabel="Close" onClose={jest.fn()} />, {
    isSuspended: true,
  });

  expect(screen.queryByText('Tone')).toBeNull();
});

test('a toast runs its action', async () => {
  const actions = [];
  await renderControl(<ToastHost />);
  const action = { label: 'Copy', onPress: () => actions.push('copy') };
  await act(() => showToast({ type: 'error', message: 'Link invalid', action }));

  await pressButton('Copy');

  expect(actions).toEqual(['copy']);
});

describe('a toast shown while a sheet is open', () => {
  function OpenSheet() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <Sheet
        isVisible={isVisible}
        title="Tone"
        closeLabel="Close"
        onClose={() => setIsVisible(false)}
      />
    );
  }

  beforeEach(async () => {
    await renderControl(
      <>
        <ToastHost />
        <OpenSheet />
      </>,
    );
    await act(() => showToast({ type: 'error', message: 'Not saved' }));
  });

  test('appears inside the modal', () => {
    expect(within(screen.getByLabelText('Tone')).getByText('Not saved')).toBeOnTheScreen();
  });

  test('stays after the sheet closes', async () => {
    await pressButton('Close');

    expect(screen.queryByText('Tone')).toBeNull();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('does not return after it was hidden', async () => {
    await act(() => hideToast());

    await pressButton('Close');

    expect(screen.queryByText('Not saved')).toBeNull();
  });
});

describe('DateTimePickerSheet', () => {
  async function renderPicker(options) {
    const confirmedValues = [];
    await renderControl(
      <DateTimePickerSheet
        isVisible
        title="Starts"
        mode="time"
        wallClockMs={0}
        confirmLabel="Done"
        cancelLabel="Cancel"
        onConfirm={(wallClockMs) => confirmedValues.push(wallClockMs)}
      />,
      options,
    );
    return confirmedValues;
  }

  test('reports an inline choice once, on confirmation', async () => {
    const confirmedValues = await renderPicker({ presentation: 'inline' });

    await pressButton('Pick');
    await pressButton('Done');

    expect(confirmedValues).toEqual([60_000]);
  });

  test('reports the choice of a dialog at once', async () => {
    const confirmedValues = await renderPicker({ presentation: 'dialog' });

    await pressButton('Pick');

    expect(confirmedValues).toEqual([60_000]);
  });

  test('unmounts a dialog while modals are suspended', async () => {
    await renderPicker({ presentation: 'dialog', isSuspended: true });

    expect(screen.queryByRole('button', { name: 'Pick' })).toBeNull();
  });
});
