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
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "backup_records" ADD CONSTRAINT "backup_records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "backups" ADD CONSTRAINT "backups_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "backup_records_account_id_revision_index" ON "backup_records" USING btree ("account_id","revision");--> statement-breakpoint
CREATE INDEX "backup_records_recording_id_index" ON "backup_records" USING btree ("recording_id");--> statement-breakpoint
CREATE INDEX "subscriptions_account_id_index" ON "subscriptions" USING btree ("account_id");