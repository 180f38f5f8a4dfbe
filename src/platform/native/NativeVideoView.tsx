import { StyleSheet } from 'react-native';
import { type MediaStream as NativeStream, RTCView } from 'react-native-webrtc';

import type { VideoViewProps } from '../webRtc';

export function NativeVideoView({ stream, fit, isMirrored, isOverlay, onResize }: VideoViewProps) {
  return (
    <RTCView
      streamURL={(stream as unknown as NativeStream).toURL()}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      onDimensionsChange={onResize && (({ nativeEvent }) => onResize(nativeEvent))}
      style={StyleSheet.absoluteFill}
    />
  );
}
