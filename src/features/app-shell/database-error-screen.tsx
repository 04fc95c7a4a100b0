import { useState, type ReactElement } from 'react';

import type { ServiceDependencies } from '../../services/app-dependencies';
import { AppearanceProvider } from './appearance-provider';
import { FailureScreen } from './failure-screen';

interface DatabaseErrorScreenProps {
  dependencies: ServiceDependencies;
  onRetry: () => void;
}

/** The settings are in the database, so the theme and the language follow the system. */
export function DatabaseErrorScreen(props: DatabaseErrorScreenProps): ReactElement {
  const { clock, deviceLocale } = props.dependencies;
  const [localePreferences] = useState(() => deviceLocale.getPreferences());
  return (
    <AppearanceProvider
      theme="system"
      language="system"
      localePreferences={localePreferences}
      timeZone={clock.getTimeZone()}
    >
      <FailureScreen cause="database" {...props} />
    </AppearanceProvider>
  );
}
