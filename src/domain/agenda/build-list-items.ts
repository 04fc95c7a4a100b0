import type { LocalDay } from '../local-time';
import type { AgendaPosition } from './build-agenda';

export type AgendaListItem =
  | { type: 'day'; key: string; day: LocalDay }
  | { type: 'meeting'; key: string; meetingId: string; isFirst: boolean; isLast: boolean };

/** Flattens `positions`, which are ordered by day, into day headings and their rows. */
export function buildListItems(positions: readonly AgendaPosition[]): AgendaListItem[] {
  const items: AgendaListItem[] = [];
  positions.forEach(({ meetingId, day }, index) => {
    const isFirst = positions[index - 1]?.day !== day;
    const isLast = positions[index + 1]?.day !== day;
    if (isFirst) items.push({ type: 'day', key: `day-${day}`, day });
    items.push({ type: 'meeting', key: meetingId, meetingId, isFirst, isLast });
  });
  return items;
}
