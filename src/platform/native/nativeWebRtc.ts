import { mediaDevices, permissions, RTCPeerConnection } from 'react-native-webrtc';

import type { PeerConnection, WebRtc } from '../webRtc';

type NativeConfiguration = ConstructorParameters<typeof RTCPeerConnection>[0];
type NativeConstraints = Parameters<typeof mediaDevices.getUserMedia>[0];

// react-native-webrtc follows the standard API but declares its own classes, hence the assertions.
export const nativeWebRtc: WebRtc = {
  createPeerConnection: configuration =>
    new RTCPeerConnection(configuration as NativeConfiguration) as unknown as PeerConnection,
  getUserMedia: constraints =>
    mediaDevices.getUserMedia(constraints as NativeConstraints) as unknown as Promise<MediaStream>,
  hasPermission: async name => (await permissions.query({ name })) === permissions.RESULT.GRANTED,
  requestPermission: async name => Boolean(await permissions.request({ name })),
};
