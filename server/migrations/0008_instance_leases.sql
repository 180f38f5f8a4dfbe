CREATE TABLE "instances" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "instances_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"uses_nats" boolean NOT NULL,
	"has_nats" boolean NOT NULL
);
--> statement-breakpoint
DELETE FROM "room_placements";--> statement-breakpoint
ALTER TABLE "room_placements" ADD CONSTRAINT "room_placements_instance_id_instances_id_fk" FOREIGN KEY ("instance_id") REFERENCES "public"."instances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "room_placements_instance_index" ON "room_placements" USING btree ("instance_id");