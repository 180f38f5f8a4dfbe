ALTER TYPE "public"."notification_kind" ADD VALUE 'invite';--> statement-breakpoint
ALTER TYPE "public"."notification_kind" ADD VALUE 'alert';--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "invitee_id" uuid;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "peer_id" uuid;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invitee_id_users_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_invitee_index" ON "invites" USING btree ("invitee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_addressed_unique" ON "invites" USING btree ("room_id","invitee_id","creator_id") WHERE not "invites"."revoked";--> statement-breakpoint
CREATE INDEX "rooms_peer_index" ON "rooms" USING btree ("peer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_pair_unique" ON "rooms" USING btree (least("owner_id", "peer_id"),greatest("owner_id", "peer_id")) WHERE "rooms"."peer_id" is not null;