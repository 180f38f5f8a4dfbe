CREATE TABLE "idempotent_requests" (
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"encrypted_response" text,
	CONSTRAINT "idempotent_requests_pkey" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
ALTER TABLE "idempotent_requests" ADD CONSTRAINT "idempotent_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotent_requests_started_index" ON "idempotent_requests" USING btree ("started_at");