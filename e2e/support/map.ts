import { drawFestivalPlan } from '../../server/dev/seed/drawFestivalPlan.js';

/** Shares one position of `user` through the server's public interfaces. */
export async function sharePosition(user, roomId, { mode = 'exact', ageMin = 0, lat, lng }) {
  await user.put(`/rooms/${roomId}/location-mode`, { mode }).expect(200);
  const socket = await user.connect();
  const measuredAt = new Date(Date.now() - ageMin * 60_000).toISOString();
  await socket.request({ type: 'loc.update', roomId, lat, lng, accuracyM: 5, measuredAt });
  socket.close();
}

/** Returns the `openPhone` options of a phone at these coordinates, with location access. */
export function getLocationOptions({ lat, lng }) {
  return {
    permissions: ['geolocation', 'microphone'],
    geolocation: { latitude: lat, longitude: lng },
  };
}

export async function openMap(phone, room) {
  await phone.openRoom(room.name);
  await phone.openTab('Map');
  await phone.getText(/ sharing (location|yet)$/).waitFor();
}

export async function longPressMap({ page }) {
  await page.getByTestId('map').click({ position: { x: 90, y: 140 }, delay: 1000 });
}

export async function selectLocationMode(phone, modeLabel: string) {
  await phone.getButton(/^Share location/).click();
  await phone.getByRole('radio', new RegExp(`^${modeLabel}`)).click();
  await phone.getButton('Close sheet').waitFor({ state: 'hidden' });
}

export async function dragSheetUp({ page }) {
  await page.getByTestId('sheet-handle').hover();
  await page.mouse.down();
  await page.mouse.move(195, 120, { steps: 12 });
  await page.mouse.up();
}

/** Picks the festival's plan, which opens the alignment. */
export async function pickSitePlan(phone) {
  const buffer = await drawFestivalPlan();
  await phone.getButton('People on the map').click();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(/^Add a site plan/).click();
  await (await fileChooser).setFiles({ name: 'plan.png', mimeType: 'image/png', buffer });
}
