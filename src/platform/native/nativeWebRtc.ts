import { Platform } from 'react-native';
import {
  mediaDevices,
  type MediaStream as NativeStream,
  permissions,
  RTCPeerConnection,
  RTCRtpReceiver,
} from 'react-native-webrtc';

import type { PeerConnection, WebRtc } from '../webRtc';
import { NativeVideoView } from './NativeVideoView';

type NativeConfiguration = ConstructorParameters<typeof RTCPeerConnection>[0];
type NativeConstraints = Parameters<typeof mediaDevices.getUserMedia>[0];

// react-native-webrtc follows the standard API but declares its own classes, hence the assertions.
export const nativeWebRtc: WebRtc = {
  VideoView: NativeVideoView,
  createPeerConnection(configuration) {
    // The constructor mutates each ICE server, and those from the Redux store are frozen.
    const copy = structuredClone(configuration) as NativeConfiguration;
    return new RTCPeerConnection(copy) as unknown as PeerConnection;
  },
  getUserMedia: constraints =>
    mediaDevices.getUserMedia(constraints as NativeConstraints) as unknown as Promise<MediaStream>,
  releaseStream: stream => (stream as unknown as NativeStream).release(),
  listVideoDecoders: () =>
    RTCRtpReceiver.getCapabilities('video').codecs as unknown as RTCRtpCodec[],
  willPromptOnPlayback: async () =>
    Platform.OS === 'ios' &&
    (await permissions.query({ name: 'microphone' })) === permissions.RESULT.PROMPT,
  hasPermission: async name => (await permissions.query({ name })) === permissions.RESULT.GRANTED,
  requestPermission: async name => Boolean(await permissions.request({ name })),
};
