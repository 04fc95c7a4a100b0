import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from './features/app-shell/app-shell';
import { DatabaseErrorScreen } from './features/app-shell/database-error-screen';
import { ServicesContext } from './features/app-state/use-services';
import { getServiceContext } from './get-service-context';
import type { AppDependencies } from './services/app-dependencies';
import { refreshDeviceStatus } from './services/device-status';
import type { ServiceContext } from './services/service-context';
import { NativeControlsContext } from './ui/native-controls-context';
import { ReducedMotionProvider } from './ui/reduced-motion';
import { useAppFonts } from './ui/theme/use-app-fonts';

type Startup =
  { type: 'loading' } | { type: 'ready'; context: ServiceContext } | { type: 'failed' };

/** Reconciles before the first render, so that a cold start into an alarm shows the ring screen. */
async function loadServices(dependencies: AppDependencies): Promise<Startup> {
  try {
    const context = getServiceContext(dependencies);
    await refreshDeviceStatus(context);
    return { type: 'ready', context };
  } catch (error) {
    dependencies.logger.logError('getServiceContext failed', error);
    return { type: 'failed' };
  }
}

/** Starts the services and wraps the router, `children`, in everything that the screens need. */
export function AppProviders({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: AppDependencies }>): ReactElement {
  const [startup, setStartup] = useState<Startup>({ type: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);
  const fonts = useAppFonts();

  useEffect(() => {
    void loadServices(dependencies).then(setStartup);
  }, [dependencies, attemptCount]);

  useEffect(() => {
    if (fonts.error !== null) dependencies.logger.logError('useAppFonts failed', fonts.error);
  }, [dependencies, fonts.error]);

  return (
    <ReducedMotionProvider>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <NativeControlsContext value={dependencies.nativeControls}>
          {fonts.isSettled && startup.type === 'ready' && (
            <ServicesContext value={startup.context}>
              <AppShell>{children}</AppShell>
            </ServicesContext>
          )}
          {fonts.isSettled && startup.type === 'failed' && (
            <DatabaseErrorScreen
              dependencies={dependencies}
              onRetry={() => setAttemptCount((count) => count + 1)}
            />
          )}
        </NativeControlsContext>
      </SafeAreaProvider>
    </ReducedMotionProvider>
  );
}
