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

export type VideoKind = 'camera' | 'screen';

/** What a user may send in a conference or podium room. */
export type SendPermissions = Record<'audio' | VideoKind, boolean>;

/** One user's camera or screen, from the sender's side. */
export interface VideoUplinkAddress extends PeerAddress {
  kind: VideoKind;
}

/** One user's camera or screen, from a receiver's side. */
export interface VideoSourceId {
  senderId: string;
  kind: VideoKind;
}

export interface VideoSubscription extends VideoSourceId {
  /** The index among the video m-lines of the receiver's offer. */
  slotIndex: number;
  /** The largest simulcast layer that the tile needs. Layer 0 is the smallest. */
  maxLayer: number;
}

export interface RecordingTarget {
  roomId: string;
  /** Created if absent. `readRecording` reads it. */
  directory: string;
  /** The present position in the recording: 0 at first, the elapsed time when starting again. */
  offsetMs: number;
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

  /** Up to three users who are speaking and forwarded, in the order in which they started. */
  activeSpeakersChanged: [{ roomId: string; userIds: string[] }];
  /** A video uplink connected, or ended for any reason, a replacement included. */
  videoUplinkChanged: [VideoUplinkAddress & { isConnected: boolean }];
  /** `isWeak` is true while the uplink loses more packets than retransmission can hide. */
  videoUplinkQualityChanged: [VideoUplinkAddress & { isWeak: boolean }];
  /** Only the lowest `layerCount` layers are needed, so the sender can pause the rest. */
  videoDemandChanged: [VideoUplinkAddress & { layerCount: number }];
  /**
   * The receiver has acknowledged a whole key frame of `source` on this slot. `null` means that
   * the slot stopped: it was reassigned, its source ended, or the downlink is too weak for it.
   */
  videoSlotChanged: [PeerAddress & { slotIndex: number; source: VideoSourceId | null }];
  /** `isWeak` is true while the receiver gets less video than it subscribed to. */
  downlinkChanged: [PeerAddress & { isWeak: boolean }];

  /** A write failed and the recording stopped. What was written stays readable. */
  recordingFailed: [{ roomId: string }];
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
  /** Also closes the user's video uplinks. */
  disconnectPeer(peer: PeerAddress): void;

  /** Resolves when the relay forwards the speaker. */
  startTurn(grant: TurnGrant): Promise<void>;
  /** With `drain`, resolves after the packets in flight have been forwarded. Never rejects. */
  endTurn(turn: TurnAddress & { drain: boolean }): Promise<void>;

  listReplayableTurnIds(roomId: string): Promise<string[]>;
  /** Plays stored turns to one listener, in order. A live turn or `stopReplay` interrupts it. */
  replayTurns(request: PeerAddress & { turnIds: string[] }): void;
  stopReplay(peer: PeerAddress): void;

  /**
   * A user may send nothing until this is called. Permissions last until the room closes, across
   * connections. Revoking `camera` or `screen` closes that uplink.
   */
  setSendPermissions(request: PeerAddress & SendPermissions): void;
  /** Replaces the user's uplink of that kind and returns the SDP answer. Rejects with `forbidden`. */
  connectVideoUplink(uplink: VideoUplinkAddress & { offerSdp: string }): Promise<string>;
  disconnectVideoUplink(uplink: VideoUplinkAddress): void;
  /**
   * Replaces the subscriptions of the user's present connection, so call it again after every
   * `connectPeer`. The order is the priority on a weak downlink. A source may be absent; its slot
   * starts when it connects. An unknown or repeated `slotIndex` is ignored.
   */
  setVideoSubscriptions(request: PeerAddress & { subscriptions: VideoSubscription[] }): void;

  /** Writes an open room's forwarded audio to disk, until `stopRecording` or the room closes. */
  startRecording(target: RecordingTarget): Promise<void>;
  /** Resolves when the files are complete. Never rejects. */
  stopRecording(roomId: string): Promise<void>;

  /** Starts every worker now. Otherwise a worker starts when a room first needs it. */
  startWorkers(): void;
  /** One entry per running worker. */
  getStats(): Promise<WorkerStats[]>;
  stop(): Promise<void>;
}
