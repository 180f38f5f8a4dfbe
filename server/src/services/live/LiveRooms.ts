import type { CancelTimer } from '../../lib/clock.js';
import { KeyedQueue } from '../../lib/KeyedQueue.js';
import type { RoomMode } from '../../schemas/rooms.js';
import type { Profile } from '../../schemas/users.js';

export interface Floor {
  turnId: string;
  speaker: Profile;
  startedAt: Date;
  limitMs: number;
  cancelTimer: CancelTimer;
}

export interface LivePeer {
  offerId: string;
  /** `false` until ICE and DTLS have completed. */
  isConnected: boolean;
}

/** A room that is open in the relay. */
export interface LiveRoom {
  roomId: string;
  mode: RoomMode;
  /** Keyed by user id. */
  peers: Map<string, LivePeer>;
  floor?: Floor;
  cancelIdleTimer?: CancelTimer;
}

/** The in-memory state of the rooms whose media this server relays. */
export class LiveRooms {
  readonly rooms = new Map<string, LiveRoom>();
  /** A user is in the audio of at most one room. */
  readonly roomIdByUser = new Map<string, string>();
  /** Keyed by room id. Every change of a `LiveRoom` runs in it, so a check and its change are atomic. */
  readonly queue = new KeyedQueue();
}
