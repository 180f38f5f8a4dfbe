import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

import { parse, write } from 'sdp-transform';

const LOOPBACK_ADDRESS = '127.0.0.1';
const IP_AND_UDP_HEADER_BYTES = 28;
/** A capped link drops the packets that would wait longer than this. */
const MAX_QUEUE_DELAY_MS = 300;

interface LinkConditions {
  /** One way. */
  delayMs?: number;
  /** From 0 to 1. */
  lossRatio?: number;
  /** Makes the loss come in bursts of this length, instead of packet by packet. */
  lossBurstMs?: number;
  bitsPerSecond?: number;
  /** Drops every packet, without closing anything. */
  blackHole?: boolean;
}

/** One direction of the simulated network. Packets leave in the order in which they entered. */
class Link {
  conditions: LinkConditions = {};
  /** All that was sent into the link, with IP and UDP headers, whether or not it arrived. */
  offeredBytes = 0;

  readonly #queue: { dueAtMs: number; deliver: () => void }[] = [];
  #busyUntilMs = 0;
  #lossPeriod = { endsAtMs: 0, isLost: false };
  #timer: NodeJS.Timeout | undefined;

  transmit(sizeBytes: number, deliver: () => void): void {
    const { delayMs = 0, bitsPerSecond = Infinity, blackHole } = this.conditions;
    const nowMs = performance.now();
    this.offeredBytes += sizeBytes + IP_AND_UDP_HEADER_BYTES;
    if (blackHole || this.#isLost(nowMs) || this.#busyUntilMs - nowMs > MAX_QUEUE_DELAY_MS) {
      return;
    }
    const transmissionMs = ((sizeBytes + IP_AND_UDP_HEADER_BYTES) * 8000) / bitsPerSecond;
    this.#busyUntilMs = Math.max(this.#busyUntilMs, nowMs) + transmissionMs;
    this.#queue.push({ dueAtMs: this.#busyUntilMs + delayMs, deliver });
    this.#deliverDuePackets();
  }

  close(): void {
    clearTimeout(this.#timer);
  }

  #isLost(nowMs: number): boolean {
    const { lossRatio = 0, lossBurstMs = 0 } = this.conditions;
    if (nowMs >= this.#lossPeriod.endsAtMs) {
      this.#lossPeriod = { endsAtMs: nowMs + lossBurstMs, isLost: Math.random() < lossRatio };
    }
    return this.#lossPeriod.isLost;
  }

  #deliverDuePackets(): void {
    clearTimeout(this.#timer);
    for (let next = this.#queue[0]; next; next = this.#queue[0]) {
      const waitMs = next.dueAtMs - performance.now();
      if (waitMs > 0) {
        this.#timer = setTimeout(() => this.#deliverDuePackets(), waitMs);
        return;
      }
      this.#queue.shift();
      next.deliver();
    }
  }
}

/** One client's network, on loopback. All connections routed through it share its two links. */
export class UdpProxy {
  /** From the client to the relay. */
  readonly uplink = new Link();
  readonly downlink = new Link();

  readonly #sockets: Socket[] = [];

  constructor(conditions: LinkConditions = {}) {
    this.setConditions(conditions);
  }

  /** Replaces the conditions of both directions. `{}` is a perfect network. */
  setConditions(conditions: LinkConditions): void {
    this.uplink.conditions = conditions;
    this.downlink.conditions = conditions;
  }

  /** Returns the relay's answer with its candidates pointing at this proxy. */
  async routeAnswer(answerSdp: string): Promise<string> {
    const session = parse(answerSdp);
    const candidates = session.media.flatMap(media => media.candidates ?? []);
    const relayPort = candidates[0]?.port;
    if (!relayPort || candidates.some(({ ip }) => ip !== LOOPBACK_ADDRESS)) {
      throw new Error(`answerSdp must have candidates on ${LOOPBACK_ADDRESS} only`);
    }
    const proxyPort = await this.#listen(relayPort);
    for (const candidate of candidates) {
      candidate.port = proxyPort;
    }
    return write(session);
  }

  close(): void {
    this.uplink.close();
    this.downlink.close();
    this.#sockets.splice(0).forEach(socket => socket.close());
  }

  async #listen(relayPort: number): Promise<number> {
    const clientSocket = this.#openSocket();
    const relaySocketsByClientPort = new Map<number, Socket>();
    clientSocket.on('message', (data, client) => {
      const relaySocket =
        relaySocketsByClientPort.get(client.port) ??
        this.#openSocket().on('message', reply => {
          this.downlink.transmit(reply.length, () =>
            clientSocket.send(reply, client.port, client.address),
          );
        });
      relaySocketsByClientPort.set(client.port, relaySocket);
      this.uplink.transmit(data.length, () => relaySocket.send(data, relayPort, LOOPBACK_ADDRESS));
    });
    await once(clientSocket, 'listening');
    return clientSocket.address().port;
  }

  #openSocket(): Socket {
    const socket = createSocket('udp4').bind(0, LOOPBACK_ADDRESS);
    this.#sockets.push(socket);
    return socket;
  }
}
