import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createNumberedFrames, encodeSamples, encodeTone } from '../../../dev/opusFrames.js';
import { storePastTurn } from '../../../dev/storePastTurn.js';
import { createRange, createWalkieRoom, joinWalkieRoom } from '../../../test/createWalkieRoom.js';
import { startAiServer } from '../../../test/startAiServer.js';
import { startServerProcess } from '../../../test/startServerProcess.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { startUpgradedServer } from '../../../test/startUpgradedServer.js';
import { insertBlock } from '../../repositories/blocks.js';
import { findReplayTurn } from '../../repositories/replayTurns.js';
import { updateUser } from '../../repositories/users.js';

const aiServer = await startAiServer();
const server = await startTestServer({ integrations: aiServer.clients });
beforeEach(aiServer.reset);
afterAll(() => server.stop().then(aiServer.stop));

const JOB_TIMEOUT = { timeout: 20_000 };

async function listTurns({ user, roomId }, query = {}) {
  return (await user.get(`/rooms/${roomId}/turns`).query(query).expect(200)).body.items;
}

async function listFiles(turnId) {
  const { MEDIA_DIRECTORY } = server.context.config;
  const names = await readdir(MEDIA_DIRECTORY, { recursive: true });
  return names.filter(name => name.includes(turnId)).map(name => path.join(MEDIA_DIRECTORY, name));
}

/** The member speaks one turn. */
async function createSpokenTurn(
  { tier = 'pro', frames = createNumberedFrames(10), ...settings } = {},
  targetServer = server,
) {
  const room = await createWalkieRoom(targetServer, {
    replayMinutes: 720,
    hostFields: { tier },
    ...settings,
  });
  const turnId = await room.member.sendTurn(frames);
  await room.host.socket.waitForEvent('replay.updated');
  const updateRoom = update => room.host.user.patch(`/rooms/${room.roomId}`, update).expect(200);
  return { ...room, turnId, updateRoom };
}

/** The host's turns are on disk only. */
async function createPastTurns(agesMinutes, frameCount = 10) {
  const room = await createWalkieRoom(server, { replayMinutes: 720, hostFields: { tier: 'pro' } });
  const turnIds = [];
  for (const [index, ageMinutes] of agesMinutes.entries()) {
    const frames = createNumberedFrames(frameCount, index * frameCount);
    const turn = { roomId: room.roomId, speakerId: room.host.user.id, frames, ageMinutes };
    turnIds.push(
      await storePastTurn(server.context, { ...turn, missedByIds: [room.member.user.id] }),
    );
  }
  const startReplay = () =>
    room.member.socket.request({ type: 'replay.start', roomId: room.roomId, turnIds });
  return { ...room, turnIds, startReplay };
}

describe('the setting', () => {
  it('denies 12 hours to a new room of a free owner', async () => {
    const host = await server.createUser();

    const { body } = await host.post('/rooms', {
      name: 'Crew',
      mode: 'walkie',
      replayMinutes: 720,
    });

    expect(body).toMatchObject({ error: { code: 'plan_required' } });
  });

  it.each([
    ['free', {}, 'plan_required'],
    ['pro', { encrypted: true }, 'forbidden'],
  ])('denies a change to 12 hours on tier %s with %j', async (tier, settings, code) => {
    const host = await server.createUser({ tier });
    const { id } = await host.createRoom(settings);

    const { body } = await host.patch(`/rooms/${id}`, { replayMinutes: 720 });

    expect(body).toMatchObject({ error: { code } });
  });

  it('keeps the choices of release 1.0', async () => {
    const { server: upgradedServer, userId } = await startUpgradedServer(async database => {
      const ownerId = await database.insertUser();
      await database.insertRoom(ownerId, { name: 'On', replay_enabled: true });
      await database.insertRoom(ownerId, { name: 'Off', replay_enabled: false });
      return { userId: ownerId };
    });

    const { body } = await (await upgradedServer.signInUser(userId)).get('/rooms');

    expect(Object.fromEntries(body.items.map(room => [room.name, room.replayMinutes]))).toEqual({
      On: 15,
      Off: 0,
    });
  });

  it('stores no new file after the plan has lapsed, and keeps the earlier one', async () => {
    const { host, member, turnId } = await createSpokenTurn();
    await updateUser(server.db, host.user.id, { tier: 'free' });

    const laterTurnId = await member.sendTurn(createNumberedFrames(10));

    await expect.poll(() => listTurns(host)).toHaveLength(2);
    expect([await listFiles(turnId), await listFiles(laterTurnId)]).toEqual([
      [expect.any(String)],
      [],
    ]);
  });

  it('keeps only the last 15 minutes after a change to that', async () => {
    const { roomId, host, turnId, updateRoom } = await createSpokenTurn();
    const frames = createNumberedFrames(10);
    const oldTurnId = await storePastTurn(server.context, {
      roomId,
      speakerId: host.user.id,
      frames,
      ageMinutes: 16,
    });

    await updateRoom({ replayMinutes: 15 });

    expect(await listTurns(host)).toMatchObject([{ id: turnId }]);
    expect(await findReplayTurn(server.db, oldTurnId)).toBeUndefined();
    await expect
      .poll(() => Promise.all([turnId, oldTurnId].map(listFiles)), JOB_TIMEOUT)
      .toEqual([[], []]);
  });
});

