import type { EventEmitter } from 'node:events';

import type { RoomMode } from '../schemas/rooms.js';

export interface PeerAddress {
  roomId: string;
  userId: string;
}

export interface RoomSettings {
  roomId: string;
  mode: RoomMode;
  /** `false` also discards the audio that is already stored. */
  replayEnabled: boolean;
}

export interface TurnAddress {
  roomId: string;
  turnId: string;
}

export interface TurnGrant extends TurnAddress {
  speakerId: string;
  /** The relay stops forwarding after this time, even if `endTurn` never arrives. */
  maxDurationMs: number;
  /** Listeners without a connected peer. Each gets the whole turn if it connects within 30 s. */
  wakingListenerIds: string[];
}

/** A turn that one listener receives from memory instead of live. */
export interface Playback extends PeerAddress {
  turnId: string;
  kind: 'queued' | 'replay';
}

/** Counts and `cpuTimeMs` are totals since the worker started. */
export interface WorkerStats {
  pid: number;
  roomIds: string[];
  /** Connected main connections. */
  peerCount: number;
  sentPacketCount: number;
  failedPacketCount: number;
  cpuTimeMs: number;
  memoryBytes: number;
}

export interface RelayEvents {
  /** The peer can send and receive media. */
  peerConnected: [PeerAddress];
  /** The transport failed or the client closed it. Not emitted after `disconnectPeer` or a replacement. */
  peerDisconnected: [PeerAddress];
  /** The floor holder has sent no audio for 2 s. */
  turnMediaTimedOut: [TurnAddress];
  playbackStarted: [Playback];
  /** Follows the last packet, or an interruption. `hasNext` is true when another playback follows. */
  playbackEnded: [Playback & { hasNext: boolean }];
  /** A worker died. The room is closed, with its peers and stored audio, until `configureRoom`. */
  roomLost: [{ roomId: string }];
}

/**
 * The selective forwarding relay. Services say who may send and who receives; the relay knows
 * nothing of roles or tiers. Calls for one room take effect in call order.
 */
export interface MediaRelay {
  readonly events: EventEmitter<RelayEvents>;

  /** Opens the room, or updates `replayEnabled`. To change `mode`, close the room first. */
  configureRoom(settings: RoomSettings): void;
  closeRoom(roomId: string): void;

  /** Replaces the user's peer and returns the SDP answer, which lists the relay's candidates. */
  connectPeer(peer: PeerAddress & { offerSdp: string }): Promise<string>;
  disconnectPeer(peer: PeerAddress): void;

  /** Resolves when the relay forwards the speaker. */
  startTurn(grant: TurnGrant): Promise<void>;
  /** With `drain`, resolves after the packets in flight have been forwarded. Never rejects. */
  endTurn(turn: TurnAddress & { drain: boolean }): Promise<void>;

  listReplayableTurnIds(roomId: string): Promise<string[]>;
  /** Plays stored turns to one listener, in order. A live turn or `stopReplay` interrupts it. */
  replayTurns(request: PeerAddress & { turnIds: string[] }): void;
  stopReplay(peer: PeerAddress): void;

  /** Starts every worker now. Otherwise a worker starts when a room first needs it. */
  startWorkers(): void;
  /** One entry per running worker. */
  getStats(): Promise<WorkerStats[]>;
  stop(): Promise<void>;
}
