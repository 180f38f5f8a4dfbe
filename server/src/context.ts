import type { KeyObject } from 'node:crypto';

import type { Logger } from 'pino';

import type { ClusterBus } from './cluster/ClusterBus.js';
import type { DomainEventBus } from './cluster/DomainEventBus.js';
import type { InstanceLease } from './cluster/InstanceLease.js';
import type { PeerMonitor } from './cluster/PeerMonitor.js';
import type { RoomRouter } from './cluster/RoomRouter.js';
import type { Config } from './config.js';
import type { Database } from './db/client.js';
import type { MembershipRow } from './db/tables/rooms.js';
import type { AiClients } from './integrations/ai/ai.js';
import type { FileStorage } from './integrations/FileStorage.js';
import type { Mailer } from './integrations/mailer.js';
import type { PushSender } from './integrations/pushSender.js';
import type { Stores } from './integrations/stores/store.js';
import type { Clock } from './lib/clock.js';
import type { Coalescer } from './lib/Coalescer.js';
import type { KeyedQueue } from './lib/KeyedQueue.js';
import type { RateLimiter } from './lib/RateLimiter.js';
import type { Metrics } from './metrics/createMetrics.js';
import type { AdmissionControl } from './realtime/AdmissionControl.js';
import type { RealtimeHub } from './realtime/RealtimeHub.js';
import type { MediaRelay } from './relay/MediaRelay.js';
import type { LiveRooms } from './services/live/base/LiveRooms.js';
import type { RadioChecks } from './services/live/RadioChecks.js';
import type { StreetMap } from './streetMap/StreetMap.js';

/** What an entry point passes to `startServer`: real integrations, or stand-ins from `dev/`. */
export interface Integrations extends AiClients {
  clock: Clock;
  /** The Ed25519 private key that signs exports of recordings. */
  exportSigningKey?: KeyObject;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  stores: Stores;
  /** Holds the compiled workers, for a process whose children cannot run the source. */
  buildDirectory?: string;
}

export type MembershipState = Pick<MembershipRow, 'role' | 'status' | 'mutedByHost'>;

/** Committed changes that the in-memory state of other features depends on. */
export interface DomainEvents {
  userConnected: [userId: string, activeRoomIds: string[]];
  /** Also precedes each new connection, since the previous one can have been on a lost instance. */
  userDisconnected: [userId: string];
  /** The session was revoked, replaced or expired, or its account was suspended or deleted. */
  sessionEnded: [userId: string];
  /** The profile, time zone or plan changed, or someone blocked or unblocked the user. */
  userChanged: [userId: string];
  /** Role, status or mute changed, or the membership was deleted. */
  membershipChanged: [roomId: string, userId: string, state: MembershipState];
  roomChanged: [roomId: string];
  roomDeleted: [roomId: string];
}

/** The dependencies of code that can run on any instance, such as a route or a job. */
export interface ServerContext extends Integrations {
  config: Config;
  db: Database;
  roomTransactionQueue: KeyedQueue;
  storage: FileStorage;
  /** Absent without `STREET_MAP_FILE`. */
  streetMap?: StreetMap;
  cluster: ClusterBus;
  lease: InstanceLease;
  peers: PeerMonitor;
  roomRouter: RoomRouter;
  hub: RealtimeHub;
  admission: AdmissionControl;
  radioChecks: RadioChecks;
  domainEvents: DomainEventBus;
  coalescer: Coalescer;
  rateLimiter: RateLimiter;
  metrics: Metrics;
}

/**
 * The dependencies of code that runs on a room's instance. Both fields hold this instance's rooms
 * only, so all other code reaches a room through `roomRouter`.
 */
export interface LiveContext extends ServerContext {
  relay: MediaRelay;
  liveRooms: LiveRooms;
}
