import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import { createNumberedFrames } from '../../../dev/opusFrames.js';
import { RelayClient } from '../../../dev/RelayClient.js';
import { VideoUplinkClient } from '../../../dev/VideoUplinkClient.js';
import { updateMembership } from '../../../src/repositories/memberships.js';
import { deleteHands, insertHand } from '../../../src/repositories/raisedHands.js';
import { deleteRecording, findActiveRecording } from '../../../src/repositories/recordings.js';
import { updateRoom } from '../../../src/repositories/rooms.js';
import { joinMedia as connectPeer } from '../../../src/services/live/participants.js';
import { requestTurn } from '../../../src/services/live/walkie/turns.js';
import { createOfferSdp } from '../../createOfferSdp.js';
import { startRecording } from '../../recordings.js';
import { connectMedia, TestParticipant } from '../../TestParticipant.js';
import type { CaseFixture, RequestCase } from '../requestCase.js';

const IN_WALKIE = { room: { mode: 'walkie' } } as const;
const IN_CONFERENCE = { room: { mode: 'conference' } } as const;
const AS_NEW_MEMBER = { actorName: 'member', needsNewActor: true } as const;
const AUDIO_OFFER = { offerId: randomUUID(), offerSdp: createOfferSdp(new RelayClient()) };
const CAMERA_OFFER = {
  kind: 'camera',
  offerId: randomUUID(),
  offerSdp: createOfferSdp(new VideoUplinkClient()),
};
/** Enough for a second page. */
const STORED_TURN_COUNT = 2;
const JOIN_EVENT = { type: 'media.join', ...AUDIO_OFFER };

/** Returns a `prepare` function in which the actor sends `events` to the room. */
function definePreparation(...events: object[]) {
  return async ({ getSocket, roomId }: CaseFixture) => {
    const socket = await getSocket();
    for (const event of events) {
      const reply = await socket.request({ ...event, roomId });
      if (reply.type === 'error') {
        throw new Error(`A preparing event failed: ${reply.error.message}`);
      }
    }
  };
}

const joinMedia = definePreparation(JOIN_EVENT);
const publishCamera = definePreparation(JOIN_EVENT, { type: 'video.publish', ...CAMERA_OFFER });
const releaseTurn = definePreparation({ type: 'turn.end' });
const takeTurn = definePreparation({ type: 'turn.request' });

/** The relay ends a turn by the rhythm of its audio, so the actor speaks for 400 ms. */
async function speakInTurn(fixture: CaseFixture) {
  const socket = await fixture.getSocket();
  const media = new RelayClient();
  socket.socket.once('close', () => media.close());
  await connectMedia(socket, fixture.roomId, media);
  await takeTurn(fixture);
  await media.playFrames(createNumberedFrames(20));
}

/** Returns a chunk of 20 ms. */
async function takeCapturedTurn(fixture: CaseFixture) {
  await definePreparation(
    { type: 'turn.end' },
    { type: 'turn.request', isCaptured: true },
  )(fixture);
  const turnId = fixture.server.context.liveRooms.findWalkie(fixture.roomId)?.floor?.turnId;
  return { turnId, pcmBase64: Buffer.alloc(640).toString('base64') };
}

async function grantTurnToOtherMember({ server, otherMember, roomId }: CaseFixture) {
  await requestTurn(server.context, otherMember.id, { type: 'turn.request', roomId });
  return { turnId: server.context.liveRooms.findWalkie(roomId)?.floor?.turnId };
}

async function ensureStoredTurns({ server, actor, otherMember, roomId }: CaseFixture) {
  // A member replays only the turns since they joined.
  await updateMembership(server.db, roomId, actor.id, { joinedAt: subDays(Date.now(), 1) });
  const turnIds = await server.context.relay.listReplayableTurnIds(roomId);
  if (turnIds.length >= STORED_TURN_COUNT) {
    return { turnIds };
  }
  const speaker = await TestParticipant.join(otherMember, roomId);
  await speaker.waitUntilListed();
  while (turnIds.length < STORED_TURN_COUNT) {
    turnIds.push(await speaker.sendTurn(createNumberedFrames(50)));
    await speaker.socket.waitForEvent('replay.updated');
  }
  speaker.close();
  return { turnIds };
}

async function buildSubscription(fixture: CaseFixture) {
  await joinMedia(fixture);
  const senderId = fixture.otherMember.id;
  return { subscriptions: [{ senderId, kind: 'camera', slotIndex: 0, maxLayer: 0 }] };
}

