import { readAccount, readCalendars } from '../database/account-queries';
import type { Database } from '../database/database';
import { readLiveMeetingRows } from '../database/meeting-queries';
import { readSeriesOverrides } from '../database/series-queries';
import { readSettings } from '../database/settings-queries';
import { selectMeetings } from '../domain/sync/select-meetings';
import type { AppState } from './app-state';

type MeetingState = Pick<AppState, 'meetings' | 'seriesOverrides'>;
type AccountState = Pick<AppState, 'account' | 'calendars'>;

export function readMeetingState(database: Database): MeetingState {
  return {
    meetings: selectMeetings(readLiveMeetingRows(database)),
    seriesOverrides: readSeriesOverrides(database),
  };
}

export function readAccountState(database: Database): AccountState {
  return { account: readAccount(database), calendars: readCalendars(database) };
}

/** Reads every table except the alarm instances, which `reconcileAlarms` loads. */
export function readStoredState(
  database: Database,
): MeetingState & AccountState & Pick<AppState, 'settings'> {
  return {
    ...readMeetingState(database),
    ...readAccountState(database),
    settings: readSettings(database),
  };
}
