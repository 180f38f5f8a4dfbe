import { encodeTone } from '../../server/dev/opusFrames.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { captureState } from '../support/captureScreen.js';
import { pressTalkButton, releaseTalkButton, test } from '../support/walkie.js';

const ROOMS = [
  { name: 'Main Stage Crew', color: 'indigo', icon: 'music', hostName: 'Maya' },
  { name: 'Medics', color: 'pink', icon: 'medical', hostName: 'Christopher Oyelaran-Whitfield' },
  { name: 'Gates', color: 'teal', icon: 'shield', hostName: 'Priya' },
];

test('several rooms', async ({ openPhone, server }) => {
  const user = await server.createUser({
    displayName: 'Alex',
    email: 'alex.r@example.com',
    tier: 'pro',
  });
  const presenter = await server.createUser({ displayName: 'Ines', tier: 'pro' });
  await presenter.createRoom({ name: 'Safety Briefing', mode: 'podium', members: [user] });
  await user.createRoom({ name: 'Sunday Riders' });
  const speakers = [];
  for (const { name, hostName, ...appearance } of ROOMS) {
    const host = await server.createUser({ displayName: hostName });
    const room = await host.createRoom({ name, turnLimitSec: 120, members: [user] });
    await host.patch(`/rooms/${room.id}`, appearance);
    speakers.push(await TestParticipant.join(host, room.id));
  }
  const [stage, medics, gates] = speakers;
  const tone = encodeTone(400, 500);

  /** Resolves with the function that releases the turn. */
  async function startTurn(speaker) {
    let isTalking = true;
    await speaker.takeTurn();
    const playback = (async () => {
      while (isTalking) {
        await speaker.media.playFrames(tone);
      }
    })();
    return async () => {
      isTalking = false;
      await playback;
      await speaker.releaseTurn();
    };
  }

  const phone = await openPhone(user);
  await captureState(phone, 'You’re not listening to any room', 'radio-off');
  for (const { name } of ROOMS) {
    await phone.getByRole('switch', `Listen to ${name}`).click();
  }
  await phone.getText('Walkie · 2 listening').nth(2).waitFor();

  const releaseMedics = await startTurn(medics);
  const releaseGates = await startTurn(gates);
  await captureState(phone, 'Priya is talking', 'radio-console');
  await phone.openRoom('Gates');
  await captureState(phone, 'You’ll hear it from the start', 'radio-waiting-turn');
  await phone.getButton('Back').click();
  await phone.openTab('Settings');
  await Promise.all([releaseMedics(), releaseGates()]);
  await captureState(phone, 'Hold to answer', 'radio-answer');
  await pressTalkButton(phone, /^Hold to answer/);
  await captureState(phone, 'Release to end', 'radio-answering');
  await releaseTalkButton(phone);

  await phone.openTab('Rooms');
  await phone.openRoom('Safety Briefing');
  await phone.getButton('Listen here').click();
  await phone.getButton('Back').click();
  await captureState(phone, 'Your radio is paused until you leave.', 'radio-paused');
  await medics.sendTurn(tone);
  await phone.getButton('Stop listening').click();
  await captureState(phone, /^You’re back on the radio/, 'radio-returned');
  await phone.openRoom('Main Stage Crew');
  await captureState(phone, 'Also listening', 'radio-talk-room');

  await phone.getButton('Back').click();
  await stage.user.moderateMember(stage.roomId, 'remove', user);
  await captureState(phone, 'Choose a talk room', 'radio-talk-room-lost');
  speakers.forEach(speaker => speaker.close());
});
