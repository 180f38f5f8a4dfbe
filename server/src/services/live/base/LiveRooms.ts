import { EventEmitter } from 'node:events';

import type { LRUCache } from 'lru-cache';

import type { UserRow } from '../../../db/tables/users.js';
import { WriteQueue } from '../../../db/WriteQueue.js';
import type { CancelTimer } from '../../../lib/clock.js';
import { KeyedQueue } from '../../../lib/KeyedQueue.js';
import type { VideoKind } from '../../../relay/MediaRelay.js';
import type { WakeableListener } from '../../../repositories/channelListeners.js';
import type { RoomAccess } from '../../../repositories/rooms.js';
import type { ServerEvent } from '../../../schemas/events.js';
import type { Role } from '../../../schemas/members.js';
import type { Splash } from '../../../schemas/podium.js';
import type { Profile } from '../../../schemas/users.js';
import type { StillQueue } from './StillQueue.js';

export interface Floor {
  turnId: string;
  speaker: Profile;
  startedAt: Date;
  limitMs: number;
  limitReason: 'time_limit' | 'airtime';
  /** The length of the speech that has arrived on the socket. Set only in a captured turn. */
  capturedMs?: number;
  isEmergency: boolean;
  cancelTimer: CancelTimer;
}

export interface SpeakerAccount {
  /** Their airtime includes turns that are not stored yet. */
  user: UserRow;
  /** The users who have blocked this one, and must not hear their turns. */
  blockerIds: string[];
}

interface LivePeer {
  offerId: string;
  /** `false` until ICE and DTLS have completed. */
  isConnected: boolean;
  /** The newest event for each key of `storePeerState`. */
  stateEvents?: Map<string, ServerEvent>;
}

/** The newest picture of a podium's shared screen. */
export interface ScreenStill {
  id: string;
  /** A WebP file. */
  imageBase64: string;
  /** Raw RGB pixels, for the comparison with the next picture. */
  thumbnail: Buffer;
  /** The size before any reduction. */
  capturedBytes: number;
}

/** A user in a conference, or on the stage of a podium. */
export interface LiveParticipant {
  profile: Profile;
  role: Role;
  isMutedByHost: boolean;
  /** `revoked`: it was on when the permission was withdrawn, and is blocked until it is switched. */
  microphoneState: 'off' | 'on' | 'revoked';
  hasWeakDownlink: boolean;
  uplinks: Map<VideoKind, LivePeer & { isWeak?: boolean; still?: ScreenStill }>;
}

/** One unbroken period in which a participant's devices may stay on. It outlasts their connection. */
interface SendGrant {
  id: string;
  /** Set while the participant is disconnected. */
  expiresAtMs?: number;
}

interface BaseLiveRoom {
  roomId: string;
  /** Keyed by user id. */
  peers: Map<string, LivePeer>;
  /** The listeners in the last `room.state`. Unset while the next is stored, or if that failed. */
  publishedListenerIds?: string[];
  /** The recording that the relay is writing. */
  recordingId?: string;
  cancelIdleTimer?: CancelTimer;
}

interface BaseLiveCall extends BaseLiveRoom {
  /** Keyed by user id. Each also has a peer. */
  participants: Map<string, LiveParticipant>;
  /** Keyed by user id. */
  sendGrants: Map<string, SendGrant>;
  speakerIds: string[];
}

export interface LiveWalkie extends BaseLiveRoom {
  mode: 'walkie';
  floor?: Floor;
  /** When each user whose turn was taken over may press again, by user id. */
  cooldownEndsAtMs: Map<string, number>;
  /** The floor's copy, for each user who has joined or pressed on their present socket. */
  accessByUser: Map<string, RoomAccess>;
  /** The listeners who have closed their media connection, and whom their open socket wakes. */
  suspendedListenerIds: Set<string>;
  /** When each user's captured speech would end if it were played without a break. */
  capturedSpeechEndsAtMs: Map<string, number>;
  /** The listeners whom a push wakes, as last read from the database. */
  wakeableListeners?: WakeableListener[];
  /** Names the speaker to a listener who hears a turn after its end. */
  speakersByTurn: LRUCache<string, Profile>;
}

export interface LiveConference extends BaseLiveCall {
  mode: 'conference';
  /**
   * The limit under which each user joined, until they leave. A user who reconnects keeps it, so a
   * lapsed plan evicts nobody.
   */
  admissionLimits: Map<string, number>;
  /** Who started the call, until the room has been notified of it. */
  callerId?: string;
}

export interface LivePodium extends BaseLiveCall {
  mode: 'podium';
  /** The users who get the shared screen as stills. */
  stillQueue: StillQueue;
  splash?: { kind: Splash['kind']; endsAtMs: number };
}

/** A room in which several participants send at once. */
export type LiveCall = LiveConference | LivePodium;

/** A room that is open in the relay. */
export type LiveRoom = LiveWalkie | LiveCall;

/** Each fires a fixed time after the room's last join, turn request or disconnection. */
interface IdleEvents {
  resumeTimeoutElapsed: [LiveRoom];
  idleTimeoutElapsed: [LiveRoom];
}

/** The in-memory state of the rooms whose media this server relays. */
export class LiveRooms {
  readonly rooms = new Map<string, LiveRoom>();
  /** The rooms that each user has joined on their present socket: walkie rooms, or one call. */
  readonly roomIdsByUser = new Map<string, Set<string>>();
  /** The room of each user's newest turn request. A user holds at most one floor. */
  readonly floorRoomIdByUser = new Map<string, string>();
  /** Keyed by room id. A change of a `LiveRoom` that awaits runs in it, so that it is atomic. */
  readonly queue = new KeyedQueue();
  /** Keyed by room id. Every change of a floor runs in it, and none awaits the database or `queue`. */
  readonly floorQueue = new KeyedQueue();
  /** Each user's newest `turn.request` or `turn.end` that had a `sequence`. */
  readonly floorCommandByUser = new Map<string, { sequence: number; result: Promise<void> }>();
  /** Keyed by room id. Stores turns and airtime after the floor has decided. */
  readonly writeQueue = new WriteQueue();
  /** The users of every `accessByUser`, by id. */
  readonly accounts = new Map<string, SpeakerAccount>();
  /**
   * Orders the receipts of a turn, keyed by turn id, and the playback events of a listener, keyed
   * by user id. It is separate from `floorQueue`, so that neither delays a grant.
   */
  readonly deliveryQueue = new KeyedQueue();
  readonly events = new EventEmitter<IdleEvents>();

  findWalkie(roomId: string): LiveWalkie | undefined {
    const liveRoom = this.rooms.get(roomId);
    return liveRoom?.mode === 'walkie' ? liveRoom : undefined;
  }

  findCall(roomId: string): LiveCall | undefined {
    const liveRoom = this.rooms.get(roomId);
    return liveRoom?.mode === 'walkie' ? undefined : liveRoom;
  }

  findPodium(roomId: string): LivePodium | undefined {
    const liveRoom = this.rooms.get(roomId);
    return liveRoom?.mode === 'podium' ? liveRoom : undefined;
  }

  listPodiums(): LivePodium[] {
    return [...this.rooms.values()].filter(liveRoom => liveRoom.mode === 'podium');
  }
}
