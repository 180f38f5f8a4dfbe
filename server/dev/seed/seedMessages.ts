import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import type { ServerContext } from '../../src/context.js';
import type { UserRow } from '../../src/db/tables/users.js';
import { requirePermission } from '../../src/services/access/permissions.js';
import { setMessagePinned } from '../../src/services/chat/editing.js';
import { commitChatChange } from '../../src/services/chat/eventLog.js';
import { setReaction } from '../../src/services/chat/reactions.js';
import { createMessage, type NewMessage } from '../../src/services/chat/sending.js';
import { drawSamplePhoto } from './drawSamplePhoto.js';
import { storeFile } from './storeFile.js';

const RUNNING_ORDER = '16:15 Soundcheck\n18:00 Radios on\n18:30 Doors\n20:00 Headliner\n';

/** Writes a short conversation between the first three of `users`. */
export async function seedMessages(
  context: ServerContext,
  roomId: string,
  [firstUser, secondUser, thirdUser]: UserRow[],
): Promise<void> {
  if (!firstUser || !secondUser || !thirdUser) {
    throw new Error('users has fewer than 3 elements');
  }
  const { room } = await requirePermission(context.db, firstUser.id, roomId, 'chat');

  async function postMessage(
    author: UserRow,
    ageMinutes: number,
    body: string,
    fields?: Partial<NewMessage>,
  ) {
    const newMessage = { clientMessageId: randomUUID(), body, ...fields };
    const { message } = await commitChatChange(context, roomId, (transaction, now) =>
      createMessage(transaction, room, author.id, newMessage, subMinutes(now, ageMinutes)),
    );
    return { roomId, messageId: message.id };
  }

  const notice = await postMessage(thirdUser, 1500, 'Doors open 18:30. Radios on by 18:00.');
  await setMessagePinned(context, thirdUser.id, { ...notice, pinned: true });
  const document = await storeFile(
    context,
    thirdUser,
    'Running order.txt',
    Buffer.from(RUNNING_ORDER),
  );
  await postMessage(thirdUser, 1499, '', { attachments: [document] });

  const photo = await storeFile(context, secondUser, 'stage.jpg', await drawSamplePhoto());
  const photoMessage = await postMessage(secondUser, 40, 'Lights are up', { attachments: [photo] });
  await setReaction(context, firstUser.id, photoMessage, '🔥');
  await setReaction(context, thirdUser.id, photoMessage, '🔥');

  const requestText = `@${firstUser.displayName} can you bring two spare cables to gate B?`;
  const request = await postMessage(secondUser, 6, requestText, { mentions: [firstUser.id] });
  await postMessage(firstUser, 5, 'On my way, two minutes', { replyToId: request.messageId });
  await postMessage(thirdUser, 0, 'Soundcheck moved up to 16:15');
}
