CREATE TABLE `achievements` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`tags` text NOT NULL,
	`detail` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `achievements_date` ON `achievements` (`date`);--> statement-breakpoint
CREATE TABLE `bookmarks` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`url` text,
	`category` text NOT NULL,
	`notes` text NOT NULL,
	`done` integer NOT NULL,
	`doneAt` text,
	`createdAt` text NOT NULL,
	CONSTRAINT "bookmarks_done_matches_done_at" CHECK("bookmarks"."done" = ("bookmarks"."doneAt" is not null))
);
--> statement-breakpoint
CREATE INDEX `bookmarks_category_done` ON `bookmarks` (`category`,`done`);--> statement-breakpoint
CREATE INDEX `bookmarks_done_at` ON `bookmarks` (`doneAt`);--> statement-breakpoint
CREATE INDEX `bookmarks_created_at` ON `bookmarks` (`createdAt`);--> statement-breakpoint
CREATE TABLE `break_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`exercise` text NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `break_logs_at` ON `break_logs` (`at`);--> statement-breakpoint
CREATE TABLE `break_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`enabled` integer NOT NULL,
	`intervalMin` integer NOT NULL,
	`fromTime` text NOT NULL,
	`toTime` text NOT NULL,
	`weekdays` text NOT NULL,
	`pausedUntil` text,
	`snooze` text,
	`nextExercise` text NOT NULL,
	`rotatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `breathing_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`pattern` text NOT NULL,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `breathing_logs_at` ON `breathing_logs` (`at`);--> statement-breakpoint
CREATE TABLE `delayed_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`recipientLabel` text NOT NULL,
	`body` text NOT NULL,
	`coolMin` integer NOT NULL,
	`createdAt` text NOT NULL,
	`dueAt` text NOT NULL,
	`state` text NOT NULL,
	`closedAt` text,
	CONSTRAINT "delayed_messages_cool_min" CHECK("delayed_messages"."coolMin" between 1 and 1440)
);
--> statement-breakpoint
CREATE INDEX `delayed_messages_state_due_at` ON `delayed_messages` (`state`,`dueAt`);--> statement-breakpoint
CREATE INDEX `delayed_messages_closed_at` ON `delayed_messages` (`closedAt`);--> statement-breakpoint
CREATE TABLE `event_snoozes` (
	`eventId` text NOT NULL,
	`occurrenceKey` text,
	`start` text NOT NULL,
	`fireAt` text NOT NULL,
	FOREIGN KEY (`eventId`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`category` text NOT NULL,
	`priority` text NOT NULL,
	`allDay` integer NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`timeZone` text NOT NULL,
	`reminderMin` integer,
	`sound` integer NOT NULL,
	`vibrate` integer NOT NULL,
	`notes` text NOT NULL,
	`completed` integer NOT NULL,
	`recurrenceRule` text,
	`uid` text,
	`seriesId` text,
	`recurrenceId` text,
	`importedNotes` text NOT NULL,
	`durationClass` integer NOT NULL,
	`lastStart` text,
	`remindAt` text
);
--> statement-breakpoint
CREATE INDEX `events_start` ON `events` (`durationClass`,`start`) WHERE "lastStart" is null;--> statement-breakpoint
CREATE INDEX `events_last_start` ON `events` (`durationClass`,`lastStart`) WHERE "lastStart" is not null;--> statement-breakpoint
CREATE INDEX `events_remind_at` ON `events` (`allDay`,`remindAt`) WHERE "remindAt" is not null;--> statement-breakpoint
CREATE INDEX `events_override` ON `events` (`seriesId`,`recurrenceId`) WHERE "seriesId" is not null;--> statement-breakpoint
CREATE INDEX `events_uid` ON `events` (`uid`) WHERE "uid" is not null;--> statement-breakpoint
CREATE TABLE `occurrence_statuses` (
	`eventId` text NOT NULL,
	`occurrenceKey` text NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`eventId`, `occurrenceKey`),
	FOREIGN KEY (`eventId`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `frogs` (
	`id` text PRIMARY KEY NOT NULL,
	`period` text NOT NULL,
	`periodKey` text NOT NULL,
	`slot` integer NOT NULL,
	`text` text NOT NULL,
	`eventId` text,
	`occurrenceKey` text,
	`done` integer NOT NULL,
	CONSTRAINT "frogs_slot_range" CHECK("frogs"."slot" between 1 and 3)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `frogs_period_slot` ON `frogs` (`period`,`periodKey`,`slot`);--> statement-breakpoint
CREATE INDEX `frogs_event_id` ON `frogs` (`eventId`);--> statement-breakpoint
CREATE TABLE `handover_checklists` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`items` text NOT NULL,
	`startDate` text,
	`endDate` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `handover_checklists_created_at` ON `handover_checklists` (`createdAt`);--> statement-breakpoint
CREATE TABLE `handover_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`items` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `job_evaluations` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`salary` real NOT NULL,
	`currency` text NOT NULL,
	`countryCode` text NOT NULL,
	`weeklyHours` real NOT NULL,
	`commuteMinDaily` real NOT NULL,
	`monthlyCosts` real NOT NULL,
	`envScore` integer NOT NULL,
	`teamScore` integer NOT NULL,
	`payMonths` real NOT NULL,
	`annualBonus` real NOT NULL,
	`deductionPct` real NOT NULL,
	`remoteDays` real NOT NULL,
	`leaveDays` real NOT NULL,
	`pppFactor` real,
	`score` real,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `job_evaluations_score` ON `job_evaluations` (`score`);--> statement-breakpoint
