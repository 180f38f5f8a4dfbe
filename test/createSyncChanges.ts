import type { SyncCursors } from '../src/api/generated';

type Page = { items: { id: string }[] };

/** Answers `POST /sync` from the responses of the routes that return the same data. */
export async function createSyncChanges(responses: Record<string, unknown>, cursors: SyncCursors) {
  const getItems = async (path: string) =>
    ((await responses[`GET ${path}`]) as Page | undefined)?.items;
  const getByRoom = (roomIds: string[], name: string) =>
    Object.fromEntries(roomIds.map(id => [id, responses[`GET /rooms/${id}/${name}`]]));

  const rooms = await getItems('/rooms');
  const roomIds = rooms?.map(room => room.id) ?? [];
  const removedIds = Object.keys(cursors.rooms ?? {}).filter(id => !roomIds.includes(id));
  const notifications = await getItems('/notifications');
  return {
    user: responses['GET /me'],
    rooms: rooms && { items: rooms, removedIds },
    chats: getByRoom(roomIds, 'chat'),
    keys: getByRoom(Object.keys(cursors.keys ?? {}), 'keys'),
    notifications: notifications && { items: notifications, nextCreatedSince: null },
  };
}
