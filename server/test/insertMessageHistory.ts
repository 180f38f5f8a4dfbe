import { sql } from 'drizzle-orm';

import type { Database } from '../src/db/client.js';

/** Fills an empty room with "Message 1" to "Message <messageCount>", which predate its members. */
export async function insertMessageHistory(
  db: Database,
  roomId: string,
  authorId: string,
  messageCount: number,
): Promise<void> {
  await db.execute(sql`
    insert into messages
      (room_id, sequence, author_id, client_message_id, body, search_terms, created_at)
    select ${roomId}, number, ${authorId}, gen_random_uuid(), 'Message ' || number,
      array['message', number::text], now() - (${messageCount} - number + 60) * interval '1 minute'
    from generate_series(1, ${messageCount}::int) number`);
  await db.execute(sql`update rooms set last_event_id = ${messageCount} where id = ${roomId}`);
}
