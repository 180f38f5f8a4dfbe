import { randomUUID } from 'node:crypto';

import { expect, onTestFinished } from 'vitest';

import { RelayClient, type RelayClientOptions } from '../dev/RelayClient.js';
import type { VideoUplinkClient } from '../dev/VideoUplinkClient.js';
import { createLogger } from '../src/lib/logger.js';
import { createMediaRelay } from '../src/relay/createMediaRelay.js';
import type {
  MediaRelay,
  RelayEvents,
  SendPermissions,
  TurnGrant,
  VideoKind,
} from '../src/relay/MediaRelay.js';
import type { RelayConfig } from '../src/relay/workerSettings.js';
import type { RoomMode } from '../src/schemas/rooms.js';
import type { UdpProxy } from './UdpProxy.js';

/** The relay alone, with real workers and no database. */
export function createTestRelay(
  config: Partial<RelayConfig> = {},
  logger = createLogger(process.env.LOG_LEVEL ?? 'silent'),
): MediaRelay {
  return createMediaRelay(
    {
      RELAY_BIND_ADDRESS: '127.0.0.1',
      RELAY_WORKER_COUNT: 1,
      RELAY_EDGE_WORKER_COUNT: 1,
      RELAY_MAX_VIEWERS_PER_EDGE: 250,
      ...config,
    },
    { logger, buildDirectory: process.env.TEST_BUILD_DIRECTORY },
  );
}

function connectClient(
  client: RelayClient | VideoUplinkClient,
  proxy: UdpProxy | undefined,
  exchangeSdp: (offerSdp: string) => Promise<string>,
): Promise<void> {
  onTestFinished(() => {
    client.close();
    proxy?.close();
  });
  return client.connect(async offerSdp => {
    const answerSdp = await exchangeSdp(offerSdp);
    return proxy ? proxy.routeAnswer(answerSdp) : answerSdp;
  });
}

/** A relay room that is closed, with its clients, when the current test finishes. */
export class TestRelayRoom {
  readonly roomId = randomUUID();

  constructor(
    private readonly relay: MediaRelay,
    mode: RoomMode = 'walkie',
  ) {
    relay.configureRoom({ roomId: this.roomId, mode, replayEnabled: true });
    onTestFinished(() => relay.closeRoom(this.roomId));
  }

  /** Returns an array that receives this room's events from now on. */
  collectEvents<Name extends keyof RelayEvents>(name: Name): RelayEvents[Name][0][] {
    const events: RelayEvents[Name][0][] = [];
    const listener = (event: RelayEvents[keyof RelayEvents][0]) => {
      if (event.roomId === this.roomId) {
        events.push(event);
      }
    };
    this.relay.events.on<keyof RelayEvents>(name, listener);
    onTestFinished(() => void this.relay.events.off<keyof RelayEvents>(name, listener));
    return events;
  }

  async connect(
    userId: string,
    { proxy, ...options }: RelayClientOptions & { proxy?: UdpProxy } = {},
  ): Promise<RelayClient> {
    const address = { roomId: this.roomId, userId };
    const connections = this.collectEvents('peerConnected');
    const client = new RelayClient(options);
    await connectClient(client, proxy, offerSdp =>
      this.relay.connectPeer({ ...address, offerSdp }),
    );
    await expect.poll(() => connections).toContainEqual(address);
    return client;
  }

  /** Allows everything that `permissions` does not forbid. */
  allowSending(userId: string, permissions: Partial<SendPermissions> = {}): void {
    const defaults = { audio: true, camera: true, screen: true };
    this.relay.setSendPermissions({ roomId: this.roomId, userId, ...defaults, ...permissions });
  }

  async connectUplink(
    userId: string,
    kind: VideoKind,
    client: VideoUplinkClient,
    proxy?: UdpProxy,
  ): Promise<void> {
    const address = { roomId: this.roomId, userId, kind };
    const changes = this.collectEvents('videoUplinkChanged');
    await connectClient(client, proxy, offerSdp =>
      this.relay.connectVideoUplink({ ...address, offerSdp }),
    );
    await expect.poll(() => changes).toContainEqual({ ...address, isConnected: true });
  }

  async startTurn(speakerId: string, grant: Partial<TurnGrant> = {}) {
    const turn = { roomId: this.roomId, turnId: randomUUID() };
    const defaults = { maxDurationMs: 30_000, wakingListenerIds: [] };
    await this.relay.startTurn({ ...turn, ...defaults, speakerId, ...grant });
    return turn;
  }

  /** Runs one whole turn and returns its id. */
  async sendTurn(
    speakerId: string,
    speaker: RelayClient,
    frames: Buffer[],
    grant?: Partial<TurnGrant>,
  ): Promise<string> {
    const turn = await this.startTurn(speakerId, grant);
    speaker.sendFrames(frames);
    await this.relay.endTurn({ ...turn, drain: true, sentPacketCount: speaker.sentPacketCount });
    return turn.turnId;
  }
}