async function startPodium({ server, roomId, actor }: CaseFixture) {
  await updateRoom(server.db, roomId, { state: 'live', stageOccupiedAt: server.clock.now() });
  await deleteHands(server.db, roomId, actor.id);
}

async function raiseHand({ server, roomId, actor }: CaseFixture) {
  await insertHand(server.db, roomId, actor.id);
}

async function raiseHandOfListener(fixture: CaseFixture) {
  const { server, roomId, otherMember } = fixture;
  await startPodium(fixture);
  await updateMembership(server.db, roomId, otherMember.id, { role: 'listener' });
  await connectPeer(server.context, otherMember.id, { type: 'media.join', roomId, ...AUDIO_OFFER });
  await insertHand(server.db, roomId, otherMember.id);
  return { targetId: otherMember.id };
}

async function assignGuestRole({ server, roomId, otherMember }: CaseFixture) {
  await updateMembership(server.db, roomId, otherMember.id, { role: 'guest' });
  return { targetId: otherMember.id };
}

/** Deletes the row instead of stopping, because a stop starts a process that mixes the audio. */
async function discardRecording({ server, roomId }: CaseFixture) {
  const recording = await findActiveRecording(server.db, roomId);
  if (recording) {
    await deleteRecording(server.db, recording.id);
    await updateRoom(server.db, roomId, { recordingStartedAt: null });
  }
}

async function beginRecording({ host, roomId }: CaseFixture) {
  await startRecording(host, roomId);
}

export const liveCases: RequestCase[] = [
  { name: 'media.join', ...IN_WALKIE, input: AUDIO_OFFER },
  { name: 'media.join', variant: 'as a listener', actorName: 'listener', input: AUDIO_OFFER },
  { name: 'media.suspend', ...IN_WALKIE, prepare: joinMedia },
  { name: 'media.leave', ...IN_WALKIE, prepare: joinMedia },
  { name: 'turn.request', ...IN_WALKIE, prepare: releaseTurn },
  {
    name: 'turn.request',
    variant: 'for an emergency',
    ...IN_WALKIE,
    ...AS_NEW_MEMBER,
    input: { priority: 'emergency' },
  },
  { name: 'turn.audio', ...IN_WALKIE, prepare: takeCapturedTurn },
  { name: 'turn.end', ...IN_WALKIE, prepare: speakInTurn },
  {
    name: 'turn.end',
    variant: 'of another speaker',
    ...IN_WALKIE,
    prepare: grantTurnToOtherMember,
  },
  { name: 'receipt.confirm', ...IN_WALKIE, input: { turnId: randomUUID() } },
  { name: 'receipt.dismiss', ...IN_WALKIE, prepare: ensureStoredTurns },
  { name: 'receipt.sync', ...IN_WALKIE, input: { ownTurnId: randomUUID() } },
  { name: 'listReplayTurns', ...IN_WALKIE, prepare: ensureStoredTurns },
  { name: 'replay.start', ...IN_WALKIE, prepare: ensureStoredTurns },
  { name: 'replay.stop', ...IN_WALKIE },
  { name: 'radioCheck.join', ...AS_NEW_MEMBER, input: AUDIO_OFFER },
  { name: 'radioCheck.play' },
  { name: 'radioCheck.leave' },
  { name: 'playback.gate', ...IN_WALKIE, input: { isOpen: true } },

  { name: 'call.microphone', ...IN_CONFERENCE, input: { isOn: true }, prepare: joinMedia },
  { name: 'video.publish', ...IN_CONFERENCE, input: CAMERA_OFFER, prepare: joinMedia },
  { name: 'video.unpublish', ...IN_CONFERENCE, input: { kind: 'camera' }, prepare: publishCamera },
  { name: 'video.subscribe', ...IN_CONFERENCE, prepare: buildSubscription },

  { name: 'video.stillAck', actorName: 'listener' },
  { name: 'stage.end', prepare: startPodium },
  { name: 'hand.raise', actorName: 'listener', prepare: startPodium },
  { name: 'hand.lower', actorName: 'listener', prepare: raiseHand },
  { name: 'hand.invite', prepare: raiseHandOfListener },
  { name: 'stage.leave', prepare: assignGuestRole },
  { name: 'startRecording', prepare: discardRecording },
  { name: 'stopRecording', prepare: beginRecording },
];
