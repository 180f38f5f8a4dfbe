import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames } from '../../../../dev/opusFrames.js';
import {
  createPodiumRoom,
  LISTENER_OFFER,
  openSlideDeck,
  SPEAKER_OFFER,
} from '../../../../test/createPodiumRoom.js';
import { startTestServer } from '../../../../test/startTestServer.js';
import { TestParticipant } from '../../../../test/TestParticipant.js';
import { findRoomAccess } from '../../../repositories/rooms.js';
import { updateUser } from '../../../repositories/users.js';
import { getSendPermissions } from '../call/sendPermissions.js';

const PERMITTED_FRAME_NUMBER = 1000;

const server = await startTestServer();
afterAll(() => server.stop());

async function joinMedia(user, roomId, offer) {
  const participant = await TestParticipant.join(user, roomId, offer);
  onTestFinished(() => participant.close());
  await participant.socket.waitForEvent('call.participants');
  return participant;
}

async function createOnAirPodium() {
  const podium = await createPodiumRoom(server);
  const hostSocket = await podium.host.connect();
  await hostSocket.request({ type: 'stage.start', roomId: podium.roomId });
  return { ...podium, hostSocket };
}

async function getRoom(user, roomId) {
  return (await user.get(`/rooms/${roomId}`)).body;
}

it.each([
  ['host', ['live']],
  ['listener', []],
])('gives a %s the sendStates %j', async (role, expectedStates) => {
  const podium = await createPodiumRoom(server);

  const room = await getRoom(podium[role], podium.roomId);

  expect(room.sendStates).toEqual(expectedStates);
});

describe('audio', () => {
  /** Returns the frames that arrived before those of a permitted speaker, who speaks last. */
  async function listEarlierFrames(receiver, permittedSpeaker) {
    void permittedSpeaker.media.playFrames(createNumberedFrames(500, PERMITTED_FRAME_NUMBER));
    await expect
      .poll(() => Math.max(...receiver.frameNumbers))
      .toBeGreaterThan(PERMITTED_FRAME_NUMBER);
    return receiver.frameNumbers.filter(frameNumber => frameNumber < PERMITTED_FRAME_NUMBER);
  }

  it.each([
    ['before going live', []],
    ['after the end', ['stage.start', 'stage.end']],
  ])('does not forward what the host says %s', async (_title, eventTypes) => {
    const { host, listener, roomId } = await createPodiumRoom(server);
    const speaker = await joinMedia(host, roomId, SPEAKER_OFFER);
    const receiver = await joinMedia(listener, roomId, LISTENER_OFFER);
    for (const type of eventTypes) {
      await speaker.socket.request({ type, roomId });
    }
    // The relay answers in order, so it has applied the permissions by then.
    await server.context.relay.getStats();

    await speaker.media.playFrames(createNumberedFrames(10));
    await speaker.socket.request({ type: 'stage.start', roomId });

    expect(await listEarlierFrames(receiver, speaker)).toEqual([]);
  });

  it("does not forward a listener who connects with a speaker's offer", async () => {
    const { host, listener, otherListener, roomId } = await createOnAirPodium();
    const speaker = await joinMedia(host, roomId, SPEAKER_OFFER);
    const sendingListener = await joinMedia(listener, roomId, SPEAKER_OFFER);
    const receiver = await joinMedia(otherListener, roomId, LISTENER_OFFER);

    await sendingListener.media.playFrames(createNumberedFrames(10));

    expect(await listEarlierFrames(receiver, speaker)).toEqual([]);
  });
});

