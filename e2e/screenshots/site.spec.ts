import { createCityArchive } from '../../server/bench/map/createCityArchive.js';
import { getPlanCoordinates, seedSite } from '../../server/dev/seed/seedSite.js';
import { writeStreetArchive } from '../../server/test/streetArchives.js';
import { captureScreen, captureState } from '../support/captureScreen.js';
import { test } from '../support/chat.js';
import { dismissSheet } from '../support/dismissSheet.js';
import {
  dragSheetUp,
  getLocationOptions,
  openMap,
  pickSitePlan,
  selectLocationMode,
  sharePosition,
} from '../support/map.js';

const CENTER = { lat: 43.7712, lng: 11.2535 };
const CREW = [
  { displayName: 'Maya', ...getPlanCoordinates(CENTER, 410, 340), ageMin: 2 },
  { displayName: 'Theo', ...getPlanCoordinates(CENTER, 930, 840), ageMin: 14 },
];

test.use({
  serverOptions: { variables: { STREET_MAP_FILE: writeStreetArchive(createCityArchive()) } },
});

test('a festival site', async ({ server, openPhone }) => {
  const host = await server.createUser({ displayName: 'Alex' });
  const members = await Promise.all(
    CREW.map(({ displayName }) => server.createUser({ displayName })),
  );
  const room = await host.createRoom({ members });
  await seedSite(server.context, room.id, host.id, CENTER);
  await Promise.all(members.map((member, index) => sharePosition(member, room.id, CREW[index])));
  await members[0].post(`/rooms/${room.id}/meet-pins`, {
    label: 'Gate B',
    ...getPlanCoordinates(CENTER, 965, 330),
  });
  const phone = await openPhone(host, getLocationOptions(getPlanCoordinates(CENTER, 500, 800)));
  await openMap(phone, room);
  await selectLocationMode(phone, 'Exact');
  await captureState(phone, '© OpenStreetMap contributors', 'site');

  await phone.getButton('Maya, exact location').click();
  await captureScreen(phone, 'site-person');
  await phone.getButton('Close').click();
  await dragSheetUp(phone);
  await captureState(phone, 'Saved on this phone', 'site-list');
  await phone.getButton(/^Site plan/).click();
  await captureState(phone, 'Replace picture', 'site-plan-menu');
  await dismissSheet(phone);
  await phone.getButton(/^Gate A/).click();
  await captureState(phone, 'Edit', 'site-point');
  await phone.getButton('Edit').click();
  await captureScreen(phone, 'site-move-point');
});

test('adding a site', async ({ server, openPhone }) => {
  const host = await server.createUser();
  const room = await host.createRoom();
  const phone = await openPhone(host, getLocationOptions(CENTER));
  await openMap(phone, room);
  await phone.getButton('Centre on me').click();
  await phone.getButton(/^You, /).waitFor();
  await pickSitePlan(phone);
  for (const tool of ['Move', 'Rotate', 'Size', 'Map']) {
    await phone.page.getByLabel('Align the site plan').getByRole('tab', { name: tool }).click();
    await captureScreen(phone, `site-align-${tool.toLowerCase()}`);
  }
  await phone.getButton('Save plan').click();
  await phone.getButton('People on the map').click();
  await phone.getButton(/^Add a site point/).click();
  await phone.getButton('Next').click();
  await phone.getField('Label').fill('Crew entrance');
  await captureScreen(phone, 'site-new-point');
});
