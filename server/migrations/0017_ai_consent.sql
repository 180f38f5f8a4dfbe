ALTER TYPE "public"."ai_state" ADD VALUE 'delayed';--> statement-breakpoint
ALTER TYPE "public"."ai_state" ADD VALUE 'consent_required';--> statement-breakpoint
ALTER TYPE "public"."transcript_state" ADD VALUE 'delayed';--> statement-breakpoint
ALTER TYPE "public"."transcript_state" ADD VALUE 'consent_required';--> statement-breakpoint
CREATE TABLE "answer_sources" (
	"answer_id" uuid NOT NULL,
	"author_id" uuid
);
--> statement-breakpoint
ALTER TABLE "recordings" ADD COLUMN "has_omitted_speech" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "translations" ADD COLUMN "omitted_segment_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "ai_consent" boolean;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "ai_consent_changed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "answer_sources" ADD CONSTRAINT "answer_sources_answer_id_messages_id_fk" FOREIGN KEY ("answer_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_sources" ADD CONSTRAINT "answer_sources_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "answer_sources_answer_index" ON "answer_sources" USING btree ("answer_id");--> statement-breakpoint
CREATE INDEX "answer_sources_author_index" ON "answer_sources" USING btree ("author_id");