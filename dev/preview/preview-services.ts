// The services that the browser scripts call as `preview.services`.
export * from '../../src/services/alarms/answer-alarms';
export * from '../../src/services/alarms/join-meeting';
export * from '../../src/services/alarms/reconcile-alarms';
export * from '../../src/services/device-status';
export * from '../../src/services/meetings/save-meeting';
export * from '../../src/services/meetings/set-alarm-overrides';
export * from '../../src/services/remove-data';
export * from '../../src/services/sync/connect-calendar';
export * from '../../src/services/sync/set-calendar-enabled';
export * from '../../src/services/sync/sync-calendars';
export * from '../../src/services/update-settings';
