import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from './app-providers';
import { routeContext } from './route-context';
import type { AppDependencies } from './services/app-dependencies';

/** The whole app. Each entry renders it with its own `dependencies`. */
export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
