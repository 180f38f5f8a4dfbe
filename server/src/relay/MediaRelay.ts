import type { EventEmitter } from 'node:events';

import type { RoomMode } from '../schemas/rooms.js';

export interface PeerAddress {
  roomId: string;
  userId: string;
}

export interface PeerOffer extends PeerAddress {
  offerSdp: string;
  /**
   * The audio packets from the first to the last that arrived on the user's last answered walkie
   * connection, with those lost in between. An interrupted turn continues after them.
   */
  previousPacketSpan?: number;
}

export interface PeerMessage extends PeerAddress {
  message: string;
}

export interface RoomSettings {
  roomId: string;
  /** An `echo` room plays one user's turn back to them; see `walkie/createEchoRoom.ts`. */
  mode: RoomMode | 'echo';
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
  /**
   * Listeners who are being woken. Each gets the whole turn on a connection made within 30 s,
   * unless their present one confirms some of it.
   */
  wakingListenerIds: string[];
  /** Listeners who get none of the turn, even if they are being woken or connect during it. */
  excludedListenerIds?: string[];
  /** The turn interrupts every other playback, which resumes after it. */
  isEmergency?: boolean;
  /** The audio comes from `appendTurnPcm`, and the speaker's connection is ignored. */
  isCaptured?: boolean;
}

export interface TurnPcm extends TurnAddress {
  /** In the format of walkie/pcmFormat.ts. */
  pcm: Uint8Array;
}

export interface TurnEnd extends TurnAddress {
  /** Whether the packets that are still in flight belong to the turn. */
  drain: boolean;
  /** With `drain`: how many audio packets the speaker's connection has sent, without repeats. */
  sentPacketCount?: number;
}

export interface CompletedTurn extends TurnAddress {
  durationMs: number;
  /** In the format of `walkie/turnFormat.ts`. */
  audio: Buffer;
}

export interface ReplaySource {
  turnId: string;
  /** Holds the `audio` of a `CompletedTurn`. It is read if the turn is no longer in memory. */
  file?: { filePath: string; durationMs: number };
}

/** One turn on its way to one listener. */
export interface Playback extends PeerAddress {
  turnId: string;
  /** `queued` is a turn that waited for the listener to connect, or behind one that did. */
  kind: 'live' | 'queued' | 'replay';
}

export interface PlaybackResult extends Playback {
  /** `false` after an interruption. The playback starts again unless it is cleared or expires. */
  isFinished: boolean;
  /** The length of the audio that the relay has. It leaves out what the speaker's link lost. */
  durationMs: number;
  /** How much of `durationMs` has reached the listener, over all starts of this playback. */
  deliveredMs: number;
  /** The most speech in a row that did not reach the listener. */
  longestGapMs: number;
  /** Another playback of the same `kind` follows at once. */
  hasNext: boolean;
}

/** Which of a room's turns a listener of several rooms lets the relay play. */
export interface PlaybackGate {
  isOpen: boolean;
  /** The one turn that passes a closed gate. */
  turnId?: string;
}

