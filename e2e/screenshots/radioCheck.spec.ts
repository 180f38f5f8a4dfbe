import { withAudioProbe } from '../support/audioProbe.js';
import { captureState } from '../support/captureScreen.js';
import { test } from '../support/walkie.js';

test('a radio check that passes', async ({ openPhone, server }) => {
  const phone = await openPhone(await server.createUser(), {
    ...withAudioProbe(400),
    permissions: ['microphone', 'notifications'],
  });
  await phone.getButton('Try a radio check').click();
  await captureState(phone, 'Start the check to test it', 'radio-check');

  await phone.getButton('Start check').click();
  await captureState(phone, 'Say something', 'radio-check-recording');
  await captureState(phone, 'Playing it back', 'radio-check-playing');
  await captureState(phone, 'Loud and clear', 'radio-check-passed');
});

test('a radio check that finds problems', async ({ openPhone, proxyNetwork, server }) => {
  const user = await server.createUser();
  const { serverUrl } = await proxyNetwork(user, { conditions: { blackHole: true } });
  const phone = await openPhone(user, { serverUrl, permissions: ['microphone'] });
  await phone.page.evaluate(() =>
    Object.assign(sessionStorage, { volume: 0.1, isBatteryRestricted: true }),
  );
  await phone.getButton('Try a radio check').click();

  await phone.getButton('Start check').click();
  await captureState(phone, 'Connecting…', 'radio-check-connecting');
  await captureState(phone, 'Audio can’t get through', 'radio-check-blocked');
  await phone.page.context().clearPermissions();
  await phone.getButton('Battery settings').scrollIntoViewIfNeeded();
  await captureState(phone, 'Battery settings', 'radio-check-remedies');
});

test('a radio check that fails', async ({ openPhone, proxyNetwork, server }) => {
  const user = await server.createUser();
  const network = await proxyNetwork(user);
  const phone = await openPhone(user, { ...withAudioProbe(400), serverUrl: network.serverUrl });
  await phone.getButton('Try a radio check').click();

  async function startCheck() {
    await phone.getButton('Start check').click();
    await phone.getText('Say something').waitFor();
  }

  await phone.page.evaluate(() => void (window.audioProbe.gain.gain.value = 0.00001));
  await startCheck();
  await captureState(phone, 'We didn’t hear you', 'radio-check-silent');

  await startCheck();
  network.udpProxy.setConditions({ blackHole: true });
  await phone.page.waitForTimeout(500);
  await phone.getButton('Done').click();
  await captureState(phone, 'You’re breaking up', 'radio-check-lossy');
  network.udpProxy.setConditions({});

  await startCheck();
  await phone.setVisibility('hidden');
  await phone.setVisibility('visible');
  await captureState(phone, 'The check was interrupted', 'radio-check-interrupted');

  await startCheck();
  network.setMode('offline');
  await captureState(phone, 'The check didn’t finish', 'radio-check-offline');
});

test('a radio check without the microphone', async ({ openPhone, server }) => {
  const phone = await openPhone(await server.createUser(), { permissions: [] });
  await phone.getButton('Try a radio check').click();
  await phone.getButton('Start check').click();
  await captureState(phone, 'No microphone', 'radio-check-no-microphone');
});
