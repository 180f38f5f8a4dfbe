import { Audio, type Direction, Video } from 'node-datachannel';

import { AUDIO_LEVEL_URI } from './AudioUplink.js';
import type { OfferedMedia } from './sdp.js';

export const TRANSPORT_SEQUENCE_URI =
  'http://www.ietf.org/id/draft-holmer-rmcat-transport-wide-cc-extensions-01';

const OPUS_PARAMETERS = 'minptime=10;useinbandfec=1;usedtx=0';

export interface AudioProfile {
  packetDurationMs: 20 | 60;
  /** Whether listeners may request lost packets again. */
  retransmits: boolean;
}

function getAnswerDirection({ sends, receives }: OfferedMedia): Direction {
  if (receives) {
    return sends ? 'SendRecv' : 'SendOnly';
  }
  return sends ? 'RecvOnly' : 'Inactive';
}

export function describeAudio(media: OfferedMedia, ssrc: number, profile: AudioProfile): Audio {
  const description = new Audio(media.mid, getAnswerDirection(media));
  const streamId = `audio-${media.mid}`;
  description.addOpusCodec(media.payloadType, OPUS_PARAMETERS);
  description.addSSRC(ssrc, streamId, streamId, streamId);
  description.parseSdpLine(`a=ptime:${profile.packetDurationMs}`);
  if (profile.retransmits) {
    description.parseSdpLine(`a=rtcp-fb:${media.payloadType} nack`);
  }
  const levelExtensionId = media.extensionIdsByUri.get(AUDIO_LEVEL_URI);
  if (levelExtensionId) {
    description.parseSdpLine(`a=extmap:${levelExtensionId} ${AUDIO_LEVEL_URI}`);
  }
  return description;
}

export function describeVideo(media: OfferedMedia, ssrc: number): Video {
  const description = new Video(media.mid, getAnswerDirection(media));
  const streamId = `video-${media.mid}`;
  description.addVP8Codec(media.payloadType);
  description.addSSRC(ssrc, streamId, streamId, streamId);
  description.parseSdpLine('a=rtcp-rsize');
  const extensionId = media.extensionIdsByUri.get(TRANSPORT_SEQUENCE_URI);
  if (extensionId) {
    description.parseSdpLine(`a=extmap:${extensionId} ${TRANSPORT_SEQUENCE_URI}`);
    description.parseSdpLine(`a=rtcp-fb:${media.payloadType} transport-cc`);
  }
  return description;
}