CREATE TABLE `meeting_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`attendees` integer NOT NULL,
	`hourlyRate` real NOT NULL,
	`timesPerYear` real NOT NULL,
	`currency` text NOT NULL,
	`minutes` real NOT NULL,
	`cost` real NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `meeting_logs_date` ON `meeting_logs` (`date`);--> statement-breakpoint
CREATE INDEX `meeting_logs_totals` ON `meeting_logs` (`currency`,`cost`,`minutes`);--> statement-breakpoint
CREATE TABLE `meeting_timer` (
	`id` integer PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`attendees` integer NOT NULL,
	`hourlyRate` real NOT NULL,
	`timesPerYear` real NOT NULL,
	`currency` text NOT NULL,
	`elapsedMs` integer NOT NULL,
	`runningSince` text
);
--> statement-breakpoint
CREATE TABLE `message_draft` (
	`id` integer PRIMARY KEY NOT NULL,
	`recipientLabel` text NOT NULL,
	`body` text NOT NULL,
	`coolMin` integer
);
--> statement-breakpoint
CREATE TABLE `phrase_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text NOT NULL,
	`title` text NOT NULL,
	`text` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `phrase_templates_created_at` ON `phrase_templates` (`createdAt`);--> statement-breakpoint
CREATE TABLE `pomodoro_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`start` text NOT NULL,
	`plannedMin` integer NOT NULL,
	`actualMin` real NOT NULL,
	`distractions` integer NOT NULL,
	`state` text NOT NULL,
	`endsAt` text,
	`remainingMs` integer,
	`breakMin` integer NOT NULL,
	`longBreak` integer NOT NULL,
	`title` text NOT NULL,
	`frogId` text,
	`eventId` text,
	`occurrenceKey` text
);
--> statement-breakpoint
CREATE INDEX `pomodoro_sessions_start` ON `pomodoro_sessions` (`start`);--> statement-breakpoint
CREATE INDEX `pomodoro_sessions_active` ON `pomodoro_sessions` (`start`) WHERE state in ('running', 'paused');--> statement-breakpoint
CREATE TABLE `rate_cache` (
	`base` text NOT NULL,
	`quote` text NOT NULL,
	`rate` real NOT NULL,
	`fetchedAt` text NOT NULL,
	`isManual` integer NOT NULL,
	PRIMARY KEY(`base`, `quote`)
);
--> statement-breakpoint
CREATE TABLE `salary_presets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`taxPct` real NOT NULL,
	`socialPct` real NOT NULL,
	`housingPct` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`homeCountryCode` text NOT NULL,
	`language` text NOT NULL,
	`theme` text NOT NULL,
	`focusMin` integer NOT NULL,
	`breakMin` integer NOT NULL,
	`longBreakMin` integer NOT NULL,
	`focusGoalMin` integer NOT NULL,
	`defaultCoolMin` integer NOT NULL,
	`lastExportAt` text
);
