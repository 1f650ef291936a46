ALTER TABLE "deficiencies" DROP CONSTRAINT "deficiencies_site_id_sites_id_fk";
--> statement-breakpoint
ALTER TABLE "deficiencies" ALTER COLUMN "stamps" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "bays" ALTER COLUMN "stamps" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "pallet_locations" ALTER COLUMN "stamps" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "rack_rows" ALTER COLUMN "stamps" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "sites" ALTER COLUMN "stamps" SET DATA TYPE json;