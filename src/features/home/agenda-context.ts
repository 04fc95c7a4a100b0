import { createContext, use } from 'react';

import { buildAgenda, type Agenda } from '../../domain/agenda/build-agenda';
import type { PlanInputs } from '../../domain/alarms/plan-alarms';
import { hasSameFields } from '../../domain/has-same-fields';
import { useAppState } from '../app-state/use-app-state';

type AgendaSelector = (inputs: PlanInputs) => Agenda;

export const AgendaSelectorContext = createContext<AgendaSelector | null>(null);

/** Returns a selector that builds the agenda once per change of its inputs, for all subscribers. */
export function createAgendaSelector(): AgendaSelector {
  let cache: { inputs: PlanInputs; agenda: Agenda } | undefined;
  return ({ meetings, settings, seriesOverrides, alarmInstances, timeZone, nowMs }) => {
    const inputs = { meetings, settings, seriesOverrides, alarmInstances, timeZone, nowMs };
    if (cache === undefined || !hasSameFields(cache.inputs, inputs)) {
      cache = { inputs, agenda: buildAgenda(inputs, cache?.agenda) };
    }
    return cache.agenda;
  };
}

export function useAgendaSelector(): AgendaSelector {
  const selectAgenda = use(AgendaSelectorContext);
  if (selectAgenda === null) {
    throw new Error('useAgendaSelector requires an AgendaSelectorContext ancestor');
  }
  return selectAgenda;
}

/** Renders again when the result of `selector` changes identity. */
export function useAgenda<Selection>(selector: (agenda: Agenda) => Selection): Selection {
  const selectAgenda = useAgendaSelector();
  return useAppState((state) => selector(selectAgenda(state)));
}
