CREATE TYPE "public"."ink_color" AS ENUM('orange', 'blue', 'green', 'black');--> statement-breakpoint
CREATE TYPE "public"."moderation_action" AS ENUM('mute', 'unmute', 'remove', 'ban', 'unban', 'admit', 'deny', 'role');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('message', 'meet_pin', 'event_reminder', 'event_rescheduled', 'event_cancelled', 'member_waiting', 'report', 'broadcast_live');--> statement-breakpoint
CREATE TYPE "public"."notification_level" AS ENUM('all', 'mentions', 'off');--> statement-breakpoint
CREATE TYPE "public"."ai_state" AS ENUM('pending', 'ready', 'failed', 'rate_limited', 'plan_required', 'turned_off', 'not_configured');--> statement-breakpoint
CREATE TYPE "public"."translation_language" AS ENUM('en', 'es', 'fr', 'de', 'pt', 'ja', 'zh', 'ar');--> statement-breakpoint
CREATE TYPE "public"."recording_state" AS ENUM('recording', 'processing', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'harassment', 'inappropriate', 'other');--> statement-breakpoint
CREATE TYPE "public"."location_mode" AS ENUM('off', 'approx', 'exact');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('waiting', 'active', 'banned', 'removed');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('host', 'cohost', 'presenter', 'member', 'listener');--> statement-breakpoint
CREATE TYPE "public"."room_mode" AS ENUM('walkie', 'podium', 'conference');--> statement-breakpoint
CREATE TYPE "public"."room_state" AS ENUM('idle', 'live', 'ended');--> statement-breakpoint
CREATE TYPE "public"."rsvp_answer" AS ENUM('yes', 'maybe', 'no');--> statement-breakpoint
CREATE TYPE "public"."store_name" AS ENUM('app_store', 'play_store');--> statement-breakpoint
CREATE TYPE "public"."subscription_status" AS ENUM('active', 'inactive', 'replaced');--> statement-breakpoint
CREATE TYPE "public"."tier" AS ENUM('free', 'pro', 'premium');--> statement-breakpoint
CREATE TABLE "failed_attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"replaced_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_pkey" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "room_placements" (
	"room_id" uuid PRIMARY KEY NOT NULL,
	"instance_id" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ink_strokes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ink_strokes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"document_id" uuid NOT NULL,
	"page_index" integer NOT NULL,
	"author_id" uuid NOT NULL,
	"color" "ink_color" NOT NULL,
	"points" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stage_documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"room_id" uuid NOT NULL,
	"envelope" text,
	"page_count" integer NOT NULL,
	"page_index" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "stage_documents_roomId_unique" UNIQUE("room_id")
);
--> statement-breakpoint
CREATE TABLE "key_epochs" (
	"room_id" uuid NOT NULL,
	"epoch" integer NOT NULL,
	"distributor_key" text NOT NULL,
	"roster_hash" text NOT NULL,
	"commitment" text NOT NULL,
	"signature" text NOT NULL,
	"recipient_count" integer NOT NULL,
	CONSTRAINT "key_epochs_pkey" PRIMARY KEY("room_id","epoch")
);
--> statement-breakpoint
CREATE TABLE "key_grants" (
	"room_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"key_epoch" integer NOT NULL,
	"envelope" text NOT NULL,
	CONSTRAINT "key_grants_pkey" PRIMARY KEY("room_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "key_shares" (
	"room_id" uuid NOT NULL,
	"epoch" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"identity_key" text NOT NULL,
	"wrapped_key" text NOT NULL,
	CONSTRAINT "key_shares_pkey" PRIMARY KEY("room_id","epoch","user_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"room_id" uuid,
	"is_avatar" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"width" integer,
	"height" integer,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"creator_id" uuid,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"max_uses" integer,
	"uses" integer DEFAULT 0 NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"mode" "location_mode" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "locations_pkey" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "meet_pins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "meet_pins_room_creator_key" UNIQUE("room_id","creator_id")
);
--> statement-breakpoint
CREATE TABLE "chat_events" (
	"room_id" uuid NOT NULL,
	"event_id" integer NOT NULL,
	"message_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_events_pkey" PRIMARY KEY("room_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"author_id" uuid,
	"is_from_assistant" boolean DEFAULT false NOT NULL,
	"assistant_state" "ai_state",
	"client_message_id" text NOT NULL,
	"body" text NOT NULL,
	"search_terms" text[] DEFAULT '{}' NOT NULL,
	"reply_to_id" uuid,
	"attachments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"mentions" uuid[] DEFAULT '{}' NOT NULL,
	"pinned" boolean DEFAULT false NOT NULL,
	"has_unpublished_reactions" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"emoji" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reactions_pkey" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "moderation_log_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"room_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" "moderation_action" NOT NULL,
	"target_id" uuid,
	"role" "member_role",
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_levels" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"level" "notification_level" NOT NULL,
	CONSTRAINT "notification_levels_pkey" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"retry_user_ids" uuid[],
	CONSTRAINT "notifications_subject_unique" UNIQUE("room_id","kind","subject_id")
);
--> statement-breakpoint
CREATE TABLE "polls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"creator_id" uuid,
	"question" text NOT NULL,
	"options" text[] NOT NULL,
	"is_quiz" boolean NOT NULL,
	"correct_index" integer,
	"closes_at" timestamp (3) with time zone,
	"is_closed" boolean DEFAULT false NOT NULL,
	"final_tallies" integer[],
	"is_scored" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "polls_quiz_check" CHECK ("polls"."is_quiz" = ("polls"."correct_index" is not null))
);
--> statement-breakpoint
CREATE TABLE "quiz_scores" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"score" integer NOT NULL,
	"total_answered_ms" bigint NOT NULL,
	CONSTRAINT "quiz_scores_pkey" PRIMARY KEY("user_id","room_id")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"poll_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"option_index" integer NOT NULL,
	"answered_ms" bigint NOT NULL,
	CONSTRAINT "votes_pkey" PRIMARY KEY("poll_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "question_upvotes" (
	"question_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "question_upvotes_pkey" PRIMARY KEY("question_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"upvote_count" integer DEFAULT 0 NOT NULL,
	"answered" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "raised_hands" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "raised_hands_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "raised_hands_pkey" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "recordings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"state" "recording_state" DEFAULT 'recording' NOT NULL,
	"ai_state" "ai_state" DEFAULT 'pending' NOT NULL,
	"duration_sec" double precision DEFAULT 0 NOT NULL,
	"audio_sha256" text,
	"waveform" integer[] DEFAULT '{}' NOT NULL,
	"chapters" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"summary" text,
	"share_token" text,
	"share_expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transcript_segments" (
	"recording_id" uuid NOT NULL,
	"segment_index" integer NOT NULL,
	"start_sec" double precision NOT NULL,
	"speaker_id" uuid,
	"speaker_number" integer NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "transcript_segments_pkey" PRIMARY KEY("recording_id","segment_index")
);
--> statement-breakpoint
CREATE TABLE "translations" (
	"recording_id" uuid NOT NULL,
	"language" "translation_language" NOT NULL,
	"state" "ai_state" NOT NULL,
	"summary" text,
	"chapter_titles" text[] DEFAULT '{}' NOT NULL,
	"transcript_texts" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "translations_pkey" PRIMARY KEY("recording_id","language")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"reporter_id" uuid,
	"target_id" uuid,
	"message_id" uuid,
	"question_id" uuid,
	"reason" "report_reason" NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"status" "membership_status" NOT NULL,
	"muted_by_host" boolean DEFAULT false NOT NULL,
	"location_mode" "location_mode" DEFAULT 'off' NOT NULL,
	"last_read_message_id" uuid,
	"last_read_sequence" integer DEFAULT 0 NOT NULL,
	"invite_id" uuid,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_pkey" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"folded_name" text DEFAULT '' NOT NULL,
	"mode" "room_mode" NOT NULL,
	"owner_id" uuid NOT NULL,
	"hidden" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"encrypted" boolean DEFAULT false NOT NULL,
	"waiting_room" boolean DEFAULT false NOT NULL,
	"message_ttl_sec" integer,
	"turn_limit_sec" integer NOT NULL,
	"replay_enabled" boolean DEFAULT true NOT NULL,
	"ai_enabled" boolean DEFAULT true NOT NULL,
	"recording_started_at" timestamp (3) with time zone,
	"state" "room_state" DEFAULT 'idle' NOT NULL,
	"splash_start_url" text,
	"splash_end_url" text,
	"splash_music_url" text,
	"splash_music_name" text,
	"stage_occupied_at" timestamp (3) with time zone,
	"listener_count" integer DEFAULT 0 NOT NULL,
	"last_event_id" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rsvps" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"answer" "rsvp_answer" NOT NULL,
	CONSTRAINT "rsvps_pkey" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "scheduled_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"title" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"creator_id" uuid,
	"is_reminder_sent" boolean DEFAULT false NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "scheduled_events_time_check" CHECK ("scheduled_events"."ends_at" > "scheduled_events"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" "store_name" NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"tier" "tier" NOT NULL,
	"status" "subscription_status" NOT NULL,
	"will_renew" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_pkey" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "channel_listeners" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"room_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "turns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"speaker_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"duration_sec" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"folded_name" text DEFAULT '' NOT NULL,
	"former_names" text[] DEFAULT '{}' NOT NULL,
	"avatar_url" text,
	"tier" "tier" DEFAULT 'free' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"airtime_today_ms" integer DEFAULT 0 NOT NULL,
	"airtime_date" date,
	"airtime_resets_at" timestamp (3) with time zone,
	"ptt_token" text,
	"push_token" text,
	"identity_key" text,
	"terms_version" text,
	"terms_accepted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_ptt_token_unique" UNIQUE("ptt_token"),
	CONSTRAINT "users_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "worker_pools" (
	"id" text PRIMARY KEY NOT NULL,
	"heartbeat_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_placements" ADD CONSTRAINT "room_placements_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ink_strokes" ADD CONSTRAINT "ink_strokes_document_id_stage_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."stage_documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ink_strokes" ADD CONSTRAINT "ink_strokes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_documents" ADD CONSTRAINT "stage_documents_id_files_id_fk" FOREIGN KEY ("id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_documents" ADD CONSTRAINT "stage_documents_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "key_epochs" ADD CONSTRAINT "key_epochs_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "key_grants" ADD CONSTRAINT "key_grants_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "key_shares" ADD CONSTRAINT "key_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "key_shares" ADD CONSTRAINT "key_shares_epoch_fkey" FOREIGN KEY ("room_id","epoch") REFERENCES "public"."key_epochs"("room_id","epoch") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_membership_fkey" FOREIGN KEY ("room_id","user_id") REFERENCES "public"."memberships"("room_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meet_pins" ADD CONSTRAINT "meet_pins_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meet_pins" ADD CONSTRAINT "meet_pins_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_events" ADD CONSTRAINT "chat_events_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_levels" ADD CONSTRAINT "notification_levels_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_levels" ADD CONSTRAINT "notification_levels_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "polls" ADD CONSTRAINT "polls_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_scores" ADD CONSTRAINT "quiz_scores_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_scores" ADD CONSTRAINT "quiz_scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_poll_id_polls_id_fk" FOREIGN KEY ("poll_id") REFERENCES "public"."polls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_upvotes" ADD CONSTRAINT "question_upvotes_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_upvotes" ADD CONSTRAINT "question_upvotes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raised_hands" ADD CONSTRAINT "raised_hands_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "raised_hands" ADD CONSTRAINT "raised_hands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcript_segments" ADD CONSTRAINT "transcript_segments_recording_id_recordings_id_fk" FOREIGN KEY ("recording_id") REFERENCES "public"."recordings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transcript_segments" ADD CONSTRAINT "transcript_segments_speaker_id_users_id_fk" FOREIGN KEY ("speaker_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "translations" ADD CONSTRAINT "translations_recording_id_recordings_id_fk" FOREIGN KEY ("recording_id") REFERENCES "public"."recordings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_id_users_id_fk" FOREIGN KEY ("target_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rsvps" ADD CONSTRAINT "rsvps_event_id_scheduled_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."scheduled_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rsvps" ADD CONSTRAINT "rsvps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scheduled_events" ADD CONSTRAINT "scheduled_events_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scheduled_events" ADD CONSTRAINT "scheduled_events_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_listeners" ADD CONSTRAINT "channel_listeners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_listeners" ADD CONSTRAINT "channel_listeners_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turns" ADD CONSTRAINT "turns_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turns" ADD CONSTRAINT "turns_speaker_id_users_id_fk" FOREIGN KEY ("speaker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_one_active_per_user" ON "sessions" USING btree ("user_id") WHERE "sessions"."replaced_at" is null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "ink_strokes_page_index" ON "ink_strokes" USING btree ("document_id","page_index","sequence");--> statement-breakpoint
CREATE INDEX "ink_strokes_author_index" ON "ink_strokes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "key_shares_user_index" ON "key_shares" USING btree ("user_id","room_id","epoch");--> statement-breakpoint
CREATE INDEX "files_room_index" ON "files" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "files_uploader_index" ON "files" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "files_unused_index" ON "files" USING btree ("created_at") WHERE "files"."room_id" is null and not "files"."is_avatar";--> statement-breakpoint
CREATE INDEX "invites_room_index" ON "invites" USING btree ("room_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invites_creator_index" ON "invites" USING btree ("creator_id","room_id");--> statement-breakpoint
CREATE INDEX "meet_pins_creator_index" ON "meet_pins" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "chat_events_age_index" ON "chat_events" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_id_index" ON "messages" USING btree ("author_id","client_message_id");--> statement-breakpoint
CREATE INDEX "messages_room_index" ON "messages" USING btree ("room_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_history_index" ON "messages" USING btree ("room_id","sequence") WHERE "messages"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "messages_pinned_index" ON "messages" USING btree ("room_id","sequence") WHERE "messages"."pinned";--> statement-breakpoint
CREATE INDEX "messages_unpublished_index" ON "messages" USING btree ("room_id") WHERE "messages"."has_unpublished_reactions";--> statement-breakpoint
CREATE INDEX "messages_expiry_index" ON "messages" USING btree ("expires_at") WHERE "messages"."expires_at" is not null and "messages"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "messages_tombstone_index" ON "messages" USING btree ("removed_at") WHERE "messages"."removed_at" is not null;--> statement-breakpoint
CREATE INDEX "messages_mentions_index" ON "messages" USING gin ("mentions") WHERE "messages"."mentions" <> '{}';--> statement-breakpoint
CREATE INDEX "messages_search_index" ON "messages" USING gin (array_to_tsvector("search_terms"));--> statement-breakpoint
CREATE INDEX "reactions_user_index" ON "reactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "moderation_log_room_index" ON "moderation_log" USING btree ("room_id","sequence");--> statement-breakpoint
CREATE INDEX "moderation_log_actor_index" ON "moderation_log" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "moderation_log_target_index" ON "moderation_log" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "notification_levels_user_index" ON "notification_levels" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_room_index" ON "notifications" USING btree ("room_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_author_index" ON "notifications" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "notifications_due_index" ON "notifications" USING btree ("next_attempt_at") WHERE "notifications"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "polls_room_index" ON "polls" USING btree ("room_id","created_at","id");--> statement-breakpoint
CREATE INDEX "polls_creator_index" ON "polls" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "quiz_scores_rank_index" ON "quiz_scores" USING btree ("room_id",(-"score"),"total_answered_ms","user_id");--> statement-breakpoint
CREATE INDEX "votes_user_index" ON "votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "question_upvotes_user_index" ON "question_upvotes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "questions_newest_index" ON "questions" USING btree ("room_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_votes_index" ON "questions" USING btree ("room_id","answered",(-"upvote_count"),"created_at","id");--> statement-breakpoint
CREATE INDEX "questions_author_index" ON "questions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "raised_hands_queue_index" ON "raised_hands" USING btree ("room_id","sequence");--> statement-breakpoint
CREATE INDEX "raised_hands_user_index" ON "raised_hands" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "recordings_list_index" ON "recordings" USING btree ("room_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "recordings_share_index" ON "recordings" USING btree ("share_token");--> statement-breakpoint
CREATE UNIQUE INDEX "recordings_active_index" ON "recordings" USING btree ("room_id") WHERE "recordings"."state" = 'recording';--> statement-breakpoint
CREATE INDEX "transcript_segments_speaker_index" ON "transcript_segments" USING btree ("speaker_id");--> statement-breakpoint
CREATE INDEX "reports_room_index" ON "reports" USING btree ("room_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id","room_id");--> statement-breakpoint
CREATE INDEX "memberships_read_index" ON "memberships" USING btree ("room_id","last_read_sequence") WHERE "memberships"."last_read_sequence" > 0;--> statement-breakpoint
CREATE INDEX "memberships_list_index" ON "memberships" USING btree ("room_id","status","role","joined_at","user_id");--> statement-breakpoint
CREATE INDEX "rooms_owner_index" ON "rooms" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "rooms_search_index" ON "rooms" USING btree ("hidden","created_at","id");--> statement-breakpoint
CREATE INDEX "rooms_name_index" ON "rooms" USING gin ("folded_name" gin_trgm_ops) WHERE not "rooms"."hidden";--> statement-breakpoint
CREATE INDEX "rooms_broadcast_index" ON "rooms" USING btree ("id") WHERE "rooms"."mode" = 'podium' and "rooms"."state" = 'live';--> statement-breakpoint
CREATE INDEX "rsvps_event_index" ON "rsvps" USING btree ("event_id","answer","user_id");--> statement-breakpoint
CREATE INDEX "scheduled_events_room_index" ON "scheduled_events" USING btree ("room_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "scheduled_events_end_index" ON "scheduled_events" USING btree ("room_id","ends_at");--> statement-breakpoint
CREATE INDEX "scheduled_events_creator_index" ON "scheduled_events" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_expiry_index" ON "subscriptions" USING btree ("expires_at") WHERE "subscriptions"."status" = 'active';--> statement-breakpoint
CREATE INDEX "channel_listeners_room_index" ON "channel_listeners" USING btree ("room_id");--> statement-breakpoint
CREATE UNIQUE INDEX "turns_one_open_per_room" ON "turns" USING btree ("room_id") WHERE "turns"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "turns_room_index" ON "turns" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "turns_speaker_index" ON "turns" USING btree ("speaker_id");--> statement-breakpoint
CREATE INDEX "users_name_index" ON "users" USING gin ("folded_name" gin_trgm_ops);