describe('the timeline', () => {
  it('pages from the newest turn to the oldest', async () => {
    const { roomId, member, turnIds } = await createPastTurns([300, 200, 100]);

    const { body } = await member.user.get(`/rooms/${roomId}/turns?limit=2`);
    const lastPage = await listTurns(member, { cursor: body.nextCursor });

    expect([...body.items, ...lastPage].map(turn => turn.id)).toEqual(turnIds.toReversed());
  });

  it('withholds the turns from before a member joined', async () => {
    const { roomId, host } = await createPastTurns([100]);
    const user = await server.createUser();

    await user.post(`/invites/${(await host.user.createInvite(roomId)).code}/accept`, {});

    expect(await listTurns({ user, roomId })).toEqual([]);
  });

  it('hides the turns of a blocked speaker', async () => {
    const { host, member } = await createPastTurns([100]);

    await insertBlock(server.db, member.user.id, host.user.id);

    expect(await listTurns(member)).toEqual([]);
  });

  it('omits a turn whose only copy has left the memory', async () => {
    const { roomId, host, turnId } = await createSpokenTurn({ replayMinutes: 15 });

    server.context.relay.discardReplayTurns({ roomId, turnIds: [turnId] });

    expect(await listTurns(host)).toEqual([]);
  });
});

describe('a turn on disk', () => {
  it('stays in memory only while the disk is full', async () => {
    vi.spyOn(server.context.storage, 'getFreeBytes').mockResolvedValueOnce(0);

    const { host, turnId } = await createSpokenTurn();

    expect(await listFiles(turnId)).toEqual([]);
    expect(await listTurns(host)).toHaveLength(1);
  });

  it('plays whole and in order with the others', async () => {
    const { member, startReplay } = await createPastTurns([300, 200, 100]);

    await startReplay();

    await expect.poll(() => member.frameNumbers, JOB_TIMEOUT).toEqual(createRange(30));
  });

  it('resumes where a live turn interrupted it', async () => {
    const { host, member, startReplay } = await createPastTurns([100], 250);
    await startReplay();
    await expect.poll(() => member.frameNumbers.length).toBeGreaterThan(5);

    await host.sendTurn(createNumberedFrames(5, 1000));

    const playback = await member.socket.waitForEvent(
      'playback.started',
      event => event.positionMs > 0,
    );
    expect(playback).toMatchObject({
      kind: 'replay',
      positionMs: 20 * member.frameNumbers.indexOf(1000),
    });
  });

  it('waits for a turn that is already open', async () => {
    const { host, member, startReplay } = await createPastTurns([100]);
    await host.takeTurn();

    await startReplay();
    host.media.sendFrames(createNumberedFrames(5, 1000));
    await host.releaseTurn();

    await expect
      .poll(() => member.frameNumbers, JOB_TIMEOUT)
      .toEqual([...createRange(5, 1000), ...createRange(10)]);
  });

  it('does not count as delivered if its file is gone', async () => {
    const { member, turnIds, startReplay } = await createPastTurns([100]);
    await rm((await listFiles(turnIds[0]))[0]);

    await startReplay();

    expect(await member.socket.waitForEvent('playback.ended')).toMatchObject({
      outcome: 'partial',
    });
  });

  it('can be played as a missed turn hours later', async () => {
    const { roomId, member } = await createPastTurns([700]);

    member.socket.send({ type: 'receipt.sync', roomId });

    expect((await member.socket.waitForEvent('receipt.missed')).turns).toMatchObject([
      { isReplayable: true },
    ]);
  });

  it('survives a crash of the server', { timeout: 90_000 }, async () => {
    const serverProcess = await startServerProcess();
    onTestFinished(() => serverProcess.stop());
    const { roomId, host, turnId } = await createSpokenTurn({}, serverProcess);

    await serverProcess.restart();

    const listener = await joinWalkieRoom(host.user, roomId);
    await listener.socket.request({ type: 'replay.start', roomId, turnIds: [turnId] });
    await expect.poll(() => listener.frameNumbers).toEqual(createRange(10));
  });

  it('expires after 12 hours', async () => {
    const { member, turnIds } = await createPastTurns([721, 719]);
    expect(await listTurns(member)).toMatchObject([{ id: turnIds[1] }]);

    await server.runJob('deleteExpiredReplayTurns');

    expect(await Promise.all(turnIds.map(listFiles))).toEqual([[], [expect.any(String)]]);
    expect(await findReplayTurn(server.db, turnIds[0])).toBeUndefined();
  });

  it.each([
    ['its speaker is removed', room => room.moderateMember('remove')],
    ['its speaker is banned', room => room.moderateMember('ban')],
    ['its speaker deletes the account', room => room.member.user.delete('/me').expect(204)],
    ['the room is deleted', room => room.host.user.delete(`/rooms/${room.roomId}`).expect(204)],
    ['Replay is turned off', room => room.updateRoom({ replayMinutes: 0 })],
  ])('leaves the database, the disk and the memory when %s', async (_name, applyChange) => {
    const room = await createSpokenTurn();
    const listCopies = async () =>
      [
        (await findReplayTurn(server.db, room.turnId)) ?? [],
        await listFiles(room.turnId),
        await server.context.relay.listReplayableTurnIds(room.roomId),
      ].flat();
    expect(await listCopies()).toHaveLength(3);

    await applyChange(room);

    await expect.poll(listCopies, JOB_TIMEOUT).toEqual([]);
  });
});

