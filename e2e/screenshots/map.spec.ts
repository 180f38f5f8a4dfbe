import { captureLoadingAndError, captureScreen, captureState } from '../support/captureScreen.js';
import { test } from '../support/chat.js';
import { dismissSheet } from '../support/dismissSheet.js';
import {
  getLocationOptions,
  longPressMap,
  openMap,
  selectLocationMode,
  sharePosition,
} from '../support/map.js';

const OWN_POSITION = { lat: -31.9505, lng: 115.8262 };
const CREW = [
  { displayName: 'Maya', lat: -31.9482, lng: 115.8338 },
  { displayName: 'Theo', lat: -31.9522, lng: 115.8165, ageMin: 14 },
  { displayName: 'Priya', lat: -31.9415, lng: 115.817, mode: 'approx' },
  {
    displayName: 'Maximiliana Featherstonehaugh-Cholmondel',
    lat: -31.9483,
    lng: 115.8339,
    ageMin: 2,
  },
];

async function openCrewMap(server, openPhone, serverUrl = server.url) {
  const user = await server.createUser({ displayName: 'Alex' });
  const members = await Promise.all(
    CREW.map(({ displayName }) => server.createUser({ displayName })),
  );
  const room = await user.createRoom({ members });
  await Promise.all(members.map((member, index) => sharePosition(member, room.id, CREW[index])));
  await members[0].post(`/rooms/${room.id}/meet-pins`, {
    label: 'Gate B',
    lat: -31.9402,
    lng: 115.8302,
  });
  const phone = await openPhone(user, { ...getLocationOptions(OWN_POSITION), serverUrl });
  await openMap(phone, room);
  await selectLocationMode(phone, 'Exact');
  await phone.getText('5 sharing location').waitFor();
  return phone;
}

async function changeZoom(phone, stepCount) {
  for (let step = 0; step < Math.abs(stepCount); step++) {
    await phone.getButton(stepCount > 0 ? 'Zoom in' : 'Zoom out').click();
    await phone.page.waitForTimeout(450);
  }
}

test('map at each zoom', async ({ server, openPhone }) => {
  const phone = await openCrewMap(server, openPhone);
  await captureScreen(phone, 'map');
  await phone.getButton('Centre on me').click();
  await captureScreen(phone, 'map-street');
  for (const [name, stepCount] of Object.entries({
    city: -5,
    state: -3,
    world: -6,
  })) {
    await changeZoom(phone, stepCount);
    await captureScreen(phone, `map-${name}`);
  }
});

test('a person north of a meeting point', async ({ server, openPhone }) => {
  const user = await server.createUser({ displayName: 'Alex' });
  const room = await user.createRoom();
  await user.post(`/rooms/${room.id}/meet-pins`, {
    label: 'Gate B',
    lat: OWN_POSITION.lat - 0.0015,
    lng: OWN_POSITION.lng,
  });
  const phone = await openPhone(user, getLocationOptions(OWN_POSITION));
  await openMap(phone, room);
  await selectLocationMode(phone, 'Approximate');
  await phone.getButton('Centre on me').click();
  await captureState(phone, 'Live · approx.', 'map-person-at-pin');
});

test('map sheets and no connection', async ({ server, openPhone, tcpProxy }) => {
  const phone = await openCrewMap(server, openPhone, tcpProxy.url);
  await phone.getButton('People on the map').click();
  await captureScreen(phone, 'map-people');
  await phone.getButton('People on the map').click();
  await phone.getButton(/^Ma.* and \d more$/).click();
  await captureScreen(phone, 'map-cluster');
  await phone.getButton('Close').click();
  await phone.getButton(/^Gate B/).click();
  await captureScreen(phone, 'map-pin');
  await phone.getButton('Remove point').click();
  await phone.getButton('Remove').waitFor();
  await captureScreen(phone, 'map-remove-pin');
  await dismissSheet(phone);
  await phone.getButton('Close').click();
  await phone.getButton('People on the map').click();
  await phone.getButton(/^Set a new meeting point/).click();
  await captureScreen(phone, 'map-place-pin');
  await longPressMap(phone);
  await phone.getField('Label').fill('Behind the north car park’s ticket booth');
  await captureScreen(phone, 'map-new-pin');
  await phone.getButton('Set meeting point').click();
  await phone.getButton(/^Meeting point: Behind/).waitFor();

  tcpProxy.setMode('offline');
  await phone.getText('Paused').waitFor();
  await captureScreen(phone, 'map-offline');
  await phone.page.reload();
  await phone.openRoom('Main Stage Crew');
  await phone.openTab('Map');
  await phone.getButton('Directions').waitFor();
  await phone.getText('Paused').waitFor();
  await captureScreen(phone, 'map-offline-launch');
  await selectLocationMode(phone, 'Off');
  await phone.getText('Not sent yet').waitFor();
  await captureScreen(phone, 'map-mode-queued');
});

test('map without positions', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const room = await user.createRoom();
  const phone = await openPhone(user);
  await phone.openRoom(room.name);
  await captureLoadingAndError(phone, '**/rooms/*/map', 'map', () => phone.openTab('Map'));
  await captureScreen(phone, 'map-empty');
  await phone.getButton('People on the map').click();
  await captureScreen(phone, 'map-people-empty');
  await phone.getButton('People on the map').click();
  await phone.getButton('Centre on me').click();
  await phone.getButton('Open Settings').waitFor();
  await captureScreen(phone, 'map-denied');
});
