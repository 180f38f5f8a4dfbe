import type { LiveContext } from '../../../context.js';
import { sendPeerState } from '../base/peerState.js';
import { publishCallState } from './callEvents.js';
import { updateParticipant } from './callParticipants.js';

/**
 * Forwards the relay's conference and podium events. They bypass the room's queue, so that an event
 * about a replaced uplink is handled before `publishVideo` stores its successor.
 */
export function subscribeToCallEvents(context: LiveContext): void {
  const { liveRooms, relay } = context;

  relay.events.on('activeSpeakersChanged', ({ roomId, userIds }) => {
    const liveRoom = liveRooms.findCall(roomId);
    if (liveRoom) {
      liveRoom.speakerIds = userIds;
      publishCallState(context, liveRoom, 'speakers');
    }
  });

  relay.events.on('videoUplinkChanged', ({ roomId, userId, kind, isConnected }) =>
    updateParticipant(context, { roomId, userId }, ({ uplinks }) => {
      const uplink = uplinks.get(kind);
      if (uplink && isConnected) {
        uplink.isConnected = true;
      } else if (uplink) {
        uplinks.delete(kind);
        sendPeerState(context, userId, `uplink:${kind}`, {
          type: 'video.closed',
          roomId,
          offerId: uplink.offerId,
        });
      }
    }),
  );

  relay.events.on('videoUplinkQualityChanged', ({ kind, isWeak, ...address }) =>
    updateParticipant(context, address, ({ uplinks }) => {
      const uplink = uplinks.get(kind);
      if (uplink) {
        uplink.isWeak = isWeak;
      }
    }),
  );

  relay.events.on('videoDemandChanged', ({ roomId, userId, kind, layerCount }) => {
    const uplink = liveRooms.findCall(roomId)?.participants.get(userId)?.uplinks.get(kind);
    if (uplink) {
      sendPeerState(context, userId, `uplink:${kind}`, {
        type: 'video.demand',
        roomId,
        offerId: uplink.offerId,
        layerCount,
      });
    }
  });

  relay.events.on('videoSlotChanged', ({ roomId, userId, slotIndex, source }) =>
    sendPeerState(context, userId, `slot:${slotIndex}`, {
      type: 'video.slot',
      roomId,
      slotIndex,
      source,
    }),
  );

  relay.events.on('downlinkChanged', ({ isWeak, ...address }) =>
    updateParticipant(context, address, participant => {
      participant.hasWeakDownlink = isWeak;
    }),
  );
}