describe('going live', () => {
  it('notifies a member who is away', async () => {
    const { host, listener, roomId } = await createPodiumRoom(server);
    await listener.patch('/me', { pushToken: listener.id });

    await (await host.connect()).request({ type: 'stage.start', roomId });

    await expect
      .poll(() =>
        JSON.stringify(server.pushSender.alerts.filter(push => push.deviceToken === listener.id)),
      )
      .toContain('Maya is live now');
  });

  it('gives a late joiner the rest of the opening splash', async () => {
    const { listener, roomId } = await createOnAirPodium();
    server.clock.advance(3000);
    const socket = await listener.connect();

    socket.send({ type: 'stage.sync', roomId });

    const { splash } = await socket.waitForEvent('stage.splash');
    expect(splash.kind).toBe('opening');
    expect(splash.remainingMs).toBeLessThanOrEqual(7000);
  });

  it('has no splash after 10 seconds', async () => {
    const { hostSocket, roomId } = await createOnAirPodium();
    server.clock.advance(10_000);

    hostSocket.send({ type: 'stage.sync', roomId });

    expect((await hostSocket.waitForEvent('stage.splash')).splash).toBeNull();
  });

  it('ignores a repeated start', async () => {
    const { hostSocket, roomId } = await createOnAirPodium();

    await hostSocket.request({ type: 'stage.start', roomId });

    expect(await hostSocket.listEvents('stage.changed')).toHaveLength(1);
  });

  it('lets a host whose plan lapsed end, but not start again', async () => {
    const { host, hostSocket, roomId } = await createOnAirPodium();
    await updateUser(server.db, host.id, { tier: 'free' });

    expect((await hostSocket.request({ type: 'stage.end', roomId })).type).toBe('ack');
    expect((await hostSocket.request({ type: 'stage.start', roomId })).error.code).toBe(
      'plan_required',
    );
  });

  it('ends only the podium whose stage has been empty for 10 minutes', async () => {
    const [idle, occupied] = await Promise.all([createOnAirPodium(), createOnAirPodium()]);
    await joinMedia(occupied.host, occupied.roomId, SPEAKER_OFFER);

    server.clock.advance(11 * 60_000);

    await idle.hostSocket.waitForEvent('stage.changed', ({ state }) => state === 'ended');
    expect((await getRoom(occupied.host, occupied.roomId)).state).toBe('live');
  });

  it('does not go live because a live walkie room becomes a podium', async () => {
    const host = await server.createUser({ tier: 'pro' });
    const { id: roomId } = await host.createRoom();
    const participant = await TestParticipant.join(host, roomId);
    onTestFinished(() => participant.close());
    await participant.waitUntilListed();

    const { body } = await host.patch(`/rooms/${roomId}`, { mode: 'podium' });

    expect(body.state).toBe('idle');
  });
});

it('does not count the stage as listening', async () => {
  const { host, listener, otherListener, roomId } = await createOnAirPodium();
  await joinMedia(host, roomId, SPEAKER_OFFER);
  await joinMedia(listener, roomId, LISTENER_OFFER);
  const socket = await otherListener.connect();

  server.clock.advance(2000);

  expect((await socket.waitForEvent('room.state')).listenerCount).toBe(1);
});

async function raiseHand(user, roomId) {
  const { socket } = await joinMedia(user, roomId, LISTENER_OFFER);
  await socket.request({ type: 'hand.raise', roomId });
  return socket;
}

function inviteListener({ hostSocket, listener, roomId }) {
  return hostSocket.request({ type: 'hand.invite', roomId, targetId: listener.id });
}

describe('a guest', () => {
  async function createPodiumWithGuest(formerRole = 'listener') {
    const podium = await createOnAirPodium();
    await podium.host.moderateMember(podium.roomId, 'role', podium.listener, formerRole);
    const guestSocket = await raiseHand(podium.listener, podium.roomId);
    expect((await inviteListener(podium)).type).toBe('ack');
    return { ...podium, guestSocket };
  }

  const getRole = async ({ listener, roomId }) => (await getRoom(listener, roomId)).membership.role;

  it('gains only the permission to speak', async () => {
    const { listener, roomId } = await createPodiumWithGuest();

    expect((await getRoom(listener, roomId)).permissions).toEqual(['view', 'speak', 'chat']);
  });

  it('may send audio, but no screen', async () => {
    const { listener, roomId } = await createPodiumWithGuest();

    const access = await findRoomAccess(server.db, listener.id, roomId);

    expect(getSendPermissions(access)).toEqual({ audio: true, screen: false, camera: false });
  });

  it.each(['doc.close', 'doc.clear'])('is refused %s', async type => {
    const { guestSocket, host, hostSocket, roomId } = await createPodiumWithGuest();
    const page = await openSlideDeck(host, hostSocket, roomId);

    expect((await guestSocket.request({ type, ...page })).error.code).toBe('forbidden');
  });

  it.each(['listener', 'member'])('is a %s again after the end', async formerRole => {
    const podium = await createPodiumWithGuest(formerRole);

    await podium.hostSocket.request({ type: 'stage.end', roomId: podium.roomId });

    expect(await getRole(podium)).toBe(formerRole);
  });

  it('has the former role after leaving the stage', async () => {
    const podium = await createPodiumWithGuest('member');

    await podium.guestSocket.request({ type: 'stage.leave', roomId: podium.roomId });

    expect(await getRole(podium)).toBe('member');
  });

  it('is a listener again after the broadcast times out', async () => {
    const podium = await createPodiumWithGuest();
    await podium.guestSocket.request({ type: 'media.leave', roomId: podium.roomId });

    server.clock.advance(11 * 60_000);

    await expect.poll(() => getRole(podium)).toBe('listener');
  });
});

