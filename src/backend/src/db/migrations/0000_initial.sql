CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"account_id" uuid NOT NULL,
	"device_hash" text NOT NULL,
	"access_token_hash" text NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"refresh_expires_at" timestamp (3) with time zone NOT NULL,
	"rotation_key" text NOT NULL,
	"previous_refresh_token_hash" text,
	CONSTRAINT "sessions_account_id_device_hash_pk" PRIMARY KEY("account_id","device_hash"),
	CONSTRAINT "sessions_access_token_hash_unique" UNIQUE("access_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "backup_records" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"kind" text NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" text NOT NULL,
	"recording_id" uuid,
	"device_hash" text NOT NULL,
	"overwritten_versions" text[] NOT NULL,
	"byte_count" integer NOT NULL,
	"data" text,
	CONSTRAINT "backup_records_account_id_id_kind_pk" PRIMARY KEY("account_id","id","kind")
);
--> statement-breakpoint
CREATE TABLE "backups" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"latest_revision" bigint NOT NULL,
	"byte_count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid,
	"receipt" json,
	"plan" text NOT NULL,
	"payment_hash" text NOT NULL,
	"cycle_start" timestamp (3) with time zone NOT NULL,
	"cycle_end" timestamp (3) with time zone NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "guest_devices" (
	"device_hash" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account_plans" (
	"account_id" text PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"cycle_start" timestamp (3) with time zone NOT NULL,
	"cycle_end" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowance_grants" (
	"owner_id" text PRIMARY KEY NOT NULL,
	"extra_min" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"device_hash" text NOT NULL,
	"cycle_start" timestamp (3) with time zone NOT NULL,
	"charge_min" integer NOT NULL,
	"state" text NOT NULL,
	"account_id" text,
	"recording_id" uuid,
	"audio_sha256" text,
	"duration_sec" integer
);
--> statement-breakpoint
CREATE TABLE "job_answers" (
	"job_id" uuid NOT NULL,
	"key" text NOT NULL,
	"answer" json NOT NULL,
	CONSTRAINT "job_answers_job_id_key_pk" PRIMARY KEY("job_id","key")
);
--> statement-breakpoint
CREATE TABLE "job_chunks" (
	"job_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"state" text NOT NULL,
	"plan" json NOT NULL,
	"segments" json DEFAULT '[]'::json NOT NULL,
	"segment_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "job_chunks_job_id_chunk_index_pk" PRIMARY KEY("job_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "job_steps" (
	"job_id" uuid NOT NULL,
	"step" text NOT NULL,
	"state" text NOT NULL,
	"output" json,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	CONSTRAINT "job_steps_job_id_step_pk" PRIMARY KEY("job_id","step")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"recording_id" uuid NOT NULL,
	"state" text DEFAULT 'queued' NOT NULL,
	"step" text NOT NULL,
	"progress_percent" integer DEFAULT 0 NOT NULL,
	"model_download_percent" integer,
	"available_segment_count" integer DEFAULT 0 NOT NULL,
	"media_id" uuid,
	"ledger_entry_id" uuid,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"error_code" text,
	"error_message" text,
	"request" json,
	"result" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" text,
	"recording_id" uuid NOT NULL,
	"total_bytes" bigint NOT NULL,
	"received_bytes" bigint NOT NULL,
	"expected_sha256" text,
	"sha256" text,
	"duration_sec" integer,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "media_files_owner_id_recording_id_unique" UNIQUE("owner_id","recording_id")
);
--> statement-breakpoint
CREATE TABLE "recording_states" (
	"owner_id" text NOT NULL,
	"recording_id" uuid NOT NULL,
	"state" text NOT NULL,
	CONSTRAINT "recording_states_owner_id_recording_id_pk" PRIMARY KEY("owner_id","recording_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_leases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"queue_name" text NOT NULL,
	"task_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "backup_records" ADD CONSTRAINT "backup_records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "backups" ADD CONSTRAINT "backups_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_answers" ADD CONSTRAINT "job_answers_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_chunks" ADD CONSTRAINT "job_chunks_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_steps" ADD CONSTRAINT "job_steps_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "backup_records_account_id_revision_index" ON "backup_records" USING btree ("account_id","revision");--> statement-breakpoint
CREATE INDEX "backup_records_recording_id_index" ON "backup_records" USING btree ("recording_id");--> statement-breakpoint
CREATE INDEX "subscriptions_account_id_index" ON "subscriptions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_device_hash_cycle_start_index" ON "ledger_entries" USING btree ("device_hash","cycle_start");--> statement-breakpoint
CREATE INDEX "ledger_entries_account_id_cycle_start_index" ON "ledger_entries" USING btree ("account_id","cycle_start");--> statement-breakpoint
CREATE INDEX "ledger_entries_recording_id_index" ON "ledger_entries" USING btree ("recording_id");--> statement-breakpoint
CREATE INDEX "jobs_owner_id_recording_id_index" ON "jobs" USING btree ("owner_id","recording_id");--> statement-breakpoint
CREATE INDEX "jobs_media_id_index" ON "jobs" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "jobs_ledger_entry_id_index" ON "jobs" USING btree ("ledger_entry_id");--> statement-breakpoint
CREATE INDEX "jobs_finished_at_index" ON "jobs" USING btree ("finished_at");