import type { Site } from '../../../src/schemas/site.js';
import { createFirstRoomKey } from '../../roomKeys.js';
import { uploadImage } from '../../uploadImage.js';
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

async function uploadPlanImage({ actor }: RoomFixture) {
  return { imageUrl: await uploadImage(actor) };
}

function createEnvelope({ host, roomId }: RoomFixture) {
  return createFirstRoomKey(host, roomId);
}

async function createSitePoint({ host, roomId }: RoomFixture) {
  const response = await host.post(`/rooms/${roomId}/site-points`, MEET_PIN);
  return { pointId: (response.body as Site).points[0]?.id };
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
  {
    name: 'setSitePlan',
    allowed: MODERATORS,
    input: { placement: { ...POSITION, sizeM: 800, rotationDeg: 0 } },
    prepare: uploadPlanImage,
  },
  {
    name: 'setEncryptedSitePlan',
    room: { encrypted: true },
    allowed: MODERATORS,
    prepare: async fixture => ({
      ...(await uploadPlanImage(fixture)),
      ...(await createEnvelope(fixture)),
    }),
  },
  { name: 'deleteSitePlan', allowed: MODERATORS },
  { name: 'createSitePoint', allowed: MODERATORS, input: MEET_PIN },
  {
    name: 'createEncryptedSitePoint',
    room: { encrypted: true },
    allowed: MODERATORS,
    prepare: createEnvelope,
  },
  { name: 'deleteSitePoint', allowed: MODERATORS, prepare: createSitePoint },
];
