import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import type { Profile } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { InlineError } from '../../../components/InlineError';
import { MenuSheet } from '../../../components/MenuSheet';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { PermissionDeniedError } from '../../../platform/permissions';
import { makeStyles, useTheme } from '../../../theme/theme';
import { uploadPickedFile } from '../../base/files/fileTransfer';

const AVATAR_SIZE_PX = 1024;

interface Props {
  profile: Profile;
  isUploading: boolean;
  onUploadingChange: (isUploading: boolean) => void;
  onChange: (avatarUrl: string | null) => void;
}

export function AvatarPicker({ profile, isUploading, onUploadingChange, onChange }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { services } = useDependencies();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [error, setError] = useState<unknown>();

  async function uploadPhoto(source: 'library' | 'camera') {
    setError(undefined);
    try {
      const [photo] = await services.photoPicker.pickPhotos({
        source,
        maxCount: 1,
        maxSizePx: AVATAR_SIZE_PX,
      });
      if (photo) {
        onUploadingChange(true);
        const upload = await dispatch(uploadPickedFile(null, photo)).finally(() =>
          services.fileUi.deletePickedCopy(photo),
        );
        onChange(upload.url);
      }
    } catch (uploadError) {
      setError(uploadError);
    } finally {
      onUploadingChange(false);
    }
  }

  return (
    <View style={styles.container}>
      <Touchable disabled={isUploading} onPress={() => setIsMenuOpen(true)} style={styles.button}>
        <View>
          <Avatar profile={profile} size={112} />
          <View style={styles.cameraBadge}>
            {isUploading ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon icon={Camera} size={18} color="primary" />
            )}
          </View>
        </View>
        <Text variant="label" color="primary">
          {profile.avatarUrl ? 'Change photo' : 'Add a photo'}
        </Text>
      </Touchable>
      {error instanceof PermissionDeniedError ? (
        <PermissionBanner icon={Camera} message="Allow the camera to take a photo." />
      ) : (
        <InlineError message={error ? getErrorMessage(error) : undefined} />
      )}
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Profile photo"
        items={[
          {
            title: 'Choose from library',
            icon: ImageIcon,
            onPress: () => void uploadPhoto('library'),
          },
          { title: 'Take a photo', icon: Camera, onPress: () => void uploadPhoto('camera') },
          profile.avatarUrl !== null && {
            title: 'Remove photo',
            icon: Trash,
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ radius, raisedSurface, spacing }) => ({
  container: { gap: spacing.md, paddingVertical: spacing.sm },
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.md },
  cameraBadge: {
    ...raisedSurface,
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
