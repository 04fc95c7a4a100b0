import '../../../tests/support/mock-phone-bindings';

import { addNetworkStateListener } from 'expo-network';

import { networkMonitor } from './network-monitor';

test('reports only changes of the connection', () => {
  const reportedValues: boolean[] = [];
  networkMonitor.onChange((isOnline) => reportedValues.push(isOnline));
  const emit = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];
  [true, true, false, false, true].forEach((isConnected) => emit?.({ isConnected }));
  expect(reportedValues).toEqual([true, false, true]);
});
