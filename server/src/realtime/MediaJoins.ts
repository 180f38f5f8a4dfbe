import type { ServerContext } from '../context.js';

interface MediaJoin {
  /** Absent for a suspended listener. */
  offerId?: string;
  instanceId: number | undefined;
}

/**
 * Remembers which instance relays the media of each socket here, and sends `media.closed` in the
 * name of a removed one. The relay of a frozen instance still runs, so the app would not notice.
 */
export class MediaJoins {
  /** Keyed by user id, then by room id. */
  readonly #joins = new Map<string, Map<string, MediaJoin>>();

  constructor(private readonly context: ServerContext) {
    context.domainEvents.on('userDisconnected', userId => this.#joins.delete(userId));
    context.peers.on('peerRemoved', instanceId => this.#closeJoins(instanceId));
  }

  addJoin(userId: string, { roomId, offerId }: { roomId: string; offerId?: string }): void {
    const { hub, roomRouter } = this.context;
    if (hub.getSocket(userId)) {
      const joinsByRoom = this.#joins.get(userId) ?? new Map<string, MediaJoin>();
      joinsByRoom.set(roomId, { offerId, instanceId: roomRouter.getInstanceId(roomId) });
      this.#joins.set(userId, joinsByRoom);
    }
  }

  #closeJoins(removedId: number): void {
    for (const [userId, joinsByRoom] of this.#joins) {
      for (const [roomId, { offerId, instanceId }] of joinsByRoom) {
        if (instanceId === removedId) {
          joinsByRoom.delete(roomId);
          this.context.hub.sendToUser(userId, { type: 'media.closed', roomId, offerId });
        }
      }
    }
  }
}