/** The turn that a listener's queue is playing, or would play if its gate let it. */
export interface PendingTurn extends Pick<Playback, 'turnId'> {
  priority: 'emergency' | 'normal' | 'replay';
  /** The time since the turn entered the queue. */
  ageMs: number;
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

export interface CapturedStill {
  roomId: string;
  senderId: string;
  /** A key frame as a WebP file. The relay does not check that it decodes. */
  image: Buffer;
}

export interface RecordingTarget {
  roomId: string;
  /** Created if absent. `readRecording` reads it. */
  directory: string;
  /** The present position in the recording: 0 at first, the elapsed time when starting again. */
  offsetMs: number;
}

/** Packet counts and `cpuTimeMs` are totals since the worker started. */
export interface WorkerStats {
  pid: number;
  roomIds: string[];
  /** Connected main connections. */
  peerCount: number;
  /** Podium listeners who get video. */
  viewerCount: number;
  sentPacketCount: number;
  failedPacketCount: number;
  /** Packets of speech that overload kept from an audience. Each counts once per audience. */
  shedPacketCount: number;
  cpuTimeMs: number;
  memoryBytes: number;
}

export interface RelayEvents {
  /** The peer can send and receive media. */
  peerConnected: [PeerAddress];
  /** The transport failed or the client closed it. Not emitted after `disconnectPeer` or a replacement. */
  peerDisconnected: [PeerAddress];
  /** The floor holder has sent no audio for 4 s. */
  turnMediaTimedOut: [TurnAddress];
  /**
   * The turn has ended and its repair is over, which can take 3 s more. `durationMs` of audio
   * arrived, and `missingMs` never did. Both are 0 if nothing arrived on a new connection.
   */
  turnAudioCompleted: [
    TurnAddress & {
      speakerId: string;
      durationMs: number;
      missingMs: number;
      longestGapMs: number;
    },
  ];
  /** With `replayEnabled`, a turn that has audio is now in memory, for 15 minutes at most. */
  replayTurnAdded: [CompletedTurn];
  /** The listener's queue has reached the turn, and the turn has audio or has ended. */
  playbackStarted: [Playback & { positionMs: number }];
  /** Follows each `playbackStarted`: on an interruption, the listener's confirmation, or 10 s without it. */
  playbackEnded: [PlaybackResult];
  /** Emitted only for a connection that has a gate. `null` means that its queue is empty. */
  pendingTurnChanged: [PeerAddress & { turn: PendingTurn | null }];
  /** Turns that a connected listener had yet to hear were dropped after waiting for 60 s. */
  backlogExpired: [PeerAddress];
  /**
   * A walkie peer is weak until 15 s after an outage, or after losing 10% of its audio in either
   * direction. A new connection is not weak.
   */
  linkQualityChanged: [PeerAddress & { isWeak: boolean }];
  /** `lostMs` of the turn's `totalMs` did not complete the round trip. Silence is not played. */
  echoFinished: [{ roomId: string; hasSpeech: boolean; totalMs: number; lostMs: number }];
  /** A message on a walkie peer's data channel. At most 50 a second from each. */
  peerMessage: [PeerMessage];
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
  /** `isLimited` is true while a podium's listener subscribes to video that their worker cannot afford. */
  viewerLimitChanged: [PeerAddress & { isLimited: boolean }];
  /** After `setStillCapture`: at most every 3 s, while the screen sends frames. */
  stillCaptured: [CapturedStill];

  /** A write failed and the recording stopped. What was written stays readable. */
  recordingFailed: [{ roomId: string; isDiskFull: boolean }];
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
  connectPeer(offer: PeerOffer): Promise<string>;
  /** Also closes the user's video uplinks. */
  disconnectPeer(peer: PeerAddress): void;

  /** Resolves when the relay forwards the speaker. */
  startTurn(grant: TurnGrant): Promise<void>;
  /** Does nothing unless the turn is open and captured. */
  appendTurnPcm(chunk: TurnPcm): void;
  /** Resolves when the floor is free. Repair and playback can continue after it. Never rejects. */
  endTurn(turn: TurnEnd): Promise<void>;
  /** The message can be lost. A peer without a data channel gets none. */
  sendPeerMessage(request: PeerMessage): void;
  /** Discards the turns that the user has yet to hear. They otherwise outlast a connection by 30 s. */
  clearPlaybackQueue(peer: PeerAddress): void;
  /**
   * Resolves when a playback that `gate` excludes has been interrupted. The gate lasts as long as
   * the user's present connection; without one, every turn plays. Never rejects.
   */
  setPlaybackGate(request: PeerAddress & { gate: PlaybackGate }): Promise<void>;
  /** The turns that a connected user has yet to hear, without replays. */
  listQueuedTurnIds(peer: PeerAddress): Promise<string[]>;

  /** The turns in memory. */
  listReplayableTurnIds(roomId: string): Promise<string[]>;
  readTurnAudio(turn: TurnAddress): Promise<CompletedTurn['audio'] | undefined>;
  /** Removes the turns from memory, and from every replay in progress. */
  discardReplayTurns(request: { roomId: string; turnIds: string[] }): void;
  /** Plays stored turns to one listener, in order. Another user's turn pauses it; their own stops it. */
  replayTurns(request: PeerAddress & { sources: ReplaySource[] }): void;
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
  /** Captures stills of a podium's shared screen, and of later ones, until it is disabled. */
  setStillCapture(request: { roomId: string; isEnabled: boolean }): void;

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
