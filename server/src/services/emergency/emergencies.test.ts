import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { joinWalkieRoom } from '../../../test/createWalkieRoom.js';
import { createFirstRoomKey } from '../../../test/roomKeys.js';
import { startServerProcess } from '../../../test/startServerProcess.js';
import { startTestServer } from '../../../test/startTestServer.js';

const POSITION = { lat: 43.77, lng: 11.25, accuracyM: 10 };

const server = await startTestServer();
afterAll(() => server.stop());

async function createRoom(settings = {}) {
  const pushToken = randomUUID();
  const host = await server.createUser({ pushToken });
  const sender = await server.createUser({ displayName: 'Jonas' });
  const { id: roomId } = await host.createRoom({ ...settings, members: [sender] });

  /** Resolves with the emergency's path. */
  async function raiseEmergency() {
    const { body } = await sender.post(`/rooms/${roomId}/emergencies`).expect(201);
    return `/rooms/${roomId}/emergencies/${body.id}`;
  }
  const findHostPush = () => server.pushSender.alerts.find(push => push.deviceToken === pushToken);
  return { roomId, host, sender, raiseEmergency, findHostPush };
}

async function listEmergencies(user) {
  return (await user.get('/emergencies').expect(200)).body.items;
}

async function listLoggedActions({ host, roomId }) {
  const { body } = await host.get(`/rooms/${roomId}/moderation`).expect(200);
  return body.items.map(entry => entry.action).reverse();
}

describe('an emergency', () => {
  it('reaches a member who is not in the room’s audio', async () => {
    const { host, raiseEmergency } = await createRoom();
    const socket = await host.connect();

    await raiseEmergency();

    const { emergency } = await socket.waitForEvent('emergency.updated');
    expect(emergency).toMatchObject({ sender: { displayName: 'Jonas' }, position: null });
  });

  it('rings a member who has turned the room’s notifications off', async () => {
    const { host, roomId, raiseEmergency, findHostPush } = await createRoom();
    await host.put(`/rooms/${roomId}/notification-level`, { level: 'off' }).expect(204);

    await raiseEmergency();

    await expect
      .poll(findHostPush, { timeout: 10_000 })
      .toMatchObject({ body: 'Emergency: Jonas needs help', isRinging: true });
  });

  it('does not ring over a turn that the member is hearing', async () => {
    const { host, sender, roomId, raiseEmergency, findHostPush } = await createRoom();
    await joinWalkieRoom(host, roomId);
    await (await joinWalkieRoom(sender, roomId)).startTalking();

    await raiseEmergency();

    await expect.poll(findHostPush, { timeout: 10_000 }).toMatchObject({ isRinging: false });
  });

  it('is listed with its position after a crash of the server', { timeout: 90_000 }, async () => {
    const serverProcess = await startServerProcess();
    onTestFinished(() => serverProcess.stop());
    const [host, sender] = await Promise.all([1, 2].map(() => serverProcess.createUser()));
    const room = await host.createRoom({ members: [sender] });
    const { body } = await sender.post(`/rooms/${room.id}/emergencies`).expect(201);
    await sender.put(`/rooms/${room.id}/emergencies/${body.id}/position`, POSITION).expect(204);

    await serverProcess.kill();
    await serverProcess.restart();

    expect(await listEmergencies(host)).toMatchObject([{ id: body.id, position: POSITION }]);
  });

  it('is listed for a member who joins later', async () => {
    const { host, roomId, raiseEmergency } = await createRoom();
    const newMember = await server.createUser();
    await raiseEmergency();
    expect(await listEmergencies(newMember)).toEqual([]);

    await newMember
      .post(`/invites/${(await host.createInvite(roomId)).code}/accept`, {})
      .expect(200);

    expect(await listEmergencies(newMember)).toMatchObject([{ roomId }]);
  });

  it('is logged when it is raised and when it is cleared', async () => {
    const room = await createRoom();

    await room.host.delete(await room.raiseEmergency()).expect(204);

    expect(await listLoggedActions(room)).toEqual(['raise_emergency', 'clear_emergency']);
  });

  it('is raised once by two simultaneous requests', async () => {
    const room = await createRoom();

    await Promise.all([room.raiseEmergency(), room.raiseEmergency()]);

    expect(await listLoggedActions(room)).toEqual(['raise_emergency']);
  });

  it('replaces the sender’s earlier one', async () => {
    const { host, raiseEmergency } = await createRoom();
    const firstPath = await raiseEmergency();
    await server.clock.advance(10_000);

    expect(await raiseEmergency()).not.toBe(firstPath);
    expect(await listEmergencies(host)).toHaveLength(1);
  });

  it('is denied to a muted member', async () => {
    const { host, sender, roomId } = await createRoom();
    await host.moderateMember(roomId, 'mute', sender);

    await sender.post(`/rooms/${roomId}/emergencies`).expect(403);
  });

  it('is deleted when its sender is removed', async () => {
    const { host, sender, roomId, raiseEmergency } = await createRoom();
    await raiseEmergency();

    await host.moderateMember(roomId, 'remove', sender);

    expect(await listEmergencies(host)).toEqual([]);
  });
});

describe('its position', () => {
  it('is shared once', async () => {
    const { host, sender, raiseEmergency } = await createRoom();
    const path = `${await raiseEmergency()}/position`;

    await sender.put(path, POSITION).expect(204);
    await sender.put(path, { ...POSITION, lat: 0 }).expect(204);

    expect(await listEmergencies(host)).toMatchObject([{ position: POSITION }]);
  });

  it('is withheld from someone whom the sender has blocked', async () => {
    const { host, sender, raiseEmergency } = await createRoom();
    const socket = await host.connect();
    await sender.put(`/me/blocks/${host.id}`).expect(204);

    await sender.put(`${await raiseEmergency()}/position`, POSITION).expect(204);

    expect(await listEmergencies(host)).toMatchObject([{ position: null }]);
    expect(await socket.listEvents('emergency.updated')).toMatchObject([
      { emergency: { position: null } },
    ]);
  });

  it('is rejected as plaintext in an encrypted room', async () => {
    const { sender, raiseEmergency } = await createRoom({ encrypted: true });

    await sender.put(`${await raiseEmergency()}/position`, POSITION).expect(400);
  });

  it('can be granted to later members of an encrypted room', async () => {
    const { sender, roomId, raiseEmergency } = await createRoom({ encrypted: true });
    const content = await createFirstRoomKey(sender, roomId);

    await sender.put(`${await raiseEmergency()}/encrypted-position`, content).expect(204);

    const { body: keys } = await sender.get(`/rooms/${roomId}/keys`);
    expect(keys.grantableItems).toMatchObject([{ envelope: content.envelope }]);
  });
});
