import './support/mock-platform';
import { mockPhone } from './support/mock-phone-bindings';

import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';

import '../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('a first launch keeps the splash screen until the first screen has rendered', async () => {
  const consoleError = jest.spyOn(console, 'error');
  jest.mocked(getLinkingURL).mockReturnValue('meetingalarm://');
  const [[PhoneApp]] = jest.mocked(registerRootComponent).mock.calls;
  expect(mockPhone.isSplashScreenHeld).toBe(true);

  await render(<PhoneApp />);

  expect(await screen.findAllByRole('heading', {}, { timeout: 30_000 })).not.toEqual([]);
  await waitFor(() => expect(mockPhone.isSplashScreenHeld).toBe(false));
  expect(consoleError.mock.calls).toEqual([]);
});
