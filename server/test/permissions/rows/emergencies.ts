import { createFirstRoomKey } from '../../roomKeys.js';
import type { TestUser } from '../../TestUser.js';
import { ALL_ROLES, MODERATORS, NON_LISTENERS, type PermissionRow } from '../permissionRow.js';

const POSITION = { lat: 43.77, lng: 11.25, accuracyM: 10 };

async function raiseEmergency(sender: TestUser, roomId: string) {
  const response = await sender.post(`/rooms/${roomId}/emergencies`);
  return { emergencyId: (response.body as { id: string }).id };
}

export const rows: PermissionRow[] = [
  { name: 'listEmergencies', scope: 'account' },
  { name: 'raiseEmergency', room: { mode: 'walkie' }, allowed: NON_LISTENERS },
  {
    name: 'raiseEmergency',
    variant: 'when turned off',
    room: { emergencyEnabled: false },
    allowed: [],
  },
  { name: 'raiseEmergency', variant: 'in a public room', room: { hidden: false }, allowed: [] },
  { name: 'raiseEmergency', variant: 'in a conference', room: { mode: 'conference' }, allowed: [] },
  {
    name: 'setEmergencyPosition',
    room: { mode: 'walkie' },
    allowed: ALL_ROLES,
    input: POSITION,
    prepare: ({ actor, roomId }) => raiseEmergency(actor, roomId),
  },
  {
    name: 'setEmergencyPosition',
    variant: 'of another sender',
    allowed: [],
    input: POSITION,
    prepare: ({ otherMember, roomId }) => raiseEmergency(otherMember, roomId),
  },
  {
    name: 'setEncryptedEmergencyPosition',
    room: { mode: 'walkie', encrypted: true },
    allowed: ALL_ROLES,
    prepare: async ({ actor, host, roomId }) => ({
      ...(await createFirstRoomKey(host, roomId)),
      ...(await raiseEmergency(actor, roomId)),
    }),
  },
  {
    name: 'clearEmergency',
    room: { mode: 'walkie' },
    allowed: ALL_ROLES,
    prepare: ({ actor, roomId }) => raiseEmergency(actor, roomId),
  },
  {
    name: 'clearEmergency',
    variant: 'of another sender',
    room: { mode: 'walkie' },
    allowed: MODERATORS,
    prepare: ({ otherMember, roomId }) => raiseEmergency(otherMember, roomId),
  },
];
