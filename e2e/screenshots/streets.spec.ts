import { createCityArchive } from '../../server/bench/map/createCityArchive.js';
import { writeStreetArchive } from '../../server/test/streetArchives.js';
import { captureState } from '../support/captureScreen.js';
import { test } from '../support/chat.js';
import { getLocationOptions, openMap } from '../support/map.js';
import { openSetting } from '../support/settings.js';

const POSITION = { lat: 43.7712, lng: 11.2535 };
const ATTRIBUTION = '© OpenStreetMap contributors';
/** The archive starts at zoom 15, so a download requests this after some progress. */
const LATE_TILE_URL = '**/labels/16/**';

test.use({
  serverOptions: { variables: { STREET_MAP_FILE: writeStreetArchive(createCityArchive()) } },
});

async function openCityMap(server, openPhone, { serverUrl = server.url, encrypted = false }) {
  const user = await server.createUser({ tier: 'premium' });
  const room = await user.createRoom({ encrypted });
  const phone = await openPhone(user, { ...getLocationOptions(POSITION), serverUrl });
  await openMap(phone, room);
  await phone.getButton('Centre on me').click();
  return { phone, room };
}

test('streets saved for an offline restart', async ({ server, openPhone, tcpProxy }) => {
  const { phone, room } = await openCityMap(server, openPhone, { serverUrl: tcpProxy.url });
  await phone.getText(ATTRIBUTION).waitFor();
  await phone.getButton('Save this area').click();
  await captureState(phone, /· about /, 'streets-save');

  let resumeDownload;
  const resumption = new Promise(resolve => (resumeDownload = resolve));
  await phone.page.route(LATE_TILE_URL, route => resumption.then(() => route.continue()));
  await phone.getButton('Save').click();
  await captureState(phone, /^Saving · [1-9]\d%/, 'streets-saving');
  resumeDownload();
  await phone.getText(/^Saved · /).waitFor({ timeout: 120_000 });
  await phone.getButton('Done').click();
  await phone.getButton('Done').waitFor({ state: 'hidden' });

  tcpProxy.setMode('offline');
  await phone.page.reload();
  await phone.openRoom(room.name);
  await phone.openTab('Map');
  await phone.getText(ATTRIBUTION).waitFor();
  // Only the saved area has the tiles of this zoom.
  await phone.getButton('Zoom in').click();
  await captureState(phone, ATTRIBUTION, 'streets-offline');

  await phone.page.reload();
  await openSetting(phone, 'Saved areas');
  await captureState(phone, /^Saved areas use/, 'saved-areas');
  await phone.getButton(/^Remove /).click();
  await phone.getButton('Remove').click();
  await captureState(phone, 'No saved areas', 'saved-areas-empty');
});

test('streets that cannot be saved', async ({ server, openPhone, tcpProxy }) => {
  const { phone } = await openCityMap(server, openPhone, { serverUrl: tcpProxy.url });
  await phone.getText(ATTRIBUTION).waitFor();
  await phone.page.route(LATE_TILE_URL, route => route.abort());
  await phone.getButton('Save this area').click();
  await phone.getButton('Save').click();
  await captureState(phone, /^The download stopped/, 'streets-download-failed');
  await phone.page.unroute(LATE_TILE_URL);

  tcpProxy.setMode('offline');
  await phone.getText('Reconnecting…').first().waitFor();
  await phone.getButton('Try again').click();
  await captureState(phone, /^Waiting for a connection ·/, 'streets-waiting');

  await phone.page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new Error('The storage quota is exceeded'));
  });
  tcpProxy.setMode('online');
  await phone.getButton('Done').click();
  await phone.getButton('Back').click();
  await openSetting(phone, 'Saved areas');
  await captureState(phone, /^Couldn’t save/, 'saved-areas-full');
});

test('streets in an encrypted room', async ({ server, openPhone }) => {
  const { phone } = await openCityMap(server, openPhone, { encrypted: true });
  await captureState(phone, 'Show streets?', 'streets-consent');
});
