import { buildDistribution, createFirstRoomKey, publishIdentityKey } from '../../roomKeys.js';
import {
  ALL_ROLES,
  NON_LISTENERS,
  type PermissionRow,
  type RoomFixture,
} from '../permissionRow.js';

const room = { mode: 'podium', encrypted: true } as const;

async function prepareDistribution({ actor, roomId }: RoomFixture) {
  await publishIdentityKey(actor);
  return buildDistribution(actor, roomId);
}

function prepareContent({ host, roomId }: RoomFixture) {
  return createFirstRoomKey(host, roomId);
}

async function prepareLocation(fixture: RoomFixture) {
  return { mode: 'exact', ...(await prepareContent(fixture)) };
}

async function prepareKeyGrant(fixture: RoomFixture) {
  const content = await prepareContent(fixture);
  const response = await fixture.host.post(`/rooms/${fixture.roomId}/encrypted-meet-pins`, content);
  return { itemId: (response.body as { id: string }).id, ...content };
}

export const rows: PermissionRow[] = [
  { name: 'setIdentityKey', scope: 'account' },
  { name: 'getRoomKeys', room, allowed: ALL_ROLES },
  {
    name: 'distributeRoomKey',
    room: { encrypted: true },
    allowed: ALL_ROLES,
    prepare: prepareDistribution,
  },
  { name: 'createEncryptedMeetPin', room, allowed: NON_LISTENERS, prepare: prepareContent },
  { name: 'loc.updateEncrypted', room, allowed: NON_LISTENERS, prepare: prepareLocation },
  { name: 'setKeyGrant', room: { encrypted: true }, allowed: ALL_ROLES, prepare: prepareKeyGrant },
];
