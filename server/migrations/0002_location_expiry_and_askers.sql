ALTER TABLE "messages" ADD COLUMN "asker_id" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "location_expires_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_asker_id_users_id_fk" FOREIGN KEY ("asker_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_asker_index" ON "messages" USING btree ("asker_id");--> statement-breakpoint
CREATE INDEX "memberships_sharing_index" ON "memberships" USING btree ("room_id","location_expires_at") WHERE "memberships"."location_mode" <> 'off';--> statement-breakpoint
UPDATE "memberships" SET "location_expires_at" = now() + interval '8 hours' WHERE "location_mode" <> 'off';--> statement-breakpoint
UPDATE "messages" AS "answer" SET "asker_id" = "question"."author_id" FROM "messages" AS "question" WHERE "answer"."is_from_assistant" AND "question"."id" = "answer"."reply_to_id";
