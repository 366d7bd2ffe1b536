CREATE TYPE "public"."units" AS ENUM('imperial', 'metric');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('overdue', 'not_started', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."plan_status" AS ENUM('draft', 'filed', 'active', 'overdue', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."report_mode" AS ENUM('at_position', 'pinned');--> statement-breakpoint
CREATE TYPE "public"."report_type" AS ENUM('wave', 'weather', 'debris', 'wildlife', 'coast_guard');--> statement-breakpoint
CREATE TYPE "public"."vote_kind" AS ENUM('confirm', 'flag');--> statement-breakpoint
CREATE TYPE "public"."weather" AS ENUM('calm', 'rain', 'fog', 'squall', 'thunderstorm');--> statement-breakpoint
CREATE TYPE "public"."route_source" AS ENUM('drawn', 'tapped', 'gpx');--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "auth_tokens_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"phone" text,
	"disclaimer_version" integer DEFAULT 0 NOT NULL,
	"units" "units" DEFAULT 'imperial' NOT NULL,
	"radius_nm" integer DEFAULT 50 NOT NULL,
	"push_token" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "boats" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"length_ft" numeric NOT NULL,
	"hull_colour" text NOT NULL,
	"registration" text,
	"call_sign" text,
	"mmsi" char(9)
);
--> statement-breakpoint
CREATE TABLE "crew_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"emergency_contact" text,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "position_fixes" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "position_fixes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"plan_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"sog_kn" double precision,
	"cog_deg" double precision,
	"accuracy_m" double precision,
	"battery_pct" double precision,
	"recorded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "position_fixes_plan_id_id_pk" PRIMARY KEY("plan_id","id"),
	CONSTRAINT "position_fixes_plan_id_recorded_at_unique" UNIQUE("plan_id","recorded_at")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "pending_mails" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pending_mails_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"plan_id" uuid NOT NULL,
	"recipient" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "float_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"boat_id" uuid,
	"route_id" uuid,
	"crew_ids" uuid[] NOT NULL,
	"snapshot" jsonb,
	"route_points" jsonb,
	"is_solo" boolean NOT NULL,
	"departure_point" text,
	"destination" text,
	"depart_at" timestamp with time zone,
	"eta" timestamp with time zone,
	"grace_min" integer NOT NULL,
	"time_zone" text NOT NULL,
	"rescue_name" text,
	"rescue_phone" text,
	"notes" text,
	"status" "plan_status" DEFAULT 'draft' NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"share_code" char(8),
	"is_sharing" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	"extended_at" timestamp with time zone,
	"ended_at" timestamp with time zone,
	"alert_due_at" timestamp with time zone,
	"has_open_alert" boolean DEFAULT false NOT NULL,
	CONSTRAINT "float_plans_share_code_unique" UNIQUE("share_code")
);
--> statement-breakpoint
CREATE TABLE "followers" (
	"plan_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_crew" boolean DEFAULT false NOT NULL,
	"has_joined_by_code" boolean DEFAULT false NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	CONSTRAINT "followers_plan_id_user_id_pk" PRIMARY KEY("plan_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "report_receipts" (
	"user_id" uuid NOT NULL,
	"received_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_votes" (
	"report_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "vote_kind" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "report_votes_report_id_user_id_pk" PRIMARY KEY("report_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"type" "report_type" NOT NULL,
	"mode" "report_mode" NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"cell_id" integer NOT NULL,
	"gps_accuracy_m" double precision,
	"wave_ft" numeric,
	"weather" "weather",
	"note" text,
	"confirms" integer NOT NULL,
	"flags" integer NOT NULL,
	"is_unverified" boolean NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"source" "route_source" NOT NULL,
	"points" jsonb NOT NULL,
	"point_count" integer NOT NULL,
	"distance_nm" numeric NOT NULL
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boats" ADD CONSTRAINT "boats_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_members" ADD CONSTRAINT "crew_members_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_members" ADD CONSTRAINT "crew_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "position_fixes" ADD CONSTRAINT "position_fixes_plan_id_float_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."float_plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_plan_id_float_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."float_plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "float_plans" ADD CONSTRAINT "float_plans_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "followers" ADD CONSTRAINT "followers_plan_id_float_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."float_plans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "followers" ADD CONSTRAINT "followers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_receipts" ADD CONSTRAINT "report_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_votes" ADD CONSTRAINT "report_votes_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_votes" ADD CONSTRAINT "report_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "boats_owner_id_index" ON "boats" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "crew_members_owner_id_index" ON "crew_members" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "crew_members_user_id_index" ON "crew_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pending_mails_plan_id_recipient_sequence_index" ON "pending_mails" USING btree ("plan_id","recipient","sequence");--> statement-breakpoint
CREATE INDEX "notifications_user_id_id_index" ON "notifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notifications_plan_id_index" ON "notifications" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "float_plans_owner_id_index" ON "float_plans" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "float_plans_alert_due_at_index" ON "float_plans" USING btree ("alert_due_at") WHERE alert_due_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "float_plans_one_underway_per_owner" ON "float_plans" USING btree ("owner_id") WHERE status in ('active', 'overdue');--> statement-breakpoint
CREATE INDEX "followers_user_id_index" ON "followers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "report_receipts_user_id_received_at_index" ON "report_receipts" USING btree ("user_id","received_at");--> statement-breakpoint
CREATE INDEX "report_votes_user_id_index" ON "report_votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_cell_id_expires_at_index" ON "reports" USING btree ("cell_id","expires_at");--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "routes_owner_id_index" ON "routes" USING btree ("owner_id");