import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme/layout';
import { cameraFlipped } from '../../call/callSlice';

/** Fills its parent with this phone's camera while that is open. The front camera is mirrored. */
export function OwnVideo({ isOverlay }: { isOverlay?: boolean }) {
  const { media, services } = useDependencies();
  const { VideoView } = services.webRtc;
  const streamId = useAppSelector(state => state.call.streamIds.camera);
  const isMirrored = useAppSelector(state => state.call.cameraFacing === 'user');
  const { stream } = media.camera;

  return (
    stream?.id === streamId && (
      <VideoView stream={stream} fit="cover" isMirrored={isMirrored} isOverlay={isOverlay} />
    )
  );
}

/** Sits in the top right corner of its parent. */
export function FlipCameraButton() {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon={SwitchCamera}
      label="Flip camera"
      variant="overlay"
      onPress={() => dispatch(cameraFlipped())}
      style={styles.flipButton}
    />
  );
}

const styles = StyleSheet.create({
  flipButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
