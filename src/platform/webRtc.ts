/** The part of the standard API that react-native-webrtc implements and the app uses. */
export type PeerConnection = Pick<
  RTCPeerConnection,
  | 'addEventListener'
  | 'addTransceiver'
  | 'close'
  | 'connectionState'
  | 'createOffer'
  | 'getStats'
  | 'setLocalDescription'
  | 'setRemoteDescription'
>;

export type CaptureDevice = 'microphone' | 'camera';

export interface WebRtc {
  /** The connection plays its incoming audio by itself. */
  createPeerConnection(configuration: RTCConfiguration): PeerConnection;
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
  /** Never prompts. */
  hasPermission(device: CaptureDevice): Promise<boolean>;
  /** Prompts if the system allows it, and resolves with whether the permission is granted. */
  requestPermission(device: CaptureDevice): Promise<boolean>;
}
