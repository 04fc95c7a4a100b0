import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '../../ui/theme/theme-provider';
import { useAppState } from '../app-state/use-app-state';

/** A native modal would cover the ring screen, so the editor only animates like one. */
const EDITOR_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootLayout(): ReactElement {
  const { colors } = useTheme();
  const isOnboarded = useAppState((state) => state.settings.isOnboarded);
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={isOnboarded} redirectTo="onboarding">
        <Stack.Screen name="index" />
        <Stack.Screen name="meeting/[id]" />
        <Stack.Screen name="meeting/new" options={EDITOR_OPTIONS} />
        <Stack.Screen name="meeting/edit/[id]" options={EDITOR_OPTIONS} />
        <Stack.Screen name="settings/index" />
        <Stack.Screen name="settings/calendars" />
        <Stack.Screen name="settings/filters" />
        <Stack.Screen name="settings/history" />
        <Stack.Screen name="settings/readiness" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded} redirectTo="index">
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
