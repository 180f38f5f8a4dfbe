ALTER TABLE "reports" DROP CONSTRAINT "reports_room_id_rooms_id_fk";
--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "is_copy_encrypted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "ai_consent_provider_name" text;--> statement-breakpoint
UPDATE "reports" SET "is_copy_encrypted" = true FROM "rooms" WHERE "rooms"."id" = "reports"."room_id" AND "rooms"."encrypted";
