import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames } from '../../../../dev/opusFrames.js';
import {
  joinCall,
  publishVideo,
  switchMicrophone,
  watchCameras,
} from '../../../../test/callActions.js';
import { startTestServer } from '../../../../test/startTestServer.js';
import { readSyntheticFrames, SyntheticCamera } from '../../../../test/SyntheticCamera.js';
import { insertBlock } from '../../../repositories/blocks.js';
import { updateUser } from '../../../repositories/users.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

async function joinCallWithCleanup(user, roomId) {
  const participant = await joinCall(user, roomId, { videoSlotCount: 1 });
  onTestFinished(() => participant.close());
  return participant;
}

/** Returns `participantCount` people in a call, its host first, and a member who is not in it. */
async function createCall({ tier = 'pro', participantCount = 2 } = {}) {
  const owner = await server.createUser({ displayName: 'Maya', tier });
  const [absentMember, ...members] = await Promise.all(
    Array.from({ length: participantCount }, () => server.createUser()),
  );
  const room = await owner.createRoom({ mode: 'conference', members: [absentMember, ...members] });
  const host = await joinCallWithCleanup(owner, room.id);
  const [member] = await Promise.all(members.map(user => joinCallWithCleanup(user, room.id)));
  return { roomId: room.id, host, member, absentMember };
}

async function startVideo(participant, kind = 'camera') {
  const camera = new SyntheticCamera(participant.user.id, [80_000]);
  onTestFinished(() => camera.close());
  await publishVideo(participant, kind, camera);
}

function pollParticipant(observer, subject) {
  return expect.poll(async () =>
    (await observer.socket.listEvents('call.participants'))
      .at(-1)
      ?.participants.find(({ id }) => id === subject.user.id),
  );
}

/** The server checks the limits before it reads the offer. */
async function getDenialCode(user, roomId, fields = {}) {
  const socket = await user.connect();
  onTestFinished(() => socket.close());
  const reply = await socket.request({
    type: 'media.join',
    roomId,
    offerId: '1',
    offerSdp: '',
    ...fields,
  });
  return reply.error.code;
}

describe('participants', () => {
  it('shows others whether a microphone is on', async () => {
    const { host, member } = await createCall();
    await pollParticipant(host, member).toMatchObject({ isMicrophoneOn: false });

    await switchMicrophone(member, true);

    await pollParticipant(host, member).toMatchObject({ isMicrophoneOn: true });
  });

  it('reports who is speaking', async () => {
    const { host, member } = await createCall();

    void member.media.playFrames(createNumberedFrames(500));

    const event = await host.socket.waitForEvent(
      'call.speakers',
      ({ userIds }) => userIds.length > 0,
    );
    expect(event.userIds).toEqual([member.user.id]);
  });
});

describe('video', () => {
  it('forwards a camera to its subscriber', async () => {
    const { host, member } = await createCall();

    await startVideo(member);
    await watchCameras(host, [member]);

    await expect
      .poll(() => readSyntheticFrames(host.media.videoPackets)[0]?.label)
      .toBe(member.user.id);
  });

  it('stops a camera whose control socket has closed', async () => {
    const { host, member } = await createCall();
    await startVideo(member);
    await watchCameras(host, [member]);
    await host.socket.waitForEvent('video.slot');

    member.socket.close();

    expect(await host.socket.waitForEvent('video.slot')).toMatchObject({ source: null });
  });

  it('allows a second screen only after the first has stopped', async () => {
    const { roomId, host, member } = await createCall();
    await startVideo(host, 'screen');
    await expect(startVideo(member, 'screen')).rejects.toThrow('screen_in_use');

    await host.socket.request({ type: 'video.unpublish', roomId, kind: 'screen' });
    await startVideo(member, 'screen');

    await pollParticipant(host, member).toMatchObject({ isSharingScreen: true });
  });
});

describe('after messages were lost', () => {
  function reportMessageLoss({ socket }) {
    socket.events.length = 0;
    server.context.peers.reportMessageLoss();
  }

  it('tells a viewer again whose video a slot shows', async () => {
    const { host, member } = await createCall();
    await startVideo(member);
    await watchCameras(host, [member]);
    const event = await host.socket.waitForEvent('video.slot');

    reportMessageLoss(host);

    expect(await host.socket.waitForEvent('video.slot')).toEqual(event);
  });

  it('repeats the revocation of a mute that has been lifted', async () => {
    const { roomId, host, member } = await createCall();
    await host.user.moderateMember(roomId, 'mute', member.user);
    await pollParticipant(host, member).toMatchObject({ isMutedByHost: true });
    await host.user.moderateMember(roomId, 'unmute', member.user);
    const events = await member.socket.listEvents('call.revoked');

    reportMessageLoss(member);

    expect(await member.socket.waitForEvent('call.revoked')).toEqual(events.at(-1));
  });
});

