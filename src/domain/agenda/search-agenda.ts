import { normalizeText } from '../normalize-text';
import type { Agenda, AgendaPosition } from './build-agenda';

export const ALARM_FILTERS = ['all', 'alarmOn', 'alarmOff'] as const;

export type AlarmFilter = (typeof ALARM_FILTERS)[number];

/**
 * Returns the meetings whose title contains every word of `query`, in any order. `filter` follows
 * each meeting's own switch, which "All alarms" and a pause do not move.
 */
export function searchAgenda(
  { entries }: Agenda,
  query: string,
  filter: AlarmFilter,
): AgendaPosition[] {
  const words = [...new Set(normalizeText(query).split(' '))];
  return entries
    .filter(({ status }) => filter === 'all' || status.isSwitchOn === (filter === 'alarmOn'))
    .filter(({ normalizedTitle }) => words.every((word) => normalizedTitle.includes(word)))
    .map(({ position }) => position);
}
