import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { TestSocket } from './TestSocket.js';
import type { TestUser } from './TestUser.js';

const SEND_INTERVAL_MS = 50;

/** Users who keep sending messages to a room, and reconnect whenever their socket closes. */
export class ChatLoad {
  readonly acknowledgedIds: string[] = [];
  readonly #writers: Promise<void>[];
  #isRunning = true;

  constructor(users: TestUser[], roomId: string) {
    this.#writers = users.map(user => this.#runWriter(user, roomId));
  }

  async stop(): Promise<void> {
    this.#isRunning = false;
    await Promise.all(this.#writers);
  }

  #openSocket(user: TestUser): TestSocket {
    const client = new TestSocket(user.serverUrl, user.token);
    client.socket.on('error', () => client.socket.terminate());
    client.socket.on('message', () => {
      const event = client.events.pop();
      if (event?.type === 'chat.ack' && event.message) {
        this.acknowledgedIds.push(event.message.id);
      }
    });
    return client;
  }

  async #runWriter(user: TestUser, roomId: string): Promise<void> {
    let client = this.#openSocket(user);
    while (this.#isRunning) {
      const { readyState, OPEN, CLOSED } = client.socket;
      if (readyState === OPEN) {
        client.send({ type: 'chat.send', roomId, clientMessageId: randomUUID(), body: 'Check' });
      } else if (readyState === CLOSED) {
        client = this.#openSocket(user);
      }
      await sleep(SEND_INTERVAL_MS);
    }
    client.close();
  }
}
