CREATE TABLE `account` (
	`email` text PRIMARY KEY NOT NULL,
	`notifiedProblem` text
);
--> statement-breakpoint
CREATE TABLE `alarm_instances` (
	`id` text PRIMARY KEY NOT NULL,
	`meetingId` text NOT NULL,
	`meetingStartMs` integer NOT NULL,
	`generation` integer NOT NULL,
	`kind` text NOT NULL,
	`state` text NOT NULL,
	`fireAtMs` integer NOT NULL,
	`snoozesUsed` integer NOT NULL,
	`isTooSoon` integer NOT NULL,
	`title` text NOT NULL,
	`firedAtMs` integer,
	`endedAtMs` integer,
	`snoozedUntilMs` integer,
	`hasSchedulingError` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `alarm_instances_meeting_start` ON `alarm_instances` (`meetingStartMs`);--> statement-breakpoint
CREATE TABLE `calendars` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`isOwned` integer NOT NULL,
	`isEnabled` integer NOT NULL,
	`syncToken` text,
	`lastSyncAtMs` integer,
	`lastSnapshotAtMs` integer,
	`lastError` text,
	`failingSinceMs` integer,
	`retryAtMs` integer,
	`skippedEventCount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meetings` (
	`id` text NOT NULL,
	`source` text NOT NULL,
	`externalId` text,
	`calendarId` text,
	`iCalUid` text,
	`seriesKey` text,
	`originalStartMs` integer,
	`title` text NOT NULL,
	`startMs` integer NOT NULL,
	`endMs` integer,
	`allDay` integer NOT NULL,
	`joinUrl` text,
	`location` text,
	`ownResponse` text,
	`eventType` text NOT NULL,
	`status` text NOT NULL,
	`alarmEnabled` integer,
	`offsetMin` integer,
	`snoozeCountOverride` integer,
	`alarmGeneration` integer NOT NULL,
	`updatedAtMs` integer NOT NULL,
	`deletedAtMs` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `meetings_id_calendar` ON `meetings` (`id`,`calendarId`);--> statement-breakpoint
CREATE TABLE `series_overrides` (
	`seriesKey` text PRIMARY KEY NOT NULL,
	`alarmEnabled` integer,
	`offsetMin` integer,
	`snoozeCountOverride` integer
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`defaultOffsetMin` integer NOT NULL,
	`toneId` text NOT NULL,
	`vibrate` integer NOT NULL,
	`vibration` text NOT NULL,
	`repeatUntilDismissed` integer NOT NULL,
	`repeatIntervalSec` integer NOT NULL,
	`ringAgainAtStart` integer NOT NULL,
	`dismissMode` text NOT NULL,
	`snoozeMin` integer NOT NULL,
	`snoozeMax` integer NOT NULL,
	`allAlarmsEnabled` integer NOT NULL,
	`pausedUntilMs` integer,
	`theme` text NOT NULL,
	`language` text NOT NULL,
	`isOnboarded` integer NOT NULL,
	`ringDeclined` integer NOT NULL,
	`ringFocusTime` integer NOT NULL,
	`ringFromGmail` integer NOT NULL,
	`ringTentative` integer NOT NULL,
	`ringUnanswered` integer NOT NULL,
	`ringUnansweredAtNight` integer NOT NULL,
	`requireJoinUrl` integer NOT NULL,
	`silencedKeywords` text NOT NULL
);
