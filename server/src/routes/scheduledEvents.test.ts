import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { findTablesContaining } from '../../test/findTablesContaining.js';
import { startTestServer } from '../../test/startTestServer.js';

const MINUTE_MS = 60_000;

let server, host, listener, room, path;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  host = await server.createUser({ tier: 'premium' });
  listener = await server.createUser();
  room = await host.createRoom({ mode: 'podium', members: [listener] });
  path = `/rooms/${room.id}/events`;
});

afterAll(() => server.stop());

function createInput(startsInMinutes = 60, endsInMinutes = startsInMinutes + 30) {
  const nowMs = server.clock.now().getTime();
  return {
    title: 'Soundcheck',
    startsAt: new Date(nowMs + startsInMinutes * MINUTE_MS).toISOString(),
    endsAt: new Date(nowMs + endsInMinutes * MINUTE_MS).toISOString(),
  };
}

async function createEvent(startsInMinutes?) {
  return (await host.post(path, createInput(startsInMinutes)).expect(201)).body;
}

function sendRsvp(event, answer) {
  return listener.put(`${path}/${event.id}/rsvp`, { answer });
}

/** Reads one event per page, so that every order is also a test of its cursor. */
async function listEvents(period = 'upcoming', cursor?) {
  const { body } = await listener.get(path).query({ period, cursor, limit: 1 }).expect(200);
  return body.items.concat(body.nextCursor ? await listEvents(period, body.nextCursor) : []);
}

async function listNotificationBodies(user) {
  return (await user.get('/notifications').expect(200)).body.items.map(item => item.body);
}

describe('scheduling', () => {
  it.each([
    ['ends before it starts', 60, 30, 'invalid_event_time'],
    ['ends when it starts', 60, 60, 'invalid_event_time'],
    ['is already over', -60, -30, 'event_ended'],
  ])('refuses an event that %s', async (_name, startsInMinutes, endsInMinutes, expectedCode) => {
    const response = await host.post(path, createInput(startsInMinutes, endsInMinutes));

    expect(response.body.error.code).toBe(expectedCode);
  });

  it('refuses a podium listener', async () => {
    expect((await listener.post(path, createInput())).status).toBe(403);
  });

  it('lists upcoming and past events, each nearest first', async () => {
    const [first, second, inProgress, last] = await Promise.all([10, 20, 50, 90].map(createEvent));

    server.clock.advance(60 * MINUTE_MS);

    expect(await listEvents('upcoming')).toMatchObject([{ id: inProgress.id }, { id: last.id }]);
    expect(await listEvents('past')).toMatchObject([{ id: second.id }, { id: first.id }]);
  });

  it('keeps the RSVPs of an edited event', async () => {
    const event = await createEvent();
    const input = { ...createInput(120), title: 'Late soundcheck' };
    await sendRsvp(event, 'maybe');

    await host.put(`${path}/${event.id}`, input).expect(204);

    expect(await listEvents()).toMatchObject([{ ...input, ownAnswer: 'maybe' }]);
  });

  it('removes a cancelled event', async () => {
    const event = await createEvent();

    await host.delete(`${path}/${event.id}`).expect(204);

    expect(await listEvents()).toEqual([]);
  });

  it("refuses a member who cancels another person's event", async () => {
    const event = await createEvent();

    expect((await listener.delete(`${path}/${event.id}`)).status).toBe(403);
  });
});

