import { randomUUID } from 'node:crypto';

import { RelayClient } from '../../../dev/RelayClient.js';
import { createOfferSdp } from '../../createOfferSdp.js';
import {
  ALL_ACTORS,
  ALL_ROLES,
  MODERATORS,
  NON_LISTENERS,
  type PermissionRow,
} from '../permissionRow.js';

function createOffer() {
  return { offerId: randomUUID(), offerSdp: createOfferSdp(new RelayClient()) };
}

export const rows: PermissionRow[] = [
  { name: 'media.join', allowed: ALL_ROLES, prepare: createOffer },
  { name: 'media.leave', allowed: ALL_ROLES },
  {
    name: 'turn.request',
    variant: 'to take over',
    room: { mode: 'walkie' },
    allowed: MODERATORS,
    input: { priority: 'takeover' },
  },
  {
    name: 'turn.request',
    variant: 'for an emergency',
    room: { mode: 'walkie' },
    allowed: NON_LISTENERS,
    input: { priority: 'emergency' },
  },
  {
    name: 'turn.request',
    variant: 'for an emergency in a public room',
    room: { hidden: false },
    allowed: [],
    input: { priority: 'emergency' },
  },
  { name: 'turn.request', allowed: NON_LISTENERS, denialEvent: 'turn.denied' },
  {
    name: 'turn.end',
    variant: 'of another speaker',
    allowed: MODERATORS,
    input: { turnId: randomUUID() },
  },
  { name: 'receipt.sync', allowed: ALL_ROLES },
  { name: 'receipt.dismiss', allowed: ALL_ROLES, input: { turnIds: [randomUUID()] } },
  { name: 'listReplayTurns', allowed: ALL_ROLES },
  { name: 'listReplayTurns', variant: 'with Replay off', room: { replayMinutes: 0 }, allowed: [] },
  {
    name: 'replay.start',
    allowed: ALL_ROLES,
    allowedCode: 'not_found',
    input: { turnIds: [randomUUID()] },
  },

  // These only change something of the sender's own, and reveal nothing.
  { name: 'turn.end', allowed: ALL_ACTORS },
  { name: 'turn.audio', allowed: ALL_ACTORS, input: { turnId: randomUUID(), pcmBase64: 'AAA=' } },
  { name: 'media.suspend', allowed: ALL_ACTORS },
  { name: 'playback.gate', allowed: ALL_ACTORS, input: { isOpen: true } },
  { name: 'replay.stop', allowed: ALL_ACTORS },
  { name: 'receipt.confirm', allowed: ALL_ACTORS, input: { turnId: randomUUID() } },
];
