import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from './app-providers';
import { routeContext } from './route-context';
import type { AppDependencies } from './services/app-dependencies';

// ExpoRoot remounts every screen when it renders again. React skips an unchanged element.
const ROUTER = <ExpoRoot context={routeContext} />;

/** The whole app. Each entry renders it with its own `dependencies`. */
export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return <AppProviders dependencies={dependencies}>{ROUTER}</AppProviders>;
}
