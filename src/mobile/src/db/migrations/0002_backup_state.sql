CREATE TABLE `accounts` (
	`owner_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`backup_cursor` integer DEFAULT 0 NOT NULL,
	`last_backup_at` text,
	`is_restoring` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `backup_conflicts` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`owner_id` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`lost_lines` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `backup_deferred_records` (
	`owner_id` text NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`entry` text NOT NULL,
	PRIMARY KEY(`owner_id`, `kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `backup_refusals` (
	`owner_id` text NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`error_code` text NOT NULL,
	PRIMARY KEY(`owner_id`, `kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `backup_versions` (
	`owner_id` text NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`owner_id`, `kind`, `id`)
);
