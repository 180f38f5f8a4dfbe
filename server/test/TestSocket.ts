import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket } from 'ws';

import type { ServerEvent, ServerEventOf } from '../src/schemas/events.js';

/** A server's first `media.join` starts a relay worker, which is slow on a busy machine. */
const EVENT_TIMEOUT_MS = 30_000;

/** A realtime client that records what it receives. */
export class TestSocket {
  readonly events: ServerEvent[] = [];
  readonly socket: WebSocket;
  readonly #consumedEvents = new WeakSet<ServerEvent>();

  constructor(serverUrl: string, token: string) {
    this.socket = new WebSocket(`${serverUrl}/realtime`, ['squelch', token]);
    this.socket.on('message', (frame: Buffer) =>
      this.events.push(JSON.parse(frame.toString()) as ServerEvent),
    );
  }

  send(event: object): void {
    this.socket.send(JSON.stringify(event));
  }

  /** Sends `event` and returns the server's `ack` or `error`. */
  request(event: object): Promise<ServerEvent> {
    const requestId = randomUUID();
    this.send({ ...event, requestId });
    return this.#consumeEvent(
      `the reply to ${JSON.stringify(event)}`,
      reply => 'requestId' in reply && reply.requestId === requestId,
    );
  }

  /** Returns the oldest matching event that no earlier call has returned. */
  waitForEvent<Type extends ServerEvent['type']>(
    type: Type,
    predicate: (event: ServerEventOf<Type>) => boolean = () => true,
  ): Promise<ServerEventOf<Type>> {
    const isMatch = (event: ServerEvent) =>
      event.type === type && predicate(event as ServerEventOf<Type>);
    return this.#consumeEvent(type, isMatch) as Promise<ServerEventOf<Type>>;
  }

  waitForAdmission(): Promise<ServerEvent> {
    return this.#consumeEvent(
      'connection.ready',
      ({ type }) => type === 'connection.ready' || type === 'connection.deferred',
    );
  }

  /** Returns every event of `type` that the server sent before it answered a ping. */
  async listEvents<Type extends ServerEvent['type']>(type: Type): Promise<ServerEventOf<Type>[]> {
    await this.request({ type: 'connection.ping' });
    return this.events.filter((event): event is ServerEventOf<Type> => event.type === type);
  }

  close(): void {
    this.socket.close();
  }

  async #consumeEvent(
    description: string,
    isMatch: (event: ServerEvent) => boolean,
  ): Promise<ServerEvent> {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    for (;;) {
      const event = this.events.find(
        candidate => !this.#consumedEvents.has(candidate) && isMatch(candidate),
      );
      if (event) {
        this.#consumedEvents.add(event);
        return event;
      }
      await once(this.socket, 'message', { signal }).catch((cause: unknown) => {
        throw new Error(
          `Did not receive ${description}. Last events: ${JSON.stringify(this.events.slice(-5))}`,
          { cause },
        );
      });
    }
  }
}
