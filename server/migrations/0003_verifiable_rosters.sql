CREATE TABLE "deleted_recipients" (
	"room_id" uuid NOT NULL,
	"epoch" integer NOT NULL,
	"user_hash" text NOT NULL,
	"identity_key" text NOT NULL,
	"has_map_key" boolean NOT NULL,
	CONSTRAINT "deleted_recipients_pkey" PRIMARY KEY("room_id","epoch","user_hash")
);
--> statement-breakpoint
CREATE TABLE "replaced_keys" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"identity_key" text NOT NULL,
	"last_read_sequence" integer NOT NULL,
	CONSTRAINT "replaced_keys_pkey" PRIMARY KEY("room_id","user_id","identity_key")
);
--> statement-breakpoint
ALTER TABLE "key_epochs" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "key_shares" ADD COLUMN "has_map_key" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "deleted_recipients" ADD CONSTRAINT "deleted_recipients_epoch_fkey" FOREIGN KEY ("room_id","epoch") REFERENCES "public"."key_epochs"("room_id","epoch") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_keys" ADD CONSTRAINT "replaced_keys_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_keys" ADD CONSTRAINT "replaced_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "replaced_keys_user_index" ON "replaced_keys" USING btree ("user_id");