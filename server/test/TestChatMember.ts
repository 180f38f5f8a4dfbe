import { randomUUID } from 'node:crypto';

import type { ChatSync, Message, MessagePage } from '../src/schemas/messages.js';
import type { NewRoom } from '../src/schemas/rooms.js';
import type { TestServer } from './startTestServer.js';
import type { TestSocket } from './TestSocket.js';
import type { TestUser } from './TestUser.js';

/** A connected member of one room's chat. */
export class TestChatMember {
  constructor(
    readonly user: TestUser,
    readonly socket: TestSocket,
    readonly roomId: string,
  ) {}

  static async connect(user: TestUser, roomId: string): Promise<TestChatMember> {
    return new TestChatMember(user, await user.connect(), roomId);
  }

  /** Returns the code of the server's error, or null if it accepted the event. */
  async tryEvent(type: string, fields: object = {}): Promise<string | null> {
    const reply = await this.socket.request({ type, roomId: this.roomId, ...fields });
    return reply.type === 'error' ? reply.error.code : null;
  }

  async sendEvent(type: string, fields: object = {}): Promise<void> {
    const errorCode = await this.tryEvent(type, fields);
    if (errorCode) {
      throw new Error(`${type} failed with ${errorCode}`);
    }
  }

  async sendMessage(body: string, fields: object = {}): Promise<Message | null> {
    const event = { clientMessageId: randomUUID(), body, ...fields };
    await this.sendEvent('chat.send', event);
    const { message } = await this.socket.waitForEvent(
      'chat.ack',
      ack => ack.clientMessageId === event.clientMessageId,
    );
    return message;
  }

  async listMessages(query: object = {}): Promise<MessagePage> {
    const response = await this.user.get(`/rooms/${this.roomId}/messages`).query(query).expect(200);
    return response.body as MessagePage;
  }

  async listBodies(query?: object): Promise<string[]> {
    const { items } = await this.listMessages(query);
    return items.filter(message => !message.notice).map(message => message.body);
  }

  async syncChat(lastEventId?: number): Promise<ChatSync> {
    const request = this.user.get(`/rooms/${this.roomId}/chat`).query({ lastEventId });
    return (await request.expect(200)).body as ChatSync;
  }
}

/** Creates a room with a connected host and a connected member. */
export async function createTestChat(server: TestServer, settings: Partial<NewRoom> = {}) {
  const hostUser = await server.createUser({ displayName: 'Maya', tier: 'pro' });
  const memberUser = await server.createUser({ displayName: 'Alex' });
  const { id: roomId } = await hostUser.createRoom({ ...settings, members: [memberUser] });
  const host = await TestChatMember.connect(hostUser, roomId);
  const member = await TestChatMember.connect(memberUser, roomId);
  return { roomId, host, member };
}
