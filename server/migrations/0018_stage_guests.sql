ALTER TYPE "public"."member_role" ADD VALUE 'guest' BEFORE 'member';--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "audience_role" "member_role" DEFAULT 'listener' NOT NULL;