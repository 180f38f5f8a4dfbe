import { and, eq, inArray } from 'drizzle-orm';
import { WebSocket } from 'ws';

import { memberships } from '../../src/db/tables/rooms.js';
import { upsertMembership } from '../../src/repositories/memberships.js';
import { updateRoom } from '../../src/repositories/rooms.js';
import type { Role } from '../../src/schemas/members.js';
import { leaveMedia } from '../../src/services/live/participants.js';
import type { TestServer } from '../startTestServer.js';
import type { TestSocket } from '../TestSocket.js';
import type { TestUser } from '../TestUser.js';
import type { CaseFixture, RequestCase } from './requestCase.js';
import type { SeededRooms } from './seedRooms.js';
import { findOperation, type Reply, sendRequest } from './sendRequest.js';

const DEFAULT_SETTINGS = { hidden: true, waitingRoom: false, state: 'idle' } as const;

function createUser(server: TestServer): Promise<TestUser> {
  return server.createUser({ tier: 'premium' });
}

/** Sends the request of one case any number of times, as new members of a seeded room. */
export class CaseClient {
  #socket: TestSocket | undefined;

  private constructor(
    private readonly requestCase: RequestCase,
    readonly fixture: Omit<CaseFixture, 'getSocket'>,
  ) {}

  static async open(server: TestServer, rooms: SeededRooms, requestCase: RequestCase) {
    const { room, actorName = 'host' } = requestCase;
    const seededRoom = rooms[room?.encrypted ? 'encrypted' : (room?.mode ?? 'podium')];
    const [host, otherMember] = await Promise.all([createUser(server), createUser(server)]);
    const actor = actorName === 'host' ? host : await createUser(server);
    return new CaseClient(requestCase, { ...seededRoom, server, host, otherMember, actor });
  }

  /** Undoes what the previous request did to the room and its roles, and returns valid input. */
  async prepareInput(): Promise<Record<string, unknown>> {
    const { fixture, requestCase } = this;
    if (requestCase.needsNewActor) {
      await this.#removeMembers([fixture.actor]);
      fixture.actor = await createUser(fixture.server);
    }
    await this.#resetRoom();
    const getSocket = () => this.#getSocket();
    const preparedInput = await requestCase.prepare?.({ ...fixture, getSocket });
    if (!findOperation(requestCase.name)) {
      await getSocket();
    }
    return { roomId: fixture.roomId, ...requestCase.input, ...preparedInput };
  }

  async send(input: object): Promise<Reply> {
    const { name } = this.requestCase;
    const operation = findOperation(name);
    if (operation) {
      return sendRequest(this.fixture.actor, operation, input);
    }
    const socket = await this.#getSocket();
    const reply = await socket.request({ type: name, ...input });
    return reply.type === 'error' ? { errorCode: reply.error.code } : {};
  }

  close(): Promise<void> {
    const { host, otherMember, actor } = this.fixture;
    return this.#removeMembers([host, otherMember, actor]);
  }

  async #getSocket(): Promise<TestSocket> {
    if (this.#socket?.socket.readyState !== WebSocket.OPEN) {
      this.#socket = await this.fixture.actor.connect();
    }
    return this.#socket;
  }

  async #resetRoom(): Promise<void> {
    const { server, roomId, host, otherMember, actor } = this.fixture;
    const { room, actorName = 'host' } = this.requestCase;
    const rolesByUserId = new Map<string, Role>([
      [host.id, 'host'],
      [otherMember.id, 'presenter'],
    ]);
    if (actorName !== 'neverJoined') {
      rolesByUserId.set(actor.id, actorName);
    }
    const joinedAt = server.clock.now();
    await Promise.all([
      updateRoom(server.db, roomId, { ...DEFAULT_SETTINGS, ...room, ownerId: host.id }),
      ...[...rolesByUserId].map(([userId, role]) =>
        upsertMembership(server.db, { roomId, userId, role, status: 'active', joinedAt }),
      ),
    ]);
  }

  async #removeMembers(users: TestUser[]): Promise<void> {
    const { server, roomId } = this.fixture;
    const userIds = users.map(user => user.id);
    this.#socket?.close();
    await Promise.all(userIds.map(userId => leaveMedia(server.context, userId, roomId)));
    await server.db
      .delete(memberships)
      .where(and(eq(memberships.roomId, roomId), inArray(memberships.userId, userIds)));
  }
}
