import {
  ALL_ROLES,
  MODERATORS,
  NON_LISTENERS,
  type PermissionRow,
  type RoomFixture,
} from '../permissionRow.js';

const POSITION = { lat: 43.77, lng: 11.25 };
const MEET_PIN = { ...POSITION, label: 'Gate B' };

const MAP_ATTEMPTS = [
  { name: 'getRoomMap' },
  { name: 'setLocationMode', input: { mode: 'exact' } },
  { name: 'loc.update', input: { ...POSITION, accuracyM: 10 } },
  { name: 'createMeetPin', input: MEET_PIN },
];

async function createMeetPin({ otherMember, roomId }: RoomFixture) {
  const response = await otherMember.post(`/rooms/${roomId}/meet-pins`, MEET_PIN);
  return { pinId: (response.body as { id: string }).id };
}

export const rows: PermissionRow[] = [
  ...MAP_ATTEMPTS.flatMap((attempt): PermissionRow[] => [
    { ...attempt, allowed: ALL_ROLES },
    { ...attempt, variant: 'in a podium', room: { mode: 'podium' }, allowed: NON_LISTENERS },
  ]),
  {
    name: 'deleteMeetPin',
    variant: 'of another creator',
    allowed: MODERATORS,
    prepare: createMeetPin,
  },
];
