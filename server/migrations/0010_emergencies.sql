ALTER TYPE "public"."moderation_action" ADD VALUE 'raise_emergency';--> statement-breakpoint
ALTER TYPE "public"."moderation_action" ADD VALUE 'clear_emergency';--> statement-breakpoint
ALTER TYPE "public"."notification_kind" ADD VALUE 'emergency';--> statement-breakpoint
CREATE TABLE "emergencies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"room_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"position" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "emergencies_room_sender_key" UNIQUE("room_id","sender_id")
);
--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "emergency_enabled" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "emergencies" ADD CONSTRAINT "emergencies_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergencies" ADD CONSTRAINT "emergencies_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "emergencies_sender_index" ON "emergencies" USING btree ("sender_id");