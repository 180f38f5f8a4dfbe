import { publishIdentityKey } from '../../server/test/roomKeys.js';
import { captureScreen, captureState } from '../support/captureScreen.js';
import { goBack, openSafetyNumber, test } from '../support/encryption.js';
import { getLocationOptions, openMap } from '../support/map.js';
import { openSetting } from '../support/settings.js';

test('rooms that see the user', async ({ encryptedRoom, openPhone }) => {
  const { host, member, room } = encryptedRoom;
  await publishIdentityKey(member);
  const otherRoom = await host.createRoom({ name: 'Saturday Hiking Club' });
  await host.put(`/rooms/${otherRoom.id}/location-mode`, { mode: 'approx' });
  const phone = await openPhone(host, getLocationOptions({ lat: -31.9505, lng: 115.8262 }));
  await openMap(phone, room);
  await phone.getButton(/^Share location/).click();
  await captureScreen(phone, 'map-sharing');
  await phone.getByRole('radio', 'No end').click();
  await phone.getByRole('radio', /^Approximate/).click();
  await captureState(phone, 'Until turned off', 'map-no-end');

  await openSafetyNumber(phone, 'Jonas');
  await phone.getButton('Mark as verified').click();
  await goBack(phone, 4);
  await publishIdentityKey(member);
  await captureState(phone, /^Location paused:/, 'rooms-location');
  await openSetting(phone, 'Privacy');
  await captureState(phone, 'Stop all', 'privacy-location');
  await phone.getButton('Stop all').click();
  await captureState(phone, 'No room sees you', 'privacy-location-off');
});
