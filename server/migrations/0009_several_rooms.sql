ALTER TABLE "channel_listeners" DROP CONSTRAINT "channel_listeners_pkey";--> statement-breakpoint
ALTER TABLE "channel_listeners" ADD CONSTRAINT "channel_listeners_pkey" PRIMARY KEY("user_id","room_id");--> statement-breakpoint
ALTER TABLE "channel_listeners" ADD COLUMN "is_paused" boolean DEFAULT false NOT NULL;
