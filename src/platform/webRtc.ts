import type { ComponentType } from 'react';

/** The part of the standard API that react-native-webrtc implements and the app uses. */
export type PeerConnection = Pick<
  RTCPeerConnection,
  | 'addEventListener'
  | 'addIceCandidate'
  | 'addTransceiver'
  | 'close'
  | 'connectionState'
  | 'createAnswer'
  | 'createDataChannel'
  | 'createOffer'
  | 'getStats'
  | 'setLocalDescription'
  | 'setRemoteDescription'
>;

type CaptureDevice = 'microphone' | 'camera';

export interface VideoViewProps {
  stream: MediaStream;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
  /** Required on Android for a view that lies over another video view. */
  isOverlay?: boolean;
  /** Receives the size of the video in pixels. */
  onResize?: (size: { width: number; height: number }) => void;
}

export interface WebRtc {
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  /** The connection plays its incoming audio by itself. */
  createPeerConnection(configuration: RTCConfiguration): PeerConnection;
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
  /** Stops and frees the tracks of a stream from `getUserMedia`. */
  releaseStream(stream: MediaStream): void;
  listVideoDecoders(): RTCRtpCodec[];
  /** Whether playing a connection's audio will prompt for the microphone, as it does once on iOS. */
  willPromptOnPlayback(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(device: CaptureDevice): Promise<boolean>;
  /** Prompts if the system allows it, and resolves with whether the permission is granted. */
  requestPermission(device: CaptureDevice): Promise<boolean>;
}
