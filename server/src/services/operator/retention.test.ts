import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';
import { eq, sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import { createNumberedFrames } from '../../../dev/opusFrames.js';
import { storePastTurn } from '../../../dev/storePastTurn.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { sessions, suspendedEmails } from '../../db/tables/auth.js';
import { invites } from '../../db/tables/invites.js';
import { moderationLog } from '../../db/tables/moderation.js';
import { operatorLog } from '../../db/tables/operatorLog.js';
import { reports } from '../../db/tables/reports.js';
import { turns } from '../../db/tables/turns.js';
import { RETENTION_DAYS } from './retention.js';

const DAY_MS = 86_400_000;

const server = await startTestServer();
afterAll(() => server.stop());

const getPastTime = dayCount => subDays(server.clock.now(), dayCount);
const pruneRecords = () => server.runJob('pruneRecords');

async function createRoom(settings) {
  const [host, member] = await Promise.all([
    server.createUser({ tier: 'pro' }),
    server.createUser(),
  ]);
  const { id: roomId } = await host.createRoom({ ...settings, members: [member] });
  const listItems = async (user, path) =>
    (await user.get(`/rooms/${roomId}/${path}`).expect(200)).body.items;
  return { host, member, roomId, listItems };
}

const reportFields = { reason: 'spam', details: '', createdAt: new Date(0) };

it.each([
  [
    'turns',
    turns,
    'startedAt',
    (roomId, speakerId) => ({ roomId, speakerId, endedAt: new Date() }),
  ],
  ['expiredInvites', invites, 'expiresAt', roomId => ({ roomId, code: randomUUID() })],
  [
    'replacedSessions',
    sessions,
    'replacedAt',
    (_roomId, userId) => ({ userId, tokenHash: randomUUID() }),
  ],
  ['suspendedEmails', suspendedEmails, 'createdAt', () => ({ emailHash: randomUUID() })],
  ['resolvedReports', reports, 'resolvedAt', roomId => ({ roomId, ...reportFields })],
  ['moderationLog', moderationLog, 'at', roomId => ({ roomId, action: 'mute' })],
  [
    'operatorLog',
    operatorLog,
    'finishedAt',
    () => ({ command: { name: 'suspend' }, operatorName: 'root' }),
  ],
])(
  'deletes %s after their retention time, and no sooner',
  async (name, table, timeField, createFields) => {
    const { roomId, host } = await createRoom();
    const times = [1, -1].map(dayCount => getPastTime(RETENTION_DAYS[name] + dayCount));
    await server.db.insert(table).values(
      times.map(time => ({
        createdAt: new Date(0),
        ...createFields(roomId, host.id),
        [timeField]: time,
      })),
    );

    await pruneRecords();

    const rowCounts = times.map(time => server.db.$count(table, eq(table[timeField], time)));
    expect(await Promise.all(rowCounts)).toEqual([0, 1]);
  },
);

it('deletes an old job only if it has no attempts left', async () => {
  for (const attemptCount of [1, 2]) {
    await server.db.execute(sql`
      select graphile_worker.reschedule_jobs(
        array[(graphile_worker.add_job('unknownJob', max_attempts => 2)).id],
        run_at => ${new Date(0)}, attempts => ${attemptCount})`);
  }

  await pruneRecords();

  const { rows } = await server.db.execute(
    sql`select attempts from graphile_worker.jobs where task_identifier = 'unknownJob'`,
  );
  expect(rows).toEqual([{ attempts: 1 }]);
});

it('calls a revoked invite expired for 30 days, then forgets it', async () => {
  const { host, roomId } = await createRoom();
  const guest = await server.createUser();
  const { id, code } = await host.createInvite(roomId);
  await host.delete(`/rooms/${roomId}/invites/${id}`).expect(204);

  await pruneRecords();
  await guest.post(`/invites/${code}/accept`, {}).expect(410);

  server.clock.advance(31 * DAY_MS);
  await pruneRecords();
  await guest.post(`/invites/${code}/accept`, {}).expect(404);
});

describe('pruning keeps', () => {
  it('the oldest missed turn of Replay', async () => {
    const { host, member, roomId, listItems } = await createRoom({ replayMinutes: 720 });
    await storePastTurn(server.context, {
      roomId,
      speakerId: host.id,
      frames: createNumberedFrames(50),
      ageMinutes: 710,
      missedByIds: [member.id],
    });
    const [expectedTurn] = await listItems(member, 'turns');

    await pruneRecords();

    expect(await listItems(member, 'turns')).toStrictEqual([expectedTurn]);
  });

  it('the old invites that Host tools lists, also exhausted ones', async () => {
    const { host, roomId, listItems } = await createRoom();
    await host.createInvite(roomId, { maxUses: 1 });
    await server.db
      .update(invites)
      .set({ createdAt: new Date(0), uses: 1 })
      .where(eq(invites.roomId, roomId));

    await pruneRecords();

    expect(await listItems(host, 'invites')).toHaveLength(2);
  });

  it('an old report that is still open', async () => {
    const { host, roomId, listItems } = await createRoom();
    await server.db.insert(reports).values({ roomId, ...reportFields });

    await pruneRecords();

    expect(await listItems(host, 'reports')).toHaveLength(1);
  });

  it('an old removal that bars the person from an invite that still works', async () => {
    const { host, member, roomId } = await createRoom();
    const { id, code } = await host.createInvite(roomId);
    await host.moderateMember(roomId, 'remove', member);
    await server.db
      .update(invites)
      .set({ createdAt: getPastTime(500) })
      .where(eq(invites.id, id));
    await server.db
      .update(moderationLog)
      .set({ at: getPastTime(400) })
      .where(eq(moderationLog.roomId, roomId));

    await pruneRecords();

    await member.post(`/invites/${code}/accept`, {}).expect(410);
  });
});

it('states every retention time on the privacy page', async () => {
  const { text } = await supertest(server.url).get('/privacy').expect(200);

  Object.values(RETENTION_DAYS).forEach(dayCount => expect(text).toContain(`${dayCount} days`));
  expect(text).not.toMatch(/undefined|NaN/);
});
