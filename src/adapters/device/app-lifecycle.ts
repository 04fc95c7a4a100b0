import { AppState } from 'react-native';

import type { AppLifecycle } from '../../ports/app-lifecycle';

/** iOS's `inactive` state (a system prompt, an alarm's banner) leaves the app on screen. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground,
  onChange(listener) {
    // A return from `inactive` is reported too: Control Center can change a permission or the zone.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
