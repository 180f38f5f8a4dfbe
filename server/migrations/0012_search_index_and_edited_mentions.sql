CREATE TABLE "search_index_versions" (
	"version" integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notifications" DROP CONSTRAINT "notifications_subject_unique";--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "added_mentions" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_subject_unique" UNIQUE("room_id","kind","subject_id","added_mentions");