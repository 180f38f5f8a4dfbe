import VideoOff from 'lucide-react-native/icons/video-off';
import { type PropsWithChildren, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { makeStyles } from '../../../theme/theme';
import { requestCameraPermission } from '../../base/mediaSession/devicePermissions';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { selectIsCameraOn } from '../../call/callSelectors';
import { cameraPreviewClosed, cameraPreviewOpened } from '../../call/callSlice';
import { TileLabel } from '../../call/components/TileLabel';
import { AvatarBackdrop } from './AvatarBackdrop';
import { FlipCameraButton, OwnVideo } from './OwnVideo';

/** Asks for the permission, and holds the camera open while `isEnabled`. */
function useCameraPreview(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (isEnabled) {
      const opened = dispatch(requestCameraPermission()).then(() =>
        dispatch(cameraPreviewOpened()),
      );
      return () => void opened.then(() => dispatch(cameraPreviewClosed()));
    }
  }, [dispatch, isEnabled]);
}

interface Props {
  isEnabled: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the camera to the user without sending it. */
export function CameraPreview({ isEnabled, style, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const user = useCurrentUser();
  const isSent = useAppSelector(selectIsCameraOn);
  const failure = useAppSelector(state => (isEnabled ? state.call.cameraFailure : null));
  useCameraPreview(isEnabled);

  return (
    <View testID="camera-preview" style={[styles.preview, style]}>
      <AvatarBackdrop profile={user} avatarSize={88} />
      {isEnabled && !failure ? (
        <>
          <OwnVideo />
          <TileLabel name={isSent ? 'Others see this' : 'Only you see this'} />
          <FlipCameraButton />
        </>
      ) : (
        <TileLabel name="Camera off">
          <Icon icon={VideoOff} size={14} color="onMedia" />
        </TileLabel>
      )}
      {failure === 'denied' && (
        <PermissionBanner icon={VideoOff} message="Camera access is off." style={styles.banner} />
      )}
      {failure === 'unavailable' && (
        <Banner
          icon={VideoOff}
          tone="warning"
          message="The camera didn’t start. Close other apps that use it, then turn it on again."
          style={styles.banner}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  preview: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  banner: { margin: spacing.sm },
}));
