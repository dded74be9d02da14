CREATE TABLE `active_owner` (
	`account_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `backup_outbox` (
	`owner_id` text NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`owner_id`, `kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `brandings` (
	`owner_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`unknown_fields` text,
	`logo` text,
	`letterhead_lines` text NOT NULL,
	`signature_rows` text NOT NULL,
	`signature_enabled` integer NOT NULL,
	`digit_style` text NOT NULL,
	`decision_year_calendar` text NOT NULL,
	`has_basmala` integer NOT NULL,
	PRIMARY KEY(`owner_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `captures` (
	`recording_id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`language_hint` text NOT NULL,
	`created_at` text NOT NULL,
	`time_zone` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `events` (
	`owner_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`unknown_fields` text,
	`recording_id` text,
	`kind` text NOT NULL,
	`source_range` text,
	`title` text NOT NULL,
	`location` text,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`time_zone` text NOT NULL,
	`is_all_day` integer NOT NULL,
	`reminder_min` integer,
	`is_edited` integer NOT NULL,
	`device_event_id` text,
	PRIMARY KEY(`owner_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `events_recording_id` ON `events` (`owner_id`,`recording_id`);--> statement-breakpoint
CREATE INDEX `events_end_start` ON `events` (`owner_id`,`end`,`start`);--> statement-breakpoint
CREATE TABLE `job_outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`owner_id` text NOT NULL,
	`recording_id` text NOT NULL,
	`operation` text NOT NULL,
	`job_id` text,
	`job_kind` text,
	`request` text
);
--> statement-breakpoint
CREATE TABLE `minutes` (
	`owner_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`unknown_fields` text,
	`recording_id` text NOT NULL,
	`template_id` text NOT NULL,
	`language` text NOT NULL,
	`generation_method` text,
	`approval_status` text NOT NULL,
	`is_out_of_date` integer NOT NULL,
	`identity` text NOT NULL,
	`attendees` text NOT NULL,
	`agenda` text NOT NULL,
	`discussions` text NOT NULL,
	`decisions` text NOT NULL,
	`actions` text NOT NULL,
	`sections` text NOT NULL,
	`deleted_items` text NOT NULL,
	PRIMARY KEY(`owner_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `minutes_recording_id` ON `minutes` (`owner_id`,`recording_id`);--> statement-breakpoint
CREATE TABLE `recordings` (
	`owner_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`unknown_fields` text,
	`title` text NOT NULL,
	`is_title_edited` integer NOT NULL,
	`created_at` text NOT NULL,
	`ended_at` text NOT NULL,
	`time_zone` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`audio_extension` text NOT NULL,
	`audio_byte_count` integer NOT NULL,
	`audio_sha256` text NOT NULL,
	`language_hint` text NOT NULL,
	`detected_language` text,
	`status` text NOT NULL,
	`fail_reason` text,
	`minutes_charged` integer NOT NULL,
	`template_id` text,
	`minutes_language` text,
	`vocabulary` text NOT NULL,
	`previous_recording_id` text,
	`audio_path` text,
	`backup_state` text DEFAULT 'local' NOT NULL,
	PRIMARY KEY(`owner_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `recordings_created_at` ON `recordings` (`owner_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `search_documents` (
	`id` integer PRIMARY KEY NOT NULL,
	`recording_id` text NOT NULL,
	`title_words` text DEFAULT '' NOT NULL,
	`transcript_words` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_documents_recordingId_unique` ON `search_documents` (`recording_id`);--> statement-breakpoint
CREATE TABLE `summaries` (
	`owner_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`unknown_fields` text,
	`recording_id` text NOT NULL,
	`language` text NOT NULL,
	`insights` text NOT NULL,
	`insight_source_ranges` text NOT NULL,
	`decisions` text NOT NULL,
	`action_items` text NOT NULL,
	PRIMARY KEY(`owner_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`owner_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`unknown_fields` text,
	`recording_id` text,
	`action_id` text,
	`source_range` text,
	`title` text NOT NULL,
	`owner` text,
	`priority` text NOT NULL,
	`due` text,
	`progress` integer NOT NULL,
	`status` text NOT NULL,
	`reminder_at` text,
	`edited_fields` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`owner_id`, `id`)
);
--> statement-breakpoint
CREATE INDEX `tasks_recording_id` ON `tasks` (`owner_id`,`recording_id`);--> statement-breakpoint
CREATE INDEX `tasks_status_due` ON `tasks` (`owner_id`,`status`,`due`);--> statement-breakpoint
CREATE INDEX `tasks_due` ON `tasks` (`owner_id`,`due`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`owner_id` text NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`owner_id`, `kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `transcripts` (
	`owner_id` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`unknown_fields` text,
	`recording_id` text NOT NULL,
	`edited` integer NOT NULL,
	`segments` text NOT NULL,
	PRIMARY KEY(`owner_id`, `id`)
);