describe('raised hands', () => {
  it('omits the hand of a listener who has left the audio', async () => {
    const { hostSocket, listener, roomId } = await createOnAirPodium();
    const socket = await raiseHand(listener, roomId);
    await hostSocket.waitForEvent('hand.queue', event => event.totalCount === 1);

    await socket.request({ type: 'media.leave', roomId });

    const { users } = await hostSocket.waitForEvent('hand.queue', event => event.totalCount === 0);
    expect(users).toEqual([]);
  });

  it('refuses to invite a listener who has left the audio', async () => {
    const podium = await createOnAirPodium();
    const socket = await raiseHand(podium.listener, podium.roomId);

    await socket.request({ type: 'media.leave', roomId: podium.roomId });

    expect((await inviteListener(podium)).error.code).toBe('hand_unavailable');
  });

  it('keeps their order when someone reconnects and raises again', async () => {
    const { host, listener, otherListener, roomId } = await createOnAirPodium();
    for (const user of [otherListener, listener, otherListener]) {
      await raiseHand(user, roomId);
    }
    const hostSocket = await host.connect();

    hostSocket.send({ type: 'stage.sync', roomId });

    const { users } = await hostSocket.waitForEvent('hand.queue', event => event.totalCount === 2);
    expect(users.map(user => user.displayName)).toEqual(['Ines', 'Jonas']);
  });

  it('sends the queue to no listener outside it', async () => {
    const { hostSocket, listener, otherListener, roomId } = await createOnAirPodium();
    const otherSocket = await otherListener.connect();

    await raiseHand(listener, roomId);

    await hostSocket.waitForEvent('hand.queue');
    expect(await otherSocket.listEvents('hand.queue')).toEqual([]);
  });

  it.each([
    ['is invited to the stage', inviteListener],
    ['is removed', ({ host, listener, roomId }) => host.moderateMember(roomId, 'remove', listener)],
    [
      'is there at the end',
      ({ hostSocket, roomId }) => hostSocket.request({ type: 'stage.end', roomId }),
    ],
  ])('lowers the hand of a listener who %s', async (_title, applyChange) => {
    const podium = await createOnAirPodium();
    const socket = await raiseHand(podium.listener, podium.roomId);
    await socket.waitForEvent('hand.state');

    await applyChange(podium);

    expect((await socket.waitForEvent('hand.state')).isRaised).toBe(false);
  });
});

describe('splash files', () => {
  const music = readFileSync(new URL('../../../../dev/echoBot/greeting.wav', import.meta.url));
  const createImage = () =>
    sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .png()
      .toBuffer();

  async function setSplashFile({ host, roomId }, field, content, fileName = 'file') {
    const { url } = (await host.uploadFile(content, fileName)).body;
    return (await host.patch(`/rooms/${roomId}`, { [field]: url })).body;
  }

  it('lets a listener download the music', async () => {
    const podium = await createPodiumRoom(server);

    await setSplashFile(podium, 'splashMusicUrl', music, 'Fanfare.wav');

    const room = await getRoom(podium.listener, podium.roomId);
    expect(room.splashMusicName).toBe('Fanfare.wav');
    expect((await podium.listener.get(room.splashMusicUrl)).status).toBe(200);
  });

  it.each(['3gp4', '3g2a', 'isom'])('accepts an M4A with brand %s as music', async brand => {
    const song = readFileSync(new URL('../../../../../test/geotagged/song.m4a', import.meta.url));
    song.write(brand, 8);

    const room = await setSplashFile(
      await createPodiumRoom(server),
      'splashMusicUrl',
      song,
      'a.m4a',
    );

    expect(room.splashMusicName).toBe('a.m4a');
  });

  it('deletes an image when the default is restored', async () => {
    const podium = await createPodiumRoom(server);
    const { splashStartUrl } = await setSplashFile(podium, 'splashStartUrl', await createImage());

    await podium.host.patch(`/rooms/${podium.roomId}`, { splashStartUrl: null }).expect(200);

    expect((await podium.host.get(splashStartUrl)).body.error.code).toBe('not_found');
  });

  it.each([
    ['splashMusicUrl', 'invalid_audio'],
    ['splashEndUrl', 'invalid_image'],
  ])('refuses a text file as %s', async (field, expectedCode) => {
    const { error } = await setSplashFile(
      await createPodiumRoom(server),
      field,
      Buffer.from('text'),
    );

    expect(error.code).toBe(expectedCode);
  });
});

it.each([
  ['pro', 500],
  ['premium', 5000],
])('admits to a %s podium exactly %i listeners', async (tier, limit) => {
  const [host, lastListener, extraListener] = await Promise.all([
    server.createUser({ tier }),
    server.createUser(),
    server.createUser(),
  ]);
  const { id: roomId } = await host.createRoom({ mode: 'podium' });
  const { code } = await host.createInvite(roomId);
  await server.db.execute(sql`
    with listeners as (
      insert into users (email, created_at)
      select gen_random_uuid(), now() from generate_series(2, ${limit})
      returning id
    )
    insert into memberships (room_id, user_id, role, status, joined_at)
    select ${roomId}, id, 'listener', 'active', now() from listeners`);

  expect((await lastListener.post(`/invites/${code}/accept`, {})).status).toBe(200);
  expect((await extraListener.post(`/invites/${code}/accept`, {})).body.error.code).toBe(
    'room_full',
  );
});
