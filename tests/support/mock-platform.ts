// Stand-ins for the native code and the Metro feature that Jest lacks. Import this before the app.
import { Dimensions } from 'react-native';

// Jest's default window has a font scale of 2, which would select the large-text layouts.
const phoneDimensions = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneDimensions, screen: phoneDimensions });

// Jest has no layout. With these sizes, FlashList renders its first 100 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 6000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `meetingalarm://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}));

// `require.context` is Metro's. The router's test library reads the same directory from disk.
jest.mock('../../src/route-context', () => ({
  routeContext: jest
    .requireActual('expo-router/internal/testing')
    .requireContext(`${__dirname}/../../src/app`),
}));

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));
