import VideoOff from 'lucide-react-native/icons/video-off';
import { type PropsWithChildren, useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { useMeasuredSize } from '../../../components/useMeasuredSize';
import { makeStyles } from '../../../theme/theme';
import { requestCameraPermission } from '../../base/mediaSession/devicePermissions';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { selectIsCameraOn } from '../../call/callSelectors';
import { cameraPreviewClosed, cameraPreviewOpened } from '../../call/callSlice';
import { TileLabel } from '../../call/components/TileLabel';
import { AvatarBackdrop } from './AvatarBackdrop';
import { FlipCameraButton, OwnVideo } from './OwnVideo';

const MAX_AVATAR_SIZE = 88;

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
  const { size, onLayout } = useMeasuredSize();
  const user = useCurrentUser();
  const isSent = useAppSelector(selectIsCameraOn);
  const failure = useAppSelector(state => (isEnabled ? state.call.cameraFailure : null));
  useCameraPreview(isEnabled);

  return (
    <View style={[styles.container, style]}>
      {failure === 'denied' && <PermissionBanner icon={VideoOff} message="Camera access is off." />}
      {failure === 'unavailable' && (
        <Banner
          icon={VideoOff}
          tone="warning"
          message="The camera didn’t start. Close other apps that use it, then turn it on again."
        />
      )}
      <View testID="camera-preview" style={styles.preview} onLayout={onLayout}>
        <AvatarBackdrop profile={user} avatarSize={Math.min(MAX_AVATAR_SIZE, size.height / 2)} />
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
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  container: { gap: spacing.sm, overflow: 'hidden' },
  preview: {
    flex: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
