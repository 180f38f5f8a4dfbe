import { setTimeout as sleep } from 'node:timers/promises';

import supertest from 'supertest';

import type { Invite, ReceivedInvite } from '../src/schemas/invites.js';
import type { ModerationAction, ModerationRequest } from '../src/schemas/moderation.js';
import type { NewRoom, Room } from '../src/schemas/rooms.js';
import { TestSocket } from './TestSocket.js';

/** A signed-in client that uses the server through its public interfaces only. */
export class TestUser {
  constructor(
    readonly serverUrl: string,
    readonly id: string,
    readonly email: string,
    readonly token: string,
  ) {}

  /** The same user and session, as a client of another instance. */
  withServer({ url }: { url: string }): TestUser {
    return new TestUser(url, this.id, this.email, this.token);
  }

  get(path: string) {
    return this.request('get', path);
  }

  post(path: string, body?: object) {
    return this.request('post', path).send(body);
  }

  put(path: string, body?: object) {
    return this.request('put', path).send(body);
  }

  patch(path: string, body: object) {
    return this.request('patch', path).send(body);
  }

  delete(path: string) {
    return this.request('delete', path);
  }

  request(method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string) {
    return supertest(this.serverUrl)[method](path).auth(this.token, { type: 'bearer' });
  }

  uploadFile(content: Buffer, fileName: string) {
    return this.request('post', '/media').attach('file', content, fileName);
  }

  /** Like the app, it connects again when the server defers it. */
  async connect(): Promise<TestSocket> {
    const socket = new TestSocket(this.serverUrl, this.token);
    const event = await socket.waitForAdmission();
    if (event.type === 'connection.deferred') {
      await sleep(event.retryAfterMs);
      return this.connect();
    }
    return socket;
  }

  async createInvite(roomId: string, limits: object = {}): Promise<Invite> {
    const response = await this.post(`/rooms/${roomId}/invites`, limits).expect(201);
    return response.body as Invite;
  }

  inviteContacts(roomId: string, contacts: TestUser[]) {
    return this.post(`/rooms/${roomId}/invites/addressed`, {
      userIds: contacts.map(({ id }) => id),
    });
  }

  async listReceivedInvites(): Promise<ReceivedInvite[]> {
    const response = await this.get('/me/invites').expect(200);
    return (response.body as { items: ReceivedInvite[] }).items;
  }

  async openDirectRoom(peer: TestUser): Promise<Room> {
    const response = await this.put(`/me/direct-rooms/${peer.id}`).expect(200);
    return response.body as Room;
  }

  moderateMember(
    roomId: string,
    action: ModerationAction,
    target: TestUser,
    role?: ModerationRequest['role'],
  ) {
    return this.post(`/rooms/${roomId}/moderation`, { action, targetId: target.id, role });
  }

  /** Creates a room that this user hosts, and joins `members` to it by invite. */
  async createRoom({
    members = [],
    ...settings
  }: Partial<NewRoom> & { members?: TestUser[] } = {}): Promise<Room> {
    const response = await this.post('/rooms', {
      name: 'Main Stage Crew',
      mode: 'walkie',
      ...settings,
    }).expect(201);
    const room = response.body as Room;
    if (members.length > 0) {
      const { code } = await this.createInvite(room.id);
      for (const member of members) {
        await member.post(`/invites/${code}/accept`, {}).expect(200);
      }
    }
    return room;
  }
}
