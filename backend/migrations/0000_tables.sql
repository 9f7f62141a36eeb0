CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	"access" jsonb NOT NULL,
	"access_read_at" timestamp with time zone NOT NULL,
	"refreshing_until" timestamp with time zone,
	"provider_failed_at" timestamp with time zone,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"redirect_uri" text NOT NULL,
	"code_challenge" text NOT NULL,
	"nonce" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issuer" text NOT NULL,
	"sso_subject" text NOT NULL,
	"display_name" text NOT NULL,
	"org_id" text NOT NULL,
	"facilities_last_held" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "users_identity" UNIQUE("issuer","sso_subject")
);
--> statement-breakpoint
CREATE TABLE "report_deliveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"report_id" uuid NOT NULL,
	"address" text NOT NULL,
	"typed" boolean NOT NULL,
	"mailing_id" uuid NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"queued_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"walk_id" uuid NOT NULL,
	"facility_id" text NOT NULL,
	"revision" integer NOT NULL,
	"edits" integer DEFAULT 0 NOT NULL,
	"pdf_key" text,
	"file_name" text,
	"letter" jsonb,
	"notice" text,
	CONSTRAINT "reports_revision" UNIQUE("walk_id","revision")
);
--> statement-breakpoint
CREATE TABLE "fms_attempts" (
	"write_id" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fms_statuses" (
	"facility_id" text PRIMARY KEY NOT NULL,
	"revision" uuid,
	"attempted_at" timestamp with time zone,
	"refreshed_at" timestamp with time zone,
	"failure" text
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY NOT NULL,
	"facility_id" text NOT NULL,
	"fms_unit_ref" text NOT NULL,
	"number" text NOT NULL,
	"size_label" text NOT NULL,
	"building" text,
	"floor" integer,
	"walk_order" integer,
	"status" text NOT NULL,
	"rental_ref" text,
	"tenant_ref" text,
	"tenant_name" text,
	"tenant_phone" text,
	"paid_through" date,
	"balance_due" integer NOT NULL,
	"days_past_due" integer NOT NULL,
	"stale" boolean NOT NULL,
	"retired" boolean NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	CONSTRAINT "units_fms_ref" UNIQUE("facility_id","fms_unit_ref")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_deliveries" ADD CONSTRAINT "report_deliveries_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "report_deliveries_report" ON "report_deliveries" USING btree ("report_id");