CREATE TYPE "public"."transcript_state" AS ENUM('pending', 'ready', 'failed');--> statement-breakpoint
CREATE TABLE "replay_turns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"room_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"duration_ms" integer NOT NULL,
	"file_key" text,
	"transcript_state" "transcript_state",
	"transcript" text
);
--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "notice" jsonb;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "replay_minutes" integer DEFAULT 15 NOT NULL;--> statement-breakpoint
ALTER TABLE "replay_turns" ADD CONSTRAINT "replay_turns_id_turns_id_fk" FOREIGN KEY ("id") REFERENCES "public"."turns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "replay_turns_timeline_index" ON "replay_turns" USING btree ("room_id","created_at","id");--> statement-breakpoint
CREATE INDEX "replay_turns_expiry_index" ON "replay_turns" USING btree ("expires_at");--> statement-breakpoint
UPDATE "rooms" SET "replay_minutes" = 0 WHERE NOT "replay_enabled" OR "encrypted";--> statement-breakpoint
ALTER TABLE "rooms" DROP COLUMN "replay_enabled";
