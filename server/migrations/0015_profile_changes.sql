ALTER TABLE "users" ADD COLUMN "profile_changed_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "users_profile_change_index" ON "users" USING btree ("profile_changed_at");