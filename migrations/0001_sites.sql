CREATE TYPE "public"."component_type" AS ENUM('upright', 'beam', 'bracing', 'baseplate', 'anchor', 'beam_connector', 'safety_lock', 'row_spacer', 'column_guard', 'other');--> statement-breakpoint
CREATE TYPE "public"."deficiency_status" AS ENUM('open', 'repair_scheduled', 'dismissed', 'repaired');--> statement-breakpoint
CREATE TYPE "public"."photo_kind" AS ENUM('finding', 'repair');--> statement-breakpoint
CREATE TYPE "public"."priority" AS ENUM('high', 'medium', 'low');--> statement-breakpoint
CREATE TYPE "public"."check_result" AS ENUM('skipped', 'ok', 'deficient');--> statement-breakpoint
CREATE TYPE "public"."inspection_state" AS ENUM('draft', 'completed');--> statement-breakpoint
CREATE TYPE "public"."operation_result" AS ENUM('applied', 'conflict');--> statement-breakpoint
CREATE TABLE "deficiencies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"bay_id" uuid NOT NULL,
	"location_id" uuid,
	"inspection_id" uuid,
	"component_type" "component_type" NOT NULL,
	"component_position" text NOT NULL,
	"priority" "priority" NOT NULL,
	"priority_since" timestamp (3) with time zone NOT NULL,
	"description" text NOT NULL,
	"recommended_action" text NOT NULL,
	"status" "deficiency_status" NOT NULL,
	"dismiss_reason" text,
	"needs_review" boolean NOT NULL,
	"created_by" uuid NOT NULL,
	"created_by_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"stamps" jsonb
);
--> statement-breakpoint
CREATE TABLE "history_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"deficiency_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	"device_id" text NOT NULL,
	"base_version" integer NOT NULL,
	"changes" json NOT NULL,
	"asked_status" "deficiency_status",
	"asked_priority" "priority",
	"action" text,
	"reason" text,
	"alarm" text,
	"spent_photo_ids" uuid[]
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"deficiency_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"kind" "photo_kind" NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"remote_key" text,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bay_checks" (
	"id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"inspection_id" uuid NOT NULL,
	"bay_id" uuid NOT NULL,
	"result" "check_result" NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "bay_checks_inspection_id_bay_id_pk" PRIMARY KEY("inspection_id","bay_id")
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"inspector_id" uuid NOT NULL,
	"inspector_name" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"state" "inspection_state" NOT NULL,
	"skipped_reason" text
);
--> statement-breakpoint
CREATE TABLE "bays" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"row_id" uuid NOT NULL,
	"index" smallint NOT NULL,
	"level_count" smallint,
	"rated_capacity_kg" double precision,
	"stamps" jsonb
);
--> statement-breakpoint
CREATE TABLE "pallet_locations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"bay_id" uuid NOT NULL,
	"level" smallint NOT NULL,
	"position" smallint NOT NULL,
	"rated_capacity_kg" double precision,
	"declared_load_kg" double precision,
	"stamps" jsonb
);
--> statement-breakpoint
CREATE TABLE "rack_rows" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"row_key" text NOT NULL,
	"code" text NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"length_m" double precision NOT NULL,
	"depth_m" double precision NOT NULL,
	"rotation_deg" smallint NOT NULL,
	"bay_count" smallint NOT NULL,
	"level_count" smallint NOT NULL,
	"position_count" smallint NOT NULL,
	"rated_capacity_kg" double precision,
	"peak_bay_count" smallint NOT NULL,
	"peak_level_count" smallint NOT NULL,
	"peak_position_count" smallint NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	CONSTRAINT "rack_rows_rowKey_unique" UNIQUE("row_key")
);
--> statement-breakpoint
CREATE TABLE "site_commits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"change_count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"width_m" double precision NOT NULL,
	"depth_m" double precision NOT NULL,
	"medium_due_days" smallint NOT NULL,
	"deleted" boolean NOT NULL,
	"stamps" jsonb,
	"change_count" bigint DEFAULT 0 NOT NULL,
	"commit_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"open_high" integer DEFAULT 0 NOT NULL,
	"open_medium" integer DEFAULT 0 NOT NULL,
	"open_low" integer DEFAULT 0 NOT NULL,
	"last_inspection_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "conflicts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"field" text NOT NULL,
	"kept" jsonb NOT NULL,
	"lost" jsonb NOT NULL,
	"restored_for" uuid,
	"cleared_by" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"result" "operation_result" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "deficiencies" ADD CONSTRAINT "deficiencies_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_entries" ADD CONSTRAINT "history_entries_deficiency_id_deficiencies_id_fk" FOREIGN KEY ("deficiency_id") REFERENCES "public"."deficiencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_deficiency_id_deficiencies_id_fk" FOREIGN KEY ("deficiency_id") REFERENCES "public"."deficiencies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bay_checks" ADD CONSTRAINT "bay_checks_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bays" ADD CONSTRAINT "bays_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bays" ADD CONSTRAINT "bays_row_id_rack_rows_id_fk" FOREIGN KEY ("row_id") REFERENCES "public"."rack_rows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pallet_locations" ADD CONSTRAINT "pallet_locations_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rack_rows" ADD CONSTRAINT "rack_rows_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_commits" ADD CONSTRAINT "site_commits_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "conflicts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deficiencies_bay_id_index" ON "deficiencies" USING btree ("bay_id");--> statement-breakpoint
CREATE INDEX "deficiencies_site_id_change_number_index" ON "deficiencies" USING btree ("site_id","change_number");--> statement-breakpoint
CREATE INDEX "history_entries_deficiency_id_index" ON "history_entries" USING btree ("deficiency_id");--> statement-breakpoint
CREATE INDEX "history_entries_site_id_change_number_index" ON "history_entries" USING btree ("site_id","change_number");--> statement-breakpoint
CREATE INDEX "photos_deficiency_id_index" ON "photos" USING btree ("deficiency_id");--> statement-breakpoint
CREATE INDEX "photos_site_id_change_number_index" ON "photos" USING btree ("site_id","change_number");--> statement-breakpoint
CREATE INDEX "bay_checks_id_index" ON "bay_checks" USING btree ("id");--> statement-breakpoint
CREATE INDEX "bay_checks_site_id_change_number_index" ON "bay_checks" USING btree ("site_id","change_number");--> statement-breakpoint
CREATE INDEX "inspections_site_id_change_number_index" ON "inspections" USING btree ("site_id","change_number");--> statement-breakpoint
CREATE INDEX "bays_site_id_change_number_index" ON "bays" USING btree ("site_id","change_number");--> statement-breakpoint
CREATE INDEX "pallet_locations_site_id_change_number_index" ON "pallet_locations" USING btree ("site_id","change_number");--> statement-breakpoint
CREATE INDEX "rack_rows_site_id_change_number_index" ON "rack_rows" USING btree ("site_id","change_number");--> statement-breakpoint
CREATE INDEX "sites_org_id_index" ON "sites" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "conflicts_site_id_change_number_index" ON "conflicts" USING btree ("site_id","change_number");