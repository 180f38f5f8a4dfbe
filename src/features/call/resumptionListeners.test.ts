import { receiveEvent, startCall } from '../../../test/startCall';
import { audioSessionChanged } from '../base/mediaSession/mediaSessionSlice';
import { startScreenShare } from './callThunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('reports its grant and the length of the outage when it rejoins', async () => {
  const call = await startCall();

  await call.reconnect({ outageMs: 70_000 });

  expect(call.sentEvents.findLast(({ type }) => type === 'media.join')).toMatchObject({
    sendGrantId: 'grant-1',
    outageMs: 70_000,
  });
});

it('resumes every device with a click when the server allows it', async () => {
  const call = await startCall();
  await call.runActions(startScreenShare());

  await call.reconnect({ canResume: true });

  expect(call.listSentDevices()).toEqual(['camera', 'microphone', 'screen']);
  expect(call.sounds).toEqual(['granted']);
});

it('closes every device and sounds the denial when the server does not', async () => {
  const call = await startCall();
  await call.runActions(startScreenShare());

  await call.reconnect({ canResume: false });

  expect(call.listOpenDevices()).toEqual([]);
  expect(call.sounds).toEqual(['denied']);
});

it('clicks when the microphone resumes after a phone call', async () => {
  const call = await startCall();
  await call.runActions(audioSessionChanged({ type: 'interruptionStarted' }));
  call.sounds.length = 0;

  await call.runActions(audioSessionChanged({ type: 'interruptionEnded' }));

  expect(call.sounds).toEqual(['granted']);
});

it('closes every device after a mute that was lifted before the room was reloaded', async () => {
  const call = await startCall();

  receiveEvent({ type: 'call.revoked', sendGrantId: 'grant-2' });
  await call.runActions();

  expect(call.listOpenDevices()).toEqual([]);
});

it('keeps a reopened device when the server repeats the revocation', async () => {
  const call = await startCall();
  receiveEvent({ type: 'call.revoked', sendGrantId: 'grant-2' });
  await call.runActions();
  await call.runActions(startScreenShare());

  receiveEvent({ type: 'call.revoked', sendGrantId: 'grant-2' });
  await call.runActions();

  expect(call.listSentDevices()).toEqual(['screen']);
});

it('does not share a screen whose prompt outlasted the permission', async () => {
  const call = await startCall();
  call.store.dispatch(startScreenShare());

  receiveEvent({ type: 'call.revoked', sendGrantId: 'grant-2' });
  await call.runActions();

  expect(call.listOpenDevices()).toEqual([]);
});
