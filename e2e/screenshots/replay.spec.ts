import { encodeTone } from '../../server/dev/opusFrames.js';
import { storePastTurn } from '../../server/dev/storePastTurn.js';
import { updateTranscript } from '../../server/src/repositories/replayTurns.js';
import { captureState } from '../support/captureScreen.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';
import { test } from '../support/walkie.js';

/** Age in minutes, speaker index, length in seconds, and the transcript's fields. */
const TURNS = [
  [380, 0, 3, { transcript: 'Morning all. Load-in starts at the north gate.' }],
  [215, 3, 1, { transcript: '' }],
  [140, 2, 4, { transcriptState: 'failed' }],
  [
    48,
    1,
    20,
    {
      transcript:
        'The generator behind stage two is down. Can someone bring the spare from the truck?',
    },
  ],
  [47, 2, 3, { transcript: 'On my way, five minutes.' }],
  [0, 1, 2, { transcriptState: 'consent_required' }],
  [0, 2, 4, { transcriptState: 'delayed' }],
  [0, 3, 6, { transcriptState: 'pending' }],
];

test('the Replay timeline', async ({ openPhone, proxyNetwork, server }) => {
  const names = ['Alex', 'Maya', 'Christopher Oyelaran', 'Priya Raman'];
  const users = await Promise.all(
    names.map(displayName => server.createUser({ displayName, tier: 'premium' })),
  );
  const [user, ...members] = users;
  const room = await user.createRoom({ members, replayMinutes: 720 });
  const context = { ...server.context, transcriber: undefined };
  for (const [ageMinutes, speakerIndex, durationSec, transcriptFields] of TURNS) {
    const turnId = await storePastTurn(context, {
      roomId: room.id,
      speakerId: users[speakerIndex].id,
      frames: encodeTone(440, durationSec * 1000),
      ageMinutes,
      missedByIds: ageMinutes > 0 && ageMinutes < 60 ? [user.id] : [],
    });
    await updateTranscript(server.db, turnId, { transcriptState: 'ready', ...transcriptFields });
  }
  const network = await proxyNetwork(user);
  const phone = await openPhone(user, { serverUrl: network.serverUrl });
  await phone.openRoom(room.name);

  await phone.getButton('Replay, 2 missed').click();
  await captureState(phone, 'Transcribing…', 'replay-timeline');
  await phone.getButton('Play all missed').click();
  await captureState(phone, /^0:0[3-9]$/, 'replay-playing');
  await phone.getButton('Stop replay').click();
  network.setMode('offline');
  await captureState(phone, /^Turns can be played once/, 'replay-offline');
});

test('the Replay setting', async ({ openPhone, server }) => {
  const user = await server.createUser({ displayName: 'Alex', tier: 'premium' });
  const room = await user.createRoom();
  await user.patch(`/rooms/${room.id}`, { messageTtlSec: 86_400 });
  const phone = await openPhone(user);
  await phone.openRoom(room.name);

  await selectRoomMenuItem(phone, 'Edit room');
  await phone.getButton(/^Replay.*15 minutes/).click();
  await captureState(phone, '12 hours', 'replay-setting');
  await phone.getByRole('radio', /^12 hours/).click();
  await phone.getButton(/^Replay.*12 hours/).waitFor();
  await phone.getButton('Save changes').click();
  await phone.openTab('Chat');
  await captureState(phone, /^You set Replay to 12 hours/, 'chat-room-notices');
  await selectRoomMenuItem(phone, 'Room info');
  await captureState(phone, 'Replay is on', 'room-info-long-replay');
});

test('the Replay setting on the free plan', async ({ walkie }) => {
  const phone = await walkie.enterRoom(walkie.host);
  await selectRoomMenuItem(phone, 'Edit room');
  await phone.getButton(/^Replay.*15 minutes/).click();
  await captureState(phone, /^Comes with Pro/, 'replay-setting-free');
});

test('a notice in an encrypted room', async ({ openPhone, server }) => {
  const [host, member] = await Promise.all(
    ['Maya', 'Jonas'].map(displayName => server.createUser({ displayName })),
  );
  const room = await host.createRoom({ members: [member], encrypted: true });
  await host.patch(`/rooms/${room.id}`, { messageTtlSec: 3600 });
  const phone = await openPhone(member);
  await phone.openRoom(room.name);
  await phone.openTab('Chat');
  await captureState(phone, /set new messages to disappear/, 'encrypted-room-notice');
});
