CREATE TABLE "recording_exports" (
	"recording_id" uuid NOT NULL,
	"verification_hash" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recording_exports_pkey" PRIMARY KEY("recording_id","verification_hash")
);
--> statement-breakpoint
CREATE TABLE "recording_speakers" (
	"recording_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	CONSTRAINT "recording_speakers_pkey" PRIMARY KEY("recording_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "report_files" (
	"report_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "report_files_pkey" PRIMARY KEY("report_id","file_id")
);
--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_target_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "recordings" ADD COLUMN "room_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "message_copy" jsonb;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "question_text" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "copy_expires_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "recording_exports" ADD CONSTRAINT "recording_exports_recording_id_recordings_id_fk" FOREIGN KEY ("recording_id") REFERENCES "public"."recordings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recording_speakers" ADD CONSTRAINT "recording_speakers_recording_id_recordings_id_fk" FOREIGN KEY ("recording_id") REFERENCES "public"."recordings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recording_speakers" ADD CONSTRAINT "recording_speakers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_files" ADD CONSTRAINT "report_files_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_files" ADD CONSTRAINT "report_files_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "recording_speakers_user_index" ON "recording_speakers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "report_files_file_index" ON "report_files" USING btree ("file_id");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "moderation_log_removal_index" ON "moderation_log" USING btree ("room_id","sequence") WHERE "moderation_log"."action" = 'remove';--> statement-breakpoint
CREATE INDEX "reports_copy_expiry_index" ON "reports" USING btree ("copy_expires_at") WHERE "reports"."copy_expires_at" is not null;--> statement-breakpoint
-- Exports used the current names until now, so storing those keeps each verification hash.
UPDATE "recordings" SET "room_name" = "rooms"."name" FROM "rooms" WHERE "rooms"."id" = "recordings"."room_id";--> statement-breakpoint
INSERT INTO "recording_speakers" ("recording_id", "user_id", "display_name")
SELECT DISTINCT "recording_id", "users"."id", "users"."display_name"
FROM "transcript_segments" JOIN "users" ON "users"."id" = "speaker_id";--> statement-breakpoint
-- Open reports get a copy of what they refer to.
UPDATE "reports" SET "copy_expires_at" = now() + interval '30 days', "message_copy" = jsonb_build_object(
	'sequence', "messages"."sequence",
	'isFromAssistant', "messages"."is_from_assistant",
	'clientMessageId', "messages"."client_message_id",
	'replyToId', "messages"."reply_to_id",
	'body', "messages"."body",
	'attachments', "messages"."attachments",
	'createdAt', to_char("messages"."created_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
	'editedAt', to_char("messages"."edited_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)
FROM "messages"
WHERE "messages"."id" = "reports"."message_id" AND "reports"."resolved_at" IS NULL
	AND "messages"."removed_at" IS NULL AND coalesce("messages"."expires_at" > now(), true);--> statement-breakpoint
INSERT INTO "report_files" ("report_id", "file_id")
SELECT "reports"."id", "files"."id"
FROM "reports"
CROSS JOIN jsonb_array_elements("message_copy" -> 'attachments') AS "attachment"
JOIN "files" ON "files"."id" = replace("attachment" ->> 'url', '/media/', '')::uuid;--> statement-breakpoint
UPDATE "reports" SET "copy_expires_at" = now() + interval '30 days', "question_text" = "questions"."text"
FROM "questions"
WHERE "questions"."id" = "reports"."question_id" AND "reports"."resolved_at" IS NULL;--> statement-breakpoint
-- Earlier removals, bans and account deletions lose their invites and meet pins.
UPDATE "invites" SET "revoked" = true
WHERE "creator_id" IS NULL OR EXISTS (
	SELECT FROM "moderation_log" AS "entry"
	WHERE "entry"."room_id" = "invites"."room_id" AND "entry"."target_id" = "invites"."creator_id"
		AND "entry"."action" IN ('remove', 'ban') AND "entry"."at" >= "invites"."created_at"
);--> statement-breakpoint
DELETE FROM "meet_pins" WHERE EXISTS (
	SELECT FROM "moderation_log" AS "entry"
	WHERE "entry"."room_id" = "meet_pins"."room_id" AND "entry"."target_id" = "meet_pins"."creator_id"
		AND "entry"."action" IN ('remove', 'ban') AND "entry"."at" >= "meet_pins"."created_at"
);--> statement-breakpoint
-- A former or waiting member now enters with the stored role, which is listener only after a demotion.
UPDATE "memberships" SET "role" = CASE (
	SELECT "entry"."role" FROM "moderation_log" AS "entry"
	WHERE "entry"."room_id" = "memberships"."room_id" AND "entry"."target_id" = "memberships"."user_id"
		AND "entry"."action" = 'role'
	ORDER BY "entry"."sequence" DESC LIMIT 1
) WHEN 'listener' THEN 'listener'::"member_role" ELSE 'member'::"member_role" END
WHERE "status" <> 'active' AND "room_id" IN (SELECT "id" FROM "rooms" WHERE "mode" <> 'podium');
