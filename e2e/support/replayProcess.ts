// A group of conference participants in a process of their own, so that their packets do not delay
// the benchmark's simulated network. Each sends audio and video, and watches a page of the group.
import { once } from 'node:events';

import { encodeTone } from '../../server/dev/opusFrames.js';
import {
  acknowledgeVideo,
  TRANSPORT_SEQUENCE_EXTENSION_ID,
} from '../../server/test/acknowledgeVideo.js';
import { joinCall, publishVideo, watchCameras } from '../../server/test/callActions.js';
import { TestUser } from '../../server/test/TestUser.js';
import { ReplayCamera } from './ReplayCamera.js';

const SUBSCRIPTION_COUNT = 5;
const GRID_LAYER = 1;
const SPEECH_DBOV = -20;
const ROOM_NOISE_DBOV = -70;
const AUDIO_DURATION_SEC = 900;

process.on('disconnect', () => process.kill(process.pid));
const [{ roomId, users, clip, speakerCount }] = await once(process, 'message');

const participants = [];
for (const { serverUrl, id, email, token } of users) {
  const user = new TestUser(serverUrl, id, email, token);
  const participant = await joinCall(user, roomId, {
    collectPackets: false,
    transportSequenceExtensionId: TRANSPORT_SEQUENCE_EXTENSION_ID,
  });
  acknowledgeVideo(participant.media);
  await publishVideo(participant, 'camera', new ReplayCamera(clip, participant.socket));
  participants.push(participant);
}

// Unwatched cameras pause, so the other groups join an idle relay.
process.send('joined');
await once(process, 'message');

const audioFrames = Array(AUDIO_DURATION_SEC).fill(encodeTone(400, 1000)).flat();
for (const [index, participant] of participants.entries()) {
  const subscribedParticipants = [...participants, ...participants].slice(
    index + 1,
    index + 1 + SUBSCRIPTION_COUNT,
  );
  await watchCameras(participant, subscribedParticipants, GRID_LAYER);
  const levelDbov = index < speakerCount ? SPEECH_DBOV : ROOM_NOISE_DBOV;
  void participant.media.playFrames(audioFrames, { levelDbov });
}
