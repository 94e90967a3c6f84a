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
	`text` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `phrase_templates_created_at` ON `phrase_templates` (`createdAt`);--> statement-breakpoint
CREATE INDEX `phrase_templates_category_created_at` ON `phrase_templates` (`category`,`createdAt`);--> statement-breakpoint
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
