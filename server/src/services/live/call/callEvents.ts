import type { LiveContext } from '../../../context.js';
import type { CallParticipant } from '../../../schemas/call.js';
import type { ServerEvent } from '../../../schemas/events.js';
import type { LiveParticipant, LiveCall } from '../base/LiveRooms.js';

const EVENT_INTERVAL_MS = 100;
/** An event in a podium room can have 5,000 recipients. */
const PODIUM_EVENT_INTERVAL_MS = 1000;

function toCallParticipant(participant: LiveParticipant): CallParticipant {
  const { profile, role, isMutedByHost, microphoneState, hasWeakDownlink, uplinks } = participant;
  return {
    ...profile,
    role,
    isMutedByHost,
    isMicrophoneOn: microphoneState === 'on' && !isMutedByHost,
    isCameraOn: uplinks.get('camera')?.isConnected ?? false,
    isSharingScreen: uplinks.get('screen')?.isConnected ?? false,
    hasWeakConnection: hasWeakDownlink || [...uplinks.values()].some(uplink => uplink.isWeak),
  };
}

const EVENT_BUILDERS = {
  participants: ({ roomId, participants, peers }: LiveCall): ServerEvent => ({
    type: 'call.participants',
    roomId,
    participants: [...participants.values()]
      .filter(({ profile }) => peers.get(profile.id)?.isConnected)
      .map(toCallParticipant),
  }),
  speakers: ({ roomId, speakerIds }: LiveCall): ServerEvent => ({
    type: 'call.speakers',
    roomId,
    userIds: speakerIds,
  }),
};

/** Sends the participants or the speakers to everyone in the room's audio. Coalesced. */
export function publishCallState(
  { coalescer, hub }: LiveContext,
  liveRoom: LiveCall,
  part: keyof typeof EVENT_BUILDERS,
): void {
  const intervalMs = liveRoom.mode === 'podium' ? PODIUM_EVENT_INTERVAL_MS : EVENT_INTERVAL_MS;
  coalescer.schedule(`call.${part}:${liveRoom.roomId}`, intervalMs, () =>
    hub.sendToUsers(liveRoom.peers.keys(), EVENT_BUILDERS[part](liveRoom)),
  );
}

/** Gives a user who has just connected the call's state, and announces them if they take part. */
export function publishCallJoin(context: LiveContext, liveRoom: LiveCall, userId: string): void {
  for (const buildEvent of Object.values(EVENT_BUILDERS)) {
    context.hub.sendToUser(userId, buildEvent(liveRoom));
  }
  if (liveRoom.participants.has(userId)) {
    publishCallState(context, liveRoom, 'participants');
  }
}
