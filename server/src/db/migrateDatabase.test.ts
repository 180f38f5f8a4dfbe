import { generateKeyPairSync } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { waitForRecording } from '../../test/recordings.js';
import { startTestServer } from '../../test/startTestServer.js';
import manifest from '../../test/storedData/1.0/manifest.json' with { type: 'json' };
import responses from '../../test/storedData/1.0/responses.json' with { type: 'json' };
import { getStoredUser, STORED_RELEASE_OPTIONS } from '../../test/storedRelease.js';
import { jobs } from '../jobs/index.js';
import { hashSha256 } from '../lib/hash.js';

const HOUR_MS = 3_600_000;
const { roomIds } = manifest;

/** Applies the API changes that the changelog lists. */
function toCurrentFormat(path, body) {
  if (path !== '/rooms') {
    return body;
  }
  const items = body.items.map(({ replayEnabled, permissions, ...room }) => ({
    ...room,
    replayMinutes: replayEnabled ? 15 : 0,
    permissions: expect.arrayContaining(permissions),
  }));
  return { ...body, items };
}

describe('the data that release 1.0 wrote, after the upgrade and every cleanup job', () => {
  let server;
  const getUser = name => getStoredUser(server.url, name);

  beforeAll(async () => {
    server = await startTestServer({
      ...STORED_RELEASE_OPTIONS,
      integrations: { exportSigningKey: generateKeyPairSync('ed25519').privateKey },
    });
    for (const job of jobs.filter(({ schedule }) => schedule)) {
      await server.runJob(job.name);
    }
  });
  afterAll(() => server.stop());

  test.each(responses)('answers $path as before', async ({ userName, path, body }) => {
    const response = await getUser(userName).get(path).expect(200);

    expect(response.body).toMatchObject(toCurrentFormat(path, body));
  });

  test.each(Object.entries(manifest.fileHashes))('serves %s unchanged', async (path, hash) => {
    const response = await getUser('Alex').get(path).responseType('blob').expect(200);

    expect(hashSha256(response.body)).toBe(hash);
  });

  test.each(manifest.documentStates)('keeps $document.file.name on its stage', async state => {
    const socket = await getUser('Maya').connect();

    socket.send({ type: 'doc.sync', roomId: state.roomId });

    expect(await socket.waitForEvent('doc.state')).toMatchObject(state);
  });

  test('keeps the audio of a recording that was running', async () => {
    await getUser('Ines').post(`/rooms/${roomIds['Road Crew']}/recordings/stop`).expect(204);

    const { waveform } = await waitForRecording(getUser('Ines'), manifest.activeRecordingPath);

    expect(Math.max(...waveform)).toBeGreaterThan(0);
  });
});

describe('the day after the upgrade from release 1.0', () => {
  let server;
  const getUser = name => getStoredUser(server.url, name);

  beforeAll(async () => {
    server = await startTestServer(STORED_RELEASE_OPTIONS);
    // The stored event starts after 30 hours, and its reminder is the last job to become due.
    server.clock.advance(29.9 * HOUR_MS);
    await server.db.execute(sql`update graphile_worker._private_jobs set run_at = now()`);
  });
  afterAll(() => server.stop());

  test('an invite admits a new member', async () => {
    const response = await getUser('Ines').post(`/invites/${manifest.inviteCode}/accept`, {});

    expect(response.body).toMatchObject({ roomId: roomIds['Main Stage Crew'], status: 'active' });
  });

  test('an invite refuses a banned user', async () => {
    const response = await getUser('Sam').post(`/invites/${manifest.inviteCode}/accept`, {});

    expect(response.body.error.code).toBe('banned');
  });

  test("a room's password leads to its waiting room", async () => {
    const response = await getUser('Ines').post(`/rooms/${roomIds['Safety Briefing']}/join`, {
      password: manifest.roomPassword,
    });

    expect(response.body.status).toBe('waiting');
  });

  test('every queued job succeeds', async () => {
    const listJobs = async () =>
      (await server.db.execute(sql`select task_identifier from graphile_worker.jobs`)).rows;

    await expect.poll(listJobs).toEqual([]);
  });

  test("an event's reminder reaches the stored push token", async () => {
    await expect.poll(() => JSON.stringify(server.pushSender.alerts)).toContain('Evacuation drill');
  });
});
