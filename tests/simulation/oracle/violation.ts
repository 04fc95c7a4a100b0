export type CheckName =
  | 'missedOrLate'
  | 'stoppedEarly'
  | 'repeatedAfterAnswer'
  | 'rangWhileSilent'
  | 'unexpectedRing'
  | 'snoozeAfterStart'
  | 'answerIgnored'
  | 'lostUserData'
  | 'wrongMeetings'
  | 'incompleteSnapshot'
  | 'syncNotRecovered'
  | 'loggedError';

export interface Violation {
  check: CheckName;
  detail: string;
}

export type ReportViolation = (check: CheckName, detail: string) => void;