describe('an RSVP', () => {
  it('replaces the earlier answer', async () => {
    const event = await createEvent();

    await sendRsvp(event, 'yes');
    await sendRsvp(event, 'no');

    expect(await listEvents()).toMatchObject([{ rsvpCounts: { yes: 1, maybe: 0, no: 1 } }]);
  });

  it('is listed with its member, yes first', async () => {
    const event = await createEvent();
    await sendRsvp(event, 'maybe');
    const rsvpPath = `${path}/${event.id}/rsvps`;

    const firstPage = (await listener.get(rsvpPath).query({ limit: 1 })).body;
    const secondPage = (await listener.get(rsvpPath).query({ cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toMatchObject([{ answer: 'yes', user: { id: host.id } }]);
    expect(secondPage.items).toMatchObject([{ answer: 'maybe', user: { id: listener.id } }]);
  });

  it('stops counting when its member is removed', async () => {
    await sendRsvp(await createEvent(), 'maybe').expect(204);

    await host.post(`/rooms/${room.id}/moderation`, { action: 'remove', targetId: listener.id });

    expect((await host.get(path)).body.items[0].rsvpCounts.maybe).toBe(0);
  });

  it('is refused after the event has ended', async () => {
    const event = await createEvent();

    server.clock.advance(120 * MINUTE_MS);

    expect((await sendRsvp(event, 'yes')).body.error.code).toBe('event_ended');
  });
});

describe('an edit', () => {
  it('of the start notifies those who are going', async () => {
    const event = await createEvent();
    await sendRsvp(event, 'yes');

    await host.put(`${path}/${event.id}`, createInput(120)).expect(204);

    expect(await listNotificationBodies(listener)).toEqual(['New start time: Soundcheck']);
  });

  it('of the title notifies nobody', async () => {
    const { id, startsAt, endsAt } = await createEvent();
    await sendRsvp({ id }, 'yes');

    await host.put(`${path}/${id}`, { title: 'Line check', startsAt, endsAt }).expect(204);

    expect(await listNotificationBodies(listener)).toEqual([]);
  });
});

describe('a cancellation', () => {
  it.each([
    ['yes', ['Cancelled: Soundcheck']],
    ['maybe', ['Cancelled: Soundcheck']],
    ['no', []],
  ])('for the answer %s is %j', async (answer, expectedBodies) => {
    const event = await createEvent();
    await sendRsvp(event, answer);

    await host.delete(`${path}/${event.id}`).expect(204);

    expect(await listNotificationBodies(listener)).toEqual(expectedBodies);
  });

  it('replaces the notification of a new start', async () => {
    const event = await createEvent();
    await sendRsvp(event, 'yes');
    await host.put(`${path}/${event.id}`, createInput(120)).expect(204);

    await host.delete(`${path}/${event.id}`).expect(204);

    expect(await listNotificationBodies(listener)).toEqual(['Cancelled: Soundcheck']);
  });

  it('of a past event notifies nobody', async () => {
    const event = await createEvent();
    await sendRsvp(event, 'yes');
    server.clock.advance(120 * MINUTE_MS);

    await host.delete(`${path}/${event.id}`).expect(204);

    expect(await listNotificationBodies(listener)).toEqual([]);
  });

  it('leaves no title stored after its job has run', async () => {
    const { body: event } = await host.post(path, { ...createInput(), title: 'Farewell party' });
    await host.delete(`${path}/${event.id}`).expect(204);

    await server.runJob('deleteCancelledEvent', { roomId: room.id, eventId: event.id });

    expect(await findTablesContaining(server.db, 'Farewell party')).toEqual([]);
  });
});

describe('the reminder', () => {
  function runReminderJob({ id, roomId, startsAt }) {
    return server.runJob('sendEventReminder', { roomId, eventId: id, startsAt });
  }

  it.each([
    [120, 15],
    [10, 0],
  ])(
    'of an event moved to %i minutes from now is due %i minutes before it',
    async (startsInMinutes, expectedLeadMinutes) => {
      const event = await createEvent();
      const input = createInput(startsInMinutes);

      await host.put(`${path}/${event.id}`, input).expect(204);

      const { rows } = await server.db.execute(
        sql`select run_at from graphile_worker.jobs where key = ${`eventReminder:${event.id}`}`,
      );
      expect(new Date(input.startsAt) - new Date(rows[0].run_at)).toBe(
        expectedLeadMinutes * MINUTE_MS,
      );
    },
  );

  it.each([
    ['yes', ['Starting soon: Soundcheck']],
    ['maybe', ['Starting soon: Soundcheck']],
    ['no', []],
  ])('for the answer %s is %j', async (answer, expectedBodies) => {
    const event = await createEvent();
    await sendRsvp(event, answer);

    await runReminderJob(event);

    expect(await listNotificationBodies(listener)).toEqual(expectedBodies);
  });

  it('is not sent for the former start of a moved event', async () => {
    const event = await createEvent();
    await host.put(`${path}/${event.id}`, createInput(120)).expect(204);

    await runReminderJob(event);

    expect(await listNotificationBodies(host)).toEqual([]);
  });
});
