import { joinCall, publishVideo } from '../../server/test/callActions.js';
import { listToneTimes, withAudioProbe } from './audioProbe.js';
import { expect } from './fixtures.js';
import { ReplayCamera } from './ReplayCamera.js';
import { addVideoProbe, readVideoColor } from './videoProbe.js';
import { test as baseTest } from './walkie.js';

/** Matches a tile in any state. Its label is the name followed by those states. */
export function getTile(phone, name: string) {
  return phone.getButton(new RegExp(`^${name}(,|$)`));
}

export function expectVideo(container, colorName: string | null) {
  return expect.poll(() => readVideoColor(container)).toBe(colorName);
}

export function expectTone(phone, toneHz, isAudible = true) {
  const isRecent = timeMs => Date.now() - timeMs < 700;
  return expect
    .poll(async () => (await listToneTimes(phone, toneHz)).filter(isRecent).length > 10)
    .toBe(isAudible);
}

export function countOpenConnections({ page }) {
  return page.evaluate(
    () => window.audioProbe.connections.filter(peer => peer.connectionState !== 'closed').length,
  );
}

export async function pressJoin(phone) {
  await phone.getButton(/^(Join|Start) call$/).click();
  await expect(phone.getButton('Leave call')).toBeVisible();
  await expect(phone.getText('Joining…')).toBeHidden();
}

/** Creates a conference room that `host` owns, and returns functions that add participants to it. */
export async function createConference({ server, openPhone }) {
  const host = await server.createUser({ displayName: 'Alex', tier: 'premium' });
  const room = await host.createRoom({ name: 'Production Sync', mode: 'conference' });
  const { code } = await host.createInvite(room.id);
  const connections = [];

  async function addMember(displayName) {
    const user = await server.createUser({ displayName });
    await user.post(`/invites/${code}/accept`, {}).expect(200);
    return user;
  }

  /** Opens a phone at the device check. */
  async function openDeviceCheck(
    user,
    { colorName = 'violet', toneHz = 0, camera, ...options } = {},
  ) {
    const phone = await openPhone(user, {
      async prepare(page) {
        await withAudioProbe(toneHz).prepare(page);
        await addVideoProbe(page, colorName, camera);
      },
      ...options,
    });
    await phone.openRoom(room.name);
    return phone;
  }

  async function joinConference(user, options) {
    const phone = await openDeviceCheck(user, options);
    await pressJoin(phone);
    return phone;
  }

  /** Joins from Node, sending video if `clip` is given. */
  async function addParticipant(displayName, clip, kind = 'camera') {
    const user = await addMember(displayName);
    const participant = await joinCall(user, room.id, { collectPackets: false });
    connections.push(participant);
    if (clip) {
      const camera = new ReplayCamera(clip, participant.socket);
      connections.push(camera);
      await publishVideo(participant, kind, camera);
    }
    return participant;
  }

  function closeConnections() {
    connections.forEach(connection => connection.close());
  }

  return {
    host,
    room,
    addMember,
    addParticipant,
    openDeviceCheck,
    joinConference,
    closeConnections,
  };
}

export const test = baseTest.extend({
  async conference({ server, openPhone }, use) {
    const conference = await createConference({ server, openPhone });
    await use(conference);
    conference.closeConnections();
  },
});
