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
