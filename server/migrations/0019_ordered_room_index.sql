DROP INDEX "messages_room_index";--> statement-breakpoint
CREATE INDEX "messages_room_index" ON "messages" USING btree ("room_id","sequence");