describe('moderation', () => {
  it('drops the audio that a muted client keeps sending', async () => {
    const { roomId, host, member } = await createCall();
    await host.user.moderateMember(roomId, 'mute', member.user);
    await pollParticipant(host, member).toMatchObject({ isMutedByHost: true });
    await member.media.playFrames(createNumberedFrames(20));

    await host.user.moderateMember(roomId, 'unmute', member.user);
    void member.media.playFrames(createNumberedFrames(500, 100));

    await expect.poll(() => host.frameNumbers[0]).toBeGreaterThanOrEqual(100);
  });

  it('stops the camera and screen of a muted member', async () => {
    const { roomId, host, member } = await createCall();
    await startVideo(member);
    await startVideo(member, 'screen');
    await pollParticipant(host, member).toMatchObject({ isCameraOn: true, isSharingScreen: true });

    await host.user.moderateMember(roomId, 'mute', member.user);

    await pollParticipant(host, member).toMatchObject({
      isCameraOn: false,
      isSharingScreen: false,
    });
  });

  it('tells a muted member that their video uplink has closed', async () => {
    const { roomId, host, member } = await createCall();
    await startVideo(member);

    await host.user.moderateMember(roomId, 'mute', member.user);

    expect(await member.socket.waitForEvent('video.closed')).toMatchObject({ roomId });
  });

  it('takes a removed member out of the call', async () => {
    const { roomId, host, member } = await createCall();
    await pollParticipant(host, member).toBeDefined();

    await host.user.moderateMember(roomId, 'remove', member.user);

    await pollParticipant(host, member).toBeUndefined();
  });
});

describe('the notification of a call', () => {
  const listNotifications = async user => (await user.get('/notifications')).body.items;

  async function createAnnouncedCall() {
    const call = await createCall({ participantCount: 1 });
    await expect.poll(() => listNotifications(call.absentMember)).toHaveLength(1);
    const [notification] = await listNotifications(call.absentMember);
    return { ...call, notification };
  }

  async function restartCall({ roomId, host, absentMember }, pauseMs) {
    await host.socket.request({ type: 'media.leave', roomId });
    await expect.poll(() => listNotifications(absentMember)).toEqual([]);
    server.clock.advance(pauseMs);
    await joinCallWithCleanup(host.user, roomId);
    await expect.poll(() => server.context.liveRooms.findCall(roomId).callerId).toBeUndefined();
  }

  it('names the caller to the other members', async () => {
    const { notification } = await createAnnouncedCall();

    expect(notification).toMatchObject({
      kind: 'call_started',
      body: 'Maya started a call',
    });
  });

  it('is not repeated for a restart within minutes', async () => {
    const call = await createAnnouncedCall();

    await restartCall(call, 60_000);

    expect(await listNotifications(call.absentMember)).toMatchObject([
      { id: call.notification.id },
    ]);
  });

  it('is repeated for a later call', async () => {
    const call = await createAnnouncedCall();

    await restartCall(call, 6 * 60_000);

    expect((await listNotifications(call.absentMember))[0].id).not.toBe(call.notification.id);
  });

  it('does not reach a member who muted the room', async () => {
    const { roomId, absentMember } = await createAnnouncedCall();

    await absentMember.put(`/rooms/${roomId}/notification-level`, { level: 'off' });

    expect(await listNotifications(absentMember)).toEqual([]);
  });

  it('does not reach a member who blocked the caller', async () => {
    const { host, absentMember } = await createAnnouncedCall();

    await insertBlock(server.db, absentMember.id, host.user.id);

    expect(await listNotifications(absentMember)).toEqual([]);
  });

  it('cannot be answered once the call has ended', async () => {
    const { roomId, host, absentMember } = await createCall({ participantCount: 1 });

    await host.socket.request({ type: 'media.leave', roomId });

    expect(await getDenialCode(absentMember, roomId, { requiresActiveCall: true })).toBe(
      'call_ended',
    );
  });
});

describe('limits', () => {
  it('counts a disconnected participant of a full call for 30 s', async () => {
    const { roomId, host, member, absentMember } = await createCall({ participantCount: 25 });
    await pollParticipant(host, member).toBeDefined();
    member.close();
    await pollParticipant(host, member).toBeUndefined();
    expect(await getDenialCode(absentMember, roomId)).toBe('call_full');

    server.clock.advance(30_000);

    expect((await joinCallWithCleanup(absentMember, roomId)).media.isConnected).toBe(true);
  });

  it.each([
    ['pro', 25],
    ['premium', 50],
  ])('lets a %s owner have %d people in the call at a time', async (tier, participantCount) => {
    const { roomId, member, absentMember } = await createCall({ tier, participantCount });
    expect(await getDenialCode(absentMember, roomId)).toBe('call_full');

    await member.socket.request({ type: 'media.leave', roomId });

    expect((await joinCallWithCleanup(absentMember, roomId)).media.isConnected).toBe(true);
  });

  it('refuses a new participant after the plan has lapsed', async () => {
    const { roomId, host, absentMember } = await createCall();

    await updateUser(server.db, host.user.id, { tier: 'free' });

    expect(await getDenialCode(absentMember, roomId)).toBe('plan_required');
  });

  it('lets a participant reconnect after the plan has lapsed', async () => {
    const { roomId, host, member } = await createCall();
    await updateUser(server.db, host.user.id, { tier: 'free' });

    member.close();

    expect((await joinCallWithCleanup(member.user, roomId)).media.isConnected).toBe(true);
  });
});
