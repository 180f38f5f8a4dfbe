import { expect, setUpSuite, test } from '../support/fixtures.js';
import {
  dragSheetUp,
  getLocationOptions,
  longPressMap,
  openMap,
  selectLocationMode,
  sharePosition,
} from '../support/map.js';
import { installRenderProbe } from '../support/renderProbe.js';

const POSITION = { lat: -31.9487654, lng: 115.8262345 };

async function createRoom(server) {
  const host = await server.createUser({ displayName: 'Alex' });
  const member = await server.createUser({ displayName: 'Priya' });
  return { host, member, room: await host.createRoom({ members: [member] }) };
}

test('others see an approximate location as a circle, not a point @acceptance-9', async ({
  server,
  openPhone,
}) => {
  const { host, member, room } = await createRoom(server);
  const sentData = [];
  const hostPhone = await openPhone(host);
  const memberPhone = await openPhone(member, {
    ...getLocationOptions(POSITION),
    prepare(page) {
      page.on('request', request => sentData.push(request.url(), request.postData()));
      page.on('websocket', socket => socket.on('framesent', frame => sentData.push(frame.payload)));
    },
  });
  await Promise.all([openMap(hostPhone, room), openMap(memberPhone, room)]);

  await selectLocationMode(memberPhone, 'Approximate');

  await expect(hostPhone.getButton('Priya, approximate location')).toBeVisible();
  const circle = hostPhone.page.getByTestId('approximate-area');
  await expect.poll(async () => (await circle.boundingBox()).width).toBeGreaterThan(200);
  await expect(hostPhone.page.getByTestId('exact-point')).toHaveCount(0);

  await test.step('the exact coordinates reached no request', () => {
    expect(sentData.join()).toContain('loc.update');
    expect(sentData.join()).not.toMatch(/31\.94876|115\.82623/);
  });
});

test.describe('a pin that a member drops with a long press', () => {
  let hostPhone, memberPhone;

  setUpSuite(async ({ server, openPhone }) => {
    const { host, member, room } = await createRoom(server);
    [hostPhone, memberPhone] = await Promise.all([openPhone(host), openPhone(member)]);
    await Promise.all([openMap(hostPhone, room), openMap(memberPhone, room)]);

    await longPressMap(memberPhone);
    await memberPhone.getField('Label').fill('Gate B');
    await memberPhone.getButton('Set meeting point').click();
  });

  test('opens in the maps app', async () => {
    const dialogMessages = [];
    hostPhone.page.on('dialog', dialog => {
      dialogMessages.push(dialog.message());
      return dialog.accept();
    });

    await hostPhone.getButton('Directions').click();

    await expect.poll(() => dialogMessages.join()).toContain('Gate B');
  });

  test('can be removed by a host', async () => {
    await hostPhone.getButton('Meeting point: Gate B').click();
    await hostPhone.getButton('Remove point').click();
    await hostPhone.getButton('Remove').click();

    await expect(memberPhone.getText('Set a meeting point')).toBeVisible();
  });
});

test('dragging the sheet up lists the people', async ({ server, openPhone }) => {
  const { host, member, room } = await createRoom(server);
  await sharePosition(member, room.id, POSITION);
  const phone = await openPhone(host);
  await openMap(phone, room);

  await dragSheetUp(phone);

  await expect(phone.getButton(/^Priya .* just now$/)).toBeInViewport();
});

test('a phone without location access shows the others only', async ({ server, openPhone }) => {
  const { host, member, room } = await createRoom(server);
  await sharePosition(member, room.id, { ...POSITION, ageMin: 14 });
  const phone = await openPhone(host);
  await openMap(phone, room);

  await selectLocationMode(phone, 'Exact');

  await expect(phone.getText(/^Location access is off/)).toBeVisible();
  await expect(phone.getButton(/^Priya, exact location, 1\d min ago$/)).toBeVisible();
  await expect(phone.page.getByTestId('exact-point')).toHaveCount(1);
});

test.describe('the map zooms in', () => {
  let phone;
  const getRadius = async () =>
    Number(await phone.page.getByTestId('approximate-area').getAttribute('r'));

  setUpSuite(async ({ server, openPhone }) => {
    const { host, member, room } = await createRoom(server);
    await sharePosition(member, room.id, { ...POSITION, mode: 'approx' });
    phone = await openPhone(host, { hasTouch: true });
    await openMap(phone, room);
    await expect.poll(getRadius).toBeGreaterThan(100);
  });

  test('on a double tap', async () => {
    const initialRadius = await getRadius();

    await phone.page.mouse.dblclick(100, 260);

    await expect.poll(getRadius).toBeCloseTo(2 * initialRadius);
  });

  test('on a pinch', async () => {
    const initialRadius = await getRadius();

    const session = await phone.page.context().newCDPSession(phone.page);
    for (let spread = 20; spread <= 120; spread += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: spread === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { x: 160 - spread, y: 260 },
          { x: 160 + spread, y: 260 },
        ],
      });
    }

    await expect.poll(getRadius).toBeGreaterThan(1.5 * initialRadius);
  });
});

test('panning with 100 markers causes no render per frame', async ({ server, openPhone }) => {
  const frameCount = 90;
  const host = await server.createUser({ tier: 'pro' });
  const members = await Promise.all(Array.from({ length: 99 }, () => server.createUser()));
  const room = await host.createRoom({ members });
  await Promise.all(
    members.map((member, index) =>
      sharePosition(member, room.id, {
        lat: POSITION.lat + Math.floor(index / 9) / 500,
        lng: POSITION.lng + (index % 9) / 500,
      }),
    ),
  );
  await host.post(`/rooms/${room.id}/meet-pins`, {
    label: 'Gate B',
    lat: POSITION.lat + 0.011,
    lng: POSITION.lng + 0.007,
  });
  const phone = await openPhone(host, { prepare: page => page.addInitScript(installRenderProbe) });
  const { page } = phone;
  await openMap(phone, room);
  const pinMarker = phone.getButton('Meeting point: Gate B');
  const getCommitCount = () => page.evaluate(() => window.renderProbe.commitCount);
  await expect.poll(() => server.context.relay.getStats()).toMatchObject([{ peerCount: 1 }]);
  await (await pinMarker.elementHandle()).waitForElementState('stable');
  await page.mouse.move(4, 140);
  await page.mouse.down();
  await page.mouse.move(50, 140, { steps: 2 });
  const initialLeft = (await pinMarker.boundingBox()).x;
  const initialCommitCount = await getCommitCount();

  for (let frame = 1; frame <= frameCount; frame++) {
    await page.mouse.move(50 + 2 * frame, 140);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  expect((await pinMarker.boundingBox()).x).toBeGreaterThan(initialLeft + 150);
  expect(initialCommitCount).toBeGreaterThan(0);
  // The count includes the rest of the app, such as its clocks.
  expect((await getCommitCount()) - initialCommitCount).toBeLessThan(frameCount / 5);
});
