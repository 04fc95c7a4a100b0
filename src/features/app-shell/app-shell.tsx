import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { isAnyAlarmRinging } from '../../domain/alarms/get-ringing-meetings';
import { startApp } from '../../services/start-app';
import { ModalSuspensionContext } from '../../ui/modal-suspension-context';
import { ToastHost } from '../../ui/toast';
import { useAppState } from '../app-state/use-app-state';
import { useServices } from '../app-state/use-services';
import { RingScreen } from '../ring/ring-screen';
import { AppearanceProvider } from './appearance-provider';
import { ErrorBoundary } from './error-boundary';
import { TouchShield } from './touch-shield';

/**
 * The ring screen covers the router, `children`, instead of being one of its routes. No navigation
 * or deep link can then remove it, and the screen below keeps its unsaved input.
 */
export function AppShell({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const isRinging = useAppState(isAnyAlarmRinging);
  const appearance = useAppState(
    useShallow(({ settings: { theme, language }, localePreferences, timeZone }) => ({
      theme,
      language,
      localePreferences,
      timeZone,
    })),
  );

  useEffect(() => startApp(services), [services]);

  return (
    <AppearanceProvider {...appearance}>
      <ModalSuspensionContext value={isRinging}>
        {/* A collapsable view is created when aria-hidden changes, which reparents the native stack. */}
        <View aria-hidden={isRinging} collapsable={false} style={styles.router}>
          <ErrorBoundary dependencies={services}>{children}</ErrorBoundary>
        </View>
      </ModalSuspensionContext>
      <TouchShield isActive={isRinging} />
      {isRinging && (
        <View style={StyleSheet.absoluteFill}>
          <ErrorBoundary dependencies={services}>
            <RingScreen />
          </ErrorBoundary>
        </View>
      )}
      <ToastHost />
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  router: { flex: 1 },
});
