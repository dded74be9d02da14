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
ALTER TABLE "job_answers" ADD CONSTRAINT "job_answers_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_chunks" ADD CONSTRAINT "job_chunks_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_steps" ADD CONSTRAINT "job_steps_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ledger_entries_device_hash_cycle_start_index" ON "ledger_entries" USING btree ("device_hash","cycle_start");--> statement-breakpoint
CREATE INDEX "ledger_entries_account_id_cycle_start_index" ON "ledger_entries" USING btree ("account_id","cycle_start");--> statement-breakpoint
CREATE INDEX "ledger_entries_recording_id_index" ON "ledger_entries" USING btree ("recording_id");--> statement-breakpoint
CREATE INDEX "jobs_owner_id_recording_id_index" ON "jobs" USING btree ("owner_id","recording_id");--> statement-breakpoint
CREATE INDEX "jobs_media_id_index" ON "jobs" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "jobs_ledger_entry_id_index" ON "jobs" USING btree ("ledger_entry_id");--> statement-breakpoint
CREATE INDEX "jobs_finished_at_index" ON "jobs" USING btree ("finished_at");