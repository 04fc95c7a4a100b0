import { APP_STATES } from './states/app';
import { EDITOR_STATES } from './states/editor';
import { FILTERS_STATES } from './states/filters';
import { HISTORY_STATES } from './states/history';
import { HOME_STATES } from './states/home';
import { MEETING_STATES } from './states/meeting';
import { ONBOARDING_STATES } from './states/onboarding';
import { READINESS_STATES } from './states/readiness';
import { RING_STATES } from './states/ring';
import { SETTINGS_STATES } from './states/settings';
import type { ScreenState } from './screen-state';
import { VARIANTS, type VariantName } from './variants';

const STATES_BY_SCREEN: Record<string, ScreenState[]> = {
  onboarding: ONBOARDING_STATES,
  home: HOME_STATES,
  ring: RING_STATES,
  meeting: MEETING_STATES,
  editor: EDITOR_STATES,
  settings: SETTINGS_STATES,
  readiness: READINESS_STATES,
  history: HISTORY_STATES,
  filters: FILTERS_STATES,
  app: APP_STATES,
};

export interface Capture {
  /** `<screen>-<state>-<variant>`. */
  name: string;
  state: ScreenState;
  variantName: VariantName;
}

function isVariantName(filter: string): filter is VariantName {
  return filter in VARIANTS;
}

/**
 * A filter is a variant name or a prefix of `<screen>-<state>`. A variant name also applies to the
 * states that do not list it.
 */
export function listCaptures(filters: string[]): Capture[] {
  const variantFilters = filters.filter(isVariantName);
  const prefixes = filters.filter((filter) => !isVariantName(filter));
  return Object.entries(STATES_BY_SCREEN).flatMap(([screenName, states]) =>
    states.flatMap((state) => {
      const stateName = `${screenName}-${state.name}`;
      if (prefixes.length > 0 && !prefixes.some((prefix) => stateName.startsWith(prefix)))
        return [];
      const variantNames: VariantName[] =
        variantFilters.length > 0 ? variantFilters : ['light', 'dark', ...(state.variants ?? [])];
      return variantNames.map((variantName) => ({
        name: `${stateName}-${variantName}`,
        state,
        variantName,
      }));
    }),
  );
}
