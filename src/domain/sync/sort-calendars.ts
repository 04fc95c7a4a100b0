import { PRIMARY_CALENDAR_ID, type Calendar } from '../calendar';

/** Returns the primary calendar first, then the others by name in the order of `languageTag`. */
export function sortCalendars(calendars: readonly Calendar[], languageTag: string): Calendar[] {
  const collator = new Intl.Collator(languageTag);
  const getRank = ({ id }: Calendar): number => (id === PRIMARY_CALENDAR_ID ? 0 : 1);
  return [...calendars].sort(
    (first, second) =>
      getRank(first) - getRank(second) || collator.compare(first.name, second.name),
  );
}
