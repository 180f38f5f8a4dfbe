import { randomUUID } from 'node:crypto';

import { ALL_ACTORS, NON_LISTENERS, type PermissionRow } from '../permissionRow.js';

const cameraOffer = { kind: 'camera', offerId: randomUUID(), offerSdp: '' };

export const rows: PermissionRow[] = [
  {
    name: 'video.publish',
    room: { mode: 'conference' },
    allowed: NON_LISTENERS,
    allowedCode: 'not_in_call',
    input: cameraOffer,
  },
  {
    name: 'video.publish',
    variant: 'of a camera in a podium room',
    room: { mode: 'podium' },
    allowed: [],
    input: cameraOffer,
  },

  // These act only on the sender's own media connection, and do nothing without one.
  { name: 'call.microphone', allowed: ALL_ACTORS, input: { isOn: true } },
  { name: 'video.unpublish', allowed: ALL_ACTORS, input: { kind: 'camera' } },
  { name: 'video.subscribe', allowed: ALL_ACTORS, input: { subscriptions: [] } },
  { name: 'video.stillAck', allowed: ALL_ACTORS },
];
