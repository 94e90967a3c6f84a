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
