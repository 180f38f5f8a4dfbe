import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/startTestServer.js';
import { startUpgradedServer } from '../../../test/startUpgradedServer.js';
import { createTestChat } from '../../../test/TestChatMember.js';
import { locations } from '../../db/tables/map.js';
import { suspendAccount } from '../accounts/accountSuspension.js';

const HOUR_MS = 3_600_000;
const POSITION = { lat: 43.77, lng: 11.25, accuracyM: 5 };

const server = await startTestServer();
afterAll(() => server.stop());

const getTimestampIn = hours =>
  new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
const getRemainingHours = ({ locationExpiresAt }, { clock } = server) =>
  (Date.parse(locationExpiresAt) - clock.now().getTime()) / HOUR_MS;

async function startSharing(expiresAt) {
  const { roomId, host, member } = await createTestChat(server);
  async function setExpiry(expiresAt) {
    const path = `/rooms/${roomId}/location-mode`;
    return (await member.user.put(path, { mode: 'exact', expiresAt }).expect(200)).body;
  }
  const membership = await setExpiry(expiresAt);
  await member.sendEvent('loc.update', POSITION);
  return {
    host,
    member,
    membership,
    setExpiry,
    listLocations: async () => (await host.user.get(`/rooms/${roomId}/map`)).body.locations,
    countRows: () => server.db.$count(locations, eq(locations.roomId, roomId)),
  };
}

describe('the duration', () => {
  it('is 8 hours by default', async () => {
    const { membership } = await startSharing();

    expect(getRemainingHours(membership)).toBeCloseTo(8, 1);
  });

  it('is at most 8 hours, whatever the clock of the phone says', async () => {
    const { membership } = await startSharing(getTimestampIn(1000));

    expect(getRemainingHours(membership)).toBeCloseTo(8, 1);
  });

  it('has no end if the member asks for that', async () => {
    const sharing = await startSharing(null);
    server.clock.advance(9 * HOUR_MS);

    await server.runJob('endExpiredSharing');

    expect(await sharing.listLocations()).toMatchObject([POSITION]);
  });

  it('ends when the account is suspended', async () => {
    const sharing = await startSharing(null);

    await suspendAccount(server.context, sharing.member.user.id);

    expect(await sharing.countRows()).toBe(0);
  });

  it('can be extended without losing the position', async () => {
    const sharing = await startSharing(getTimestampIn(1));

    await sharing.setExpiry(getTimestampIn(8));
    server.clock.advance(2 * HOUR_MS);

    expect(await sharing.listLocations()).toMatchObject([POSITION]);
  });

  it('accompanies a forwarded position', async () => {
    const expiresAt = getTimestampIn(1);

    const { host } = await startSharing(expiresAt);

    expect(await host.socket.listEvents('loc.updated')).toMatchObject([
      { location: { expiresAt } },
    ]);
  });

  it('accompanies a listed position', async () => {
    const expiresAt = getTimestampIn(1);

    const sharing = await startSharing(expiresAt);

    expect(await sharing.listLocations()).toMatchObject([{ expiresAt }]);
  });

  it('does not start if the request arrives after its end', async () => {
    const { membership } = await startSharing(getTimestampIn(-1));

    expect(membership.locationMode).toBe('off');
  });
});

describe('after the end', () => {
  async function expireSharing() {
    const sharing = await startSharing(getTimestampIn(1));
    server.clock.advance(HOUR_MS);
    return sharing;
  }

  it('hides the stored position at once', async () => {
    const sharing = await expireSharing();

    expect(await sharing.listLocations()).toEqual([]);
  });

  it('forwards no new position', async () => {
    const { host, member } = await expireSharing();

    await member.sendEvent('loc.update', { ...POSITION, lat: 1 });

    expect(await host.socket.listEvents('loc.updated')).toMatchObject([{ location: POSITION }]);
  });

  it('does not bring the old position back when sharing starts again', async () => {
    const sharing = await expireSharing();

    await sharing.setExpiry(null);

    expect(await sharing.listLocations()).toEqual([]);
  });

  it('deletes the position', async () => {
    const sharing = await expireSharing();

    await server.runJob('endExpiredSharing');

    await sharing.host.socket.waitForEvent('loc.removed');
    expect(await sharing.countRows()).toBe(0);
  });

  it('tells the member', async () => {
    const { member } = await expireSharing();

    await server.runJob('endExpiredSharing');

    const { membership } = await member.socket.waitForEvent('membership.updated');
    expect(membership).toMatchObject({ locationMode: 'off', locationExpiresAt: null });
  });
});

it('ends a share of release 1.0 eight hours after the upgrade', async () => {
  const upgrade = await startUpgradedServer(async database => {
    const userId = await database.insertUser();
    const roomId = await database.insertRoom(await database.insertUser());
    await database.insertMembership(roomId, userId, { location_mode: 'exact' });
    return { roomId, userId };
  });
  const user = await upgrade.server.signInUser(upgrade.userId);

  const { membership } = (await user.get(`/rooms/${upgrade.roomId}`)).body;

  expect(membership.locationMode).toBe('exact');
  expect(getRemainingHours(membership, upgrade.server)).toBeCloseTo(8, 1);
});
