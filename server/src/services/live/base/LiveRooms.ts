import type { CancelTimer } from '../../../lib/clock.js';
import { KeyedQueue } from '../../../lib/KeyedQueue.js';
import type { VideoKind } from '../../../relay/MediaRelay.js';
import type { Role } from '../../../schemas/members.js';
import type { Splash } from '../../../schemas/podium.js';
import type { RoomMode } from '../../../schemas/rooms.js';
import type { Profile } from '../../../schemas/users.js';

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

/** A user in a conference, or on the stage of a podium. */
export interface LiveParticipant {
  profile: Profile;
  role: Role;
  isMutedByHost: boolean;
  /** `revoked`: it was on when the permission was withdrawn, and is blocked until it is switched. */
  microphoneState: 'off' | 'on' | 'revoked';
  hasWeakDownlink: boolean;
  uplinks: Map<VideoKind, LivePeer & { isWeak?: boolean }>;
}

/** One unbroken period in which a participant's devices may stay on. It outlasts their connection. */
export interface SendGrant {
  id: string;
  /** Set while the participant is disconnected. */
  expiresAtMs?: number;
}

/** A room that is open in the relay. */
export interface LiveRoom {
  roomId: string;
  mode: RoomMode;
  /** Keyed by user id. */
  peers: Map<string, LivePeer>;
  /** Keyed by user id. Each also has a peer. Empty in a walkie room. */
  participants: Map<string, LiveParticipant>;
  /** Keyed by user id. */
  sendGrants: Map<string, SendGrant>;
  speakerIds: string[];
  /** The listeners of a podium who receive its shared screen. */
  screenViewerIds: Set<string>;
  /**
   * The conference limit under which each user joined, until they leave. A user who reconnects
   * keeps it, so a lapsed plan evicts nobody.
   */
  admissionLimits: Map<string, number>;
  floor?: Floor;
  /** The recording that the relay is writing. */
  recordingId?: string;
  splash?: { kind: Splash['kind']; endsAtMs: number };
  cancelIdleTimer?: CancelTimer;
}

/** The in-memory state of the rooms whose media this server relays. */
export class LiveRooms {
  readonly rooms = new Map<string, LiveRoom>();
  /** A user is in the audio of at most one room. */
  readonly roomIdByUser = new Map<string, string>();
  /** Keyed by room id. A change of a `LiveRoom` that awaits runs in it, so that it is atomic. */
  readonly queue = new KeyedQueue();
}