describe('a transcript', () => {
  const premium = { tier: 'premium', frames: encodeTone(500, 1000) };
  const pollTurn = member => expect.poll(async () => (await listTurns(member))[0], JOB_TIMEOUT);

  it('comes from memory with the 15-minute setting', async () => {
    const { host, turnId } = await createSpokenTurn({ ...premium, replayMinutes: 15 });

    await pollTurn(host).toMatchObject({ transcriptState: 'ready', transcript: '500 Hz for 1 s' });
    expect(await listFiles(turnId)).toEqual([]);
  });

  it('is empty for silence, which the model never gets', async () => {
    const { host } = await createSpokenTurn({
      ...premium,
      frames: encodeSamples(new Int16Array(48_000)),
    });

    await pollTurn(host).toMatchObject({ transcriptState: 'ready', transcript: '' });
  });

  it('does not delay the audio while the model is slow', async () => {
    const modelRequest = new Promise(resolve => {
      aiServer.interceptors.transcription = (_response, sendReply) => resolve(sendReply);
    });
    const { roomId, host, turnId } = await createSpokenTurn(premium);
    const sendReply = await modelRequest;

    await host.socket.request({ type: 'replay.start', roomId, turnIds: [turnId] });
    await host.socket.waitForEvent('playback.started', event => event.kind === 'replay');
    expect(await listTurns(host)).toMatchObject([{ transcriptState: 'pending' }]);

    sendReply();
    await pollTurn(host).toMatchObject({ transcript: '500 Hz for 1 s' });
  });

  it('has no text while the model loads, and gets it on a later attempt', async () => {
    aiServer.interceptors.transcription = response => response.sendStatus(503);
    const { host } = await createSpokenTurn(premium);
    await pollTurn(host).toMatchObject({ transcriptState: 'delayed', transcript: null });

    aiServer.reset();

    await pollTurn(host).toMatchObject({ transcript: '500 Hz for 1 s' });
  });

  it('is not made for a speaker without consent', async () => {
    aiServer.interceptors.transcription = response => response.sendStatus(503);
    const { host, member } = await createSpokenTurn(premium);

    await member.user.patch('/me', { aiConsent: false }).expect(200);

    await pollTurn(host).toMatchObject({ transcriptState: 'consent_required', transcript: null });
  });

  it('gets no further attempt once the relay has lost the audio', async () => {
    aiServer.interceptors.transcription = response => response.sendStatus(400);
    const { roomId, host, turnId } = await createSpokenTurn({ ...premium, replayMinutes: 15 });
    await pollTurn(host).toMatchObject({ transcriptState: 'failed' });
    await server.context.roomRouter.runCommand('discardReplayTurns', roomId, [turnId]);

    await server.runJob('transcribeTurn', { turnId });

    expect(await findReplayTurn(server.db, turnId)).toMatchObject({ transcriptState: null });
  });

  it.each([{ tier: 'pro' }, { tier: 'premium', aiEnabled: false }])(
    'is not made with %j',
    async settings => {
      const { host } = await createSpokenTurn(settings);

      expect(await listTurns(host)).toMatchObject([{ transcriptState: null }]);
    },
  );
});
