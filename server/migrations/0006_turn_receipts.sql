CREATE TYPE "public"."receipt_status" AS ENUM('unheard', 'heard', 'dismissed');--> statement-breakpoint
CREATE TABLE "turn_receipts" (
	"turn_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "receipt_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "turn_receipts_pkey" PRIMARY KEY("turn_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "turn_receipts" ADD CONSTRAINT "turn_receipts_turn_id_turns_id_fk" FOREIGN KEY ("turn_id") REFERENCES "public"."turns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turn_receipts" ADD CONSTRAINT "turn_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "turn_receipts_user_index" ON "turn_receipts" USING btree ("user_id","created_at");