CREATE TYPE "public"."room_color" AS ENUM('teal', 'blue', 'indigo', 'violet', 'plum', 'pink', 'olive', 'slate');--> statement-breakpoint
CREATE TYPE "public"."room_icon" AS ENUM('megaphone', 'music', 'shield', 'medical', 'wrench', 'truck', 'food', 'tent', 'bike', 'mountain', 'house');--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "color" "room_color" DEFAULT 'indigo' NOT NULL;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "icon" "room_icon";--> statement-breakpoint
-- Each owner's rooms step through the colors, from a start that depends on the owner.
UPDATE "rooms" SET "color" = (enum_range(NULL::room_color))[1 + "numbered"."color_index"]
FROM (
	SELECT "id", (get_byte(uuid_send("owner_id"), 0) + 3 * row_number() OVER (PARTITION BY "owner_id" ORDER BY "created_at", "id")) % 8 AS "color_index"
	FROM "rooms"
) AS "numbered"
WHERE "numbered"."id" = "rooms"."id";
