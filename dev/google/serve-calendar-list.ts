import { PRIMARY_CALENDAR_ID } from '../../src/domain/calendar';
import type { FakeAccount } from './fake-account';
import { buildErrorResponse, buildResourceResponse, type FakeResponse } from './fake-response';

const ACCESS_ROLES = ['freeBusyReader', 'reader', 'writer', 'owner'];

/** Serves `calendarList.list`. Google promises no order, so the primary entry comes last. */
export function serveCalendarList(
  account: FakeAccount,
  query: URLSearchParams,
  pageSize: number,
): FakeResponse {
  const startIndex = Number(query.get('pageToken') ?? 0);
  if (!Number.isInteger(startIndex)) {
    return buildErrorResponse(400, 'invalid', 'pageToken is not valid');
  }
  const minRoleIndex = ACCESS_ROLES.indexOf(query.get('minAccessRole') ?? 'freeBusyReader');
  const { accountEmail } = account;
  const entries = account
    .getCalendars()
    .map(({ options }) => ({
      kind: 'calendar#calendarListEntry',
      accessRole: 'owner',
      backgroundColor: '#7986cb',
      ...options,
      ...(options.id === PRIMARY_CALENDAR_ID && {
        id: accountEmail,
        summary: accountEmail,
        primary: true,
      }),
    }))
    .filter(({ accessRole }) => ACCESS_ROLES.indexOf(accessRole) >= minRoleIndex)
    .sort(
      (first, second) => Number(first.id === accountEmail) - Number(second.id === accountEmail),
    );
  const endIndex = startIndex + Math.min(Number(query.get('maxResults') ?? 100), 250, pageSize);
  const page = {
    kind: 'calendar#calendarList',
    items: entries.slice(startIndex, endIndex),
    nextPageToken: endIndex < entries.length ? String(endIndex) : undefined,
  };
  return buildResourceResponse(page, query);
}
