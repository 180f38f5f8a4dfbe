import { findTablesContaining } from '../../server/test/findTablesContaining.js';
import { test } from '../support/encryption.js';
import { expect } from '../support/fixtures.js';
import { longPressMap, openMap, pickSitePlan } from '../support/map.js';

const LABEL = 'Crew entrance';

async function expectSite(phone) {
  const image = phone.page.getByTestId('site-plan').locator('img');
  await expect(phone.getButton(`Site point: ${LABEL}`)).toBeVisible();
  await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBe(2000);
}

test("an encrypted room's site reaches a later member", async ({
  server,
  encryptedRoom,
  openPhone,
  tcpProxy,
}) => {
  const { host, room, addMember } = encryptedRoom;
  const hostPhone = await openPhone(host);
  await openMap(hostPhone, room);
  await pickSitePlan(hostPhone);
  await hostPhone.getButton('Save plan').click();
  await hostPhone.getButton('Show everyone').click();
  await longPressMap(hostPhone);
  await hostPhone.getByRole('radio', 'Site point').click();
  await hostPhone.getField('Label').fill(LABEL);
  await hostPhone.getButton('Add point').click();
  await expectSite(hostPhone);

  const phone = await openPhone(await addMember(), { serverUrl: tcpProxy.url });
  await openMap(phone, room);

  await expectSite(phone);

  await test.step('the server holds only ciphertext', async () => {
    const { plan } = (await host.get(`/rooms/${room.id}/map`)).body.site;
    expect(plan).not.toHaveProperty('placement');
    expect(plan.image.mime).toBe('application/vnd.squelch.encrypted');
    expect(await findTablesContaining(server.db, LABEL)).toEqual([]);
  });

  await test.step('it shows after a restart without a connection', async () => {
    tcpProxy.setMode('offline');
    await phone.page.reload();
    await phone.openRoom(room.name);
    await phone.openTab('Map');
    await expectSite(phone);
  });
});

test('a drag moves the plan that a host is aligning', async ({ server, openPhone }) => {
  const host = await server.createUser();
  const room = await host.createRoom();
  await host.post(`/rooms/${room.id}/site-points`, { label: LABEL, lat: 43.77, lng: 11.25 });
  const phone = await openPhone(host);
  const { mouse } = phone.page;
  await openMap(phone, room);
  await pickSitePlan(phone);
  await phone.getButton('Move east').waitFor();

  await mouse.move(150, 300);
  await mouse.down();
  await mouse.move(250, 300, { steps: 10 });
  await mouse.up();
  await phone.getButton('Save plan').click();

  // 100 points at street zoom are 0.003° of longitude.
  await expect
    .poll(async () => (await host.get(`/rooms/${room.id}/map`)).body.site.plan?.placement.lng ?? 0)
    .toBeCloseTo(11.253, 3);
});
