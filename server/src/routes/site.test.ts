import { afterAll, describe, expect, it } from 'vitest';

import { createFirstRoomKey, getRoomKeys } from '../../test/roomKeys.js';
import { startTestServer } from '../../test/startTestServer.js';
import { uploadImage } from '../../test/uploadImage.js';
import { updateMembership } from '../repositories/memberships.js';
import { deleteAccount } from '../services/accounts/accountDeletion.js';
import { MAX_SITE_POINT_COUNT } from '../services/map/sites.js';

const PLACEMENT = { lat: 43.77, lng: 11.25, sizeM: 800, rotationDeg: 12 };
const POINT = { lat: 43.77, lng: 11.25, label: 'Gate B' };

const server = await startTestServer();
afterAll(() => server.stop());

async function createRoom(settings = {}) {
  const host = await server.createUser({ tier: 'premium' });
  const member = await server.createUser();
  const { id: roomId } = await host.createRoom({ ...settings, members: [member] });
  const path = `/rooms/${roomId}`;
  return {
    roomId,
    host,
    member,
    path,
    setPlan: (imageUrl, placement = PLACEMENT, user = host) =>
      user.put(`${path}/site-plan`, { imageUrl, placement }),
    addPoint: () => host.post(`${path}/site-points`, POINT),
    getSite: async () => (await host.get(`${path}/map`).expect(200)).body.site,
  };
}

async function createRoomWithPlan() {
  const room = await createRoom();
  const imageUrl = await uploadImage(room.host);
  await room.setPlan(imageUrl).expect(200);
  return { ...room, imageUrl };
}

describe('a site plan', () => {
  it('has an image that members can download', async () => {
    const { member, getSite } = await createRoomWithPlan();

    await member.get((await getSite()).plan.image.url).expect(200);
  });

  it('keeps its image when it is aligned again', async () => {
    const { setPlan, getSite, imageUrl } = await createRoomWithPlan();
    const placement = { ...PLACEMENT, rotationDeg: -40 };

    await setPlan(imageUrl, placement).expect(200);

    expect((await getSite()).plan).toMatchObject({ image: { url: imageUrl }, placement });
  });

  it('deletes the image that it replaces', async () => {
    const { host, setPlan, imageUrl } = await createRoomWithPlan();

    await setPlan(await uploadImage(host)).expect(200);

    await host.get(imageUrl).expect(404);
  });

  it('stays when its replacement is not an image', async () => {
    const { host, setPlan, getSite, imageUrl } = await createRoomWithPlan();
    const { body: file } = await host.uploadFile(Buffer.from('Gate B'), 'plan.txt');

    const response = await setPlan(file.url);

    expect(response.body.error.code).toBe('invalid_image');
    expect((await getSite()).plan.image.url).toBe(imageUrl);
  });

  it('leaves the points when it is removed', async () => {
    const { host, path, addPoint, getSite } = await createRoomWithPlan();
    await addPoint();

    await host.delete(`${path}/site-plan`).expect(200);

    expect(await getSite()).toMatchObject({ plan: null, points: [POINT] });
  });

  it('outlasts the account of the co-host who added it', async () => {
    const { roomId, member, setPlan, getSite } = await createRoom();
    await updateMembership(server.db, roomId, member.id, { role: 'cohost' });
    await setPlan(await uploadImage(member), PLACEMENT, member).expect(200);

    await deleteAccount(server.context, member.id, { deleteMessages: true });

    expect((await getSite()).plan).toMatchObject({ placement: PLACEMENT });
  });
});

describe('a site point', () => {
  it('reaches the members', async () => {
    const { member, addPoint } = await createRoom();
    const socket = await member.connect();

    await addPoint().expect(201);

    expect((await socket.waitForEvent('site.changed')).site.points).toMatchObject([POINT]);
  });

  it("does not reach a podium's listeners", async () => {
    const { member, addPoint } = await createRoom({ mode: 'podium' });
    const socket = await member.connect();

    await addPoint().expect(201);

    expect(await socket.listEvents('site.changed')).toEqual([]);
  });

  it('is refused above the limit', async () => {
    const { addPoint } = await createRoom();
    for (let count = 0; count < MAX_SITE_POINT_COUNT; count++) {
      await addPoint().expect(201);
    }

    expect((await addPoint()).body.error.code).toBe('too_many_site_points');
  });

  it('replaces the point that was edited', async () => {
    const { host, path, addPoint, getSite } = await createRoom();
    const [point] = (await addPoint()).body.points;
    const editedPoint = { ...POINT, label: 'Gate C' };

    await host.post(`${path}/site-points?replacedPointId=${point.id}`, editedPoint).expect(201);

    expect((await getSite()).points).toMatchObject([editedPoint]);
  });

  it('cannot be replaced through another room', async () => {
    const [room, otherRoom] = await Promise.all([createRoom(), createRoom()]);
    const [point] = (await otherRoom.addPoint()).body.points;

    await room.host.post(`${room.path}/site-points?replacedPointId=${point.id}`, POINT).expect(404);
  });

  it('cannot be removed through another room', async () => {
    const [room, otherRoom] = await Promise.all([createRoom(), createRoom()]);
    const [point] = (await otherRoom.addPoint()).body.points;

    await room.host.delete(`${room.path}/site-points/${point.id}`).expect(404);
  });
});

describe('an encrypted room', () => {
  it('refuses a plan or point in plaintext', async () => {
    const { host, setPlan, addPoint } = await createRoom({ encrypted: true });

    await setPlan(await uploadImage(host)).expect(400);
    await addPoint().expect(400);
  });

  it('offers the plan and the points for key grants', async () => {
    const { host, roomId, path, getSite } = await createRoom({ encrypted: true });
    const content = await createFirstRoomKey(host, roomId);
    const imageUrl = await uploadImage(host);
    await host.put(`${path}/encrypted-site-plan`, { imageUrl, ...content }).expect(200);
    await host.post(`${path}/encrypted-site-points`, content).expect(201);

    const { grantableItems } = (await host.get(`${path}/keys`)).body;

    const { plan, points } = await getSite();
    expect(grantableItems).toMatchObject([{ id: plan.id }, { id: points[0].id }]);
  });

  it('synchronizes the room’s keys after a new point', async () => {
    const { host, roomId, path } = await createRoom({ encrypted: true });
    const content = await createFirstRoomKey(host, roomId);
    const { version } = await getRoomKeys(host, roomId);
    await host.post(`${path}/encrypted-site-points`, content).expect(201);

    const { body } = await host.post('/sync', { keys: { [roomId]: { version, afterEpoch: 1 } } });

    expect(body.keys).toMatchObject({
      [roomId]: { grantableItems: [{ envelope: content.envelope }] },
    });
  });
});
