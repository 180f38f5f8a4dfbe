import { Audio, type Direction, Video } from 'node-datachannel';

import { EXTENSION_URIS } from './extensionUris.js';
import type { OfferedMedia } from './sdp.js';

/** Wideband speech without in-band FEC. The bytes that it saves pay for the acknowledgements. */
export const REPAIRED_AUDIO_BITRATE = 16_000;

const OPUS_PARAMETERS = 'minptime=10;useinbandfec=1;usedtx=0';
const REPAIRED_OPUS_PARAMETERS = [
  'minptime=10;useinbandfec=0;usedtx=0;maxplaybackrate=16000',
  `maxaveragebitrate=${REPAIRED_AUDIO_BITRATE}`,
  // libwebrtc's initial send estimate, in kbit/s. Without transport feedback it would decay once
  // the phone has talked, and the phone would then acknowledge every 250 ms instead of every 50.
  'x-google-min-bitrate=300',
].join(';');
const VIDEO_CLOCK_RATE = 90_000;

export interface AudioProfile {
  packetDurationMs: 20 | 60;
  /**
   * Whether lost packets are repaired, by retransmission in both directions and by redundancy.
   * Otherwise, every packet carries Opus's in-band FEC.
   */
  retransmits: boolean;
}

function getAnswerDirection({ sends, receives }: OfferedMedia): Direction {
  if (receives) {
    return sends ? 'SendRecv' : 'SendOnly';
  }
  return sends ? 'RecvOnly' : 'Inactive';
}

function acceptExtensions(description: Audio | Video, media: OfferedMedia, uris: string[]): void {
  for (const [uri, id] of media.extensionIdsByUri) {
    if (uris.includes(uri)) {
      description.parseSdpLine(`a=extmap:${id} ${uri}`);
    }
  }
}

export function describeAudio(media: OfferedMedia, ssrc: number, profile: AudioProfile): Audio {
  const description = new Audio(media.mid, getAnswerDirection(media));
  const streamId = `audio-${media.mid}`;
  const opusParameters = profile.retransmits ? REPAIRED_OPUS_PARAMETERS : OPUS_PARAMETERS;
  description.addOpusCodec(media.payloadType, opusParameters);
  description.addSSRC(ssrc, streamId, streamId, streamId);
  description.parseSdpLine(`a=ptime:${profile.packetDurationMs}`);
  if (profile.retransmits) {
    description.parseSdpLine(`a=rtcp-fb:${media.payloadType} nack`);
    acceptExtensions(description, media, [EXTENSION_URIS.transportSequence]);
  }
  if (profile.retransmits && media.redundancyPayloadType) {
    // It follows Opus, so the client accepts it but does not send it.
    const parameters = `${media.payloadType}/${media.payloadType}`;
    description.addAudioCodec(media.redundancyPayloadType, 'red/48000/2', parameters);
  }
  acceptExtensions(description, media, [EXTENSION_URIS.audioLevel]);
  return description;
}

function describeVideo(media: OfferedMedia, direction: Direction): Video {
  const description = new Video(media.mid, direction);
  description.addVP8Codec(media.payloadType);
  description.parseSdpLine('a=rtcp-rsize');
  if (media.extensionIdsByUri.has(EXTENSION_URIS.transportSequence)) {
    description.parseSdpLine(`a=rtcp-fb:${media.payloadType} transport-cc`);
  }
  acceptExtensions(description, media, [EXTENSION_URIS.transportSequence]);
  return description;
}

export function describeVideoSlot(media: OfferedMedia, ssrc: number): Video {
  const description = describeVideo(media, 'SendOnly');
  const streamId = `video-${media.mid}`;
  description.addSSRC(ssrc, streamId, streamId, streamId);
  return description;
}

/** The video orientation extension is left out, so that phones rotate frames before encoding. */
export function describeVideoUplink(media: OfferedMedia): Video {
  const { payloadType, retransmissionPayloadType } = media;
  const description = describeVideo(media, 'RecvOnly');
  const { mid, rid, repairedRid } = EXTENSION_URIS;
  acceptExtensions(description, media, [mid, rid, repairedRid]);
  if (retransmissionPayloadType) {
    description.addRTXCodec(retransmissionPayloadType, payloadType, VIDEO_CLOCK_RATE);
  }
  return description;
}
