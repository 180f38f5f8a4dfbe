import { captureScreen, captureState } from '../support/captureScreen.js';
import { test } from '../support/conference.js';

test('on-air bar during a turn', async ({ walkie: { enterRoom, host, room } }) => {
  await host.patch(`/rooms/${room.id}`, { turnLimitSec: 120 });
  const phone = await enterRoom(host);
  await phone.getByRole('switch', 'Hands-free').click();
  await phone.getButton('Tap to talk').click();
  await captureState(phone, 'Tap to end', 'on-air-talk');
  await phone.getButton('Invite people').first().click();
  await captureScreen(phone, 'on-air-sheet');
});

test('on-air bar during a call', async ({ conference, proxyNetwork, server }) => {
  const network = await proxyNetwork(conference.host);
  const phone = await conference.joinConference(conference.host, { serverUrl: network.serverUrl });
  await captureState(phone, 'You’re on air', 'on-air-call');
  await phone.getButton('Stop sending').click();
  await captureState(phone, 'You’re muted', 'on-air-muted');

  network.setMode('offline');
  await captureState(phone, 'Reconnecting…', 'on-air-connecting');
  server.clock.advance(70_000);
  network.setMode('online');
  await captureState(phone, 'The call has ended', 'on-air-call-ended');
});
