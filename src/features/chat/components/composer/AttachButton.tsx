import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useDependencies } from '../../../../app/dependencies';
import { useAppDispatch } from '../../../../app/redux';
import { IconButton } from '../../../../components/IconButton';
import { MenuSheet } from '../../../../components/MenuSheet';
import { PermissionBanner } from '../../../../components/PermissionBanner';
import { PermissionDeniedError } from '../../../../platform/permissions';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { draftChanged } from '../../draftsSlice';
import { addDraftFiles } from '../../messageThunks';

const PHOTO_MAX_SIZE_PX = 2560;

type FileSource = 'library' | 'camera' | 'files';
type MediaType = 'photo' | 'video';

export function AttachButton() {
  const dispatch = useAppDispatch();
  const { crashReporter, fileUi, photoPicker } = useDependencies().services;
  const roomId = useRoom().id;
  const { inputLimits } = useCurrentUser();
  const [menuState, setMenuState] = useState<'closed' | 'open' | 'cameraDenied'>('closed');

  function pickFiles(source: FileSource, mediaType?: MediaType) {
    if (source === 'files') {
      return fileUi.pickFiles({ type: 'allFiles', allowsMultiple: true });
    }
    const maxCount = inputLimits.messageMaxAttachmentCount;
    return mediaType === 'video'
      ? photoPicker.pickVideos({ source, maxCount })
      : photoPicker.pickPhotos({ source, maxCount, maxSizePx: PHOTO_MAX_SIZE_PX });
  }

  async function attachFiles(source: FileSource, mediaType?: MediaType) {
    try {
      await dispatch(addDraftFiles(roomId, await pickFiles(source, mediaType), inputLimits));
    } catch (error) {
      if (error instanceof PermissionDeniedError) {
        setMenuState('cameraDenied');
      } else {
        crashReporter.reportError(error);
        dispatch(
          draftChanged({ roomId, errorMessage: 'That couldn’t be attached. Please try again.' }),
        );
      }
    }
  }

  return (
    <>
      <IconButton
        icon={Plus}
        label="Attach"
        onPress={() => {
          Keyboard.dismiss();
          setMenuState('open');
        }}
      />
      <MenuSheet
        isOpen={menuState !== 'closed'}
        onClose={() => setMenuState('closed')}
        title="Add to your message"
        items={[
          { title: 'Photos', icon: ImageIcon, onPress: () => void attachFiles('library') },
          { title: 'Videos', icon: Film, onPress: () => void attachFiles('library', 'video') },
          { title: 'Take a photo', icon: Camera, onPress: () => void attachFiles('camera') },
          {
            title: 'Film a video',
            icon: Video,
            onPress: () => void attachFiles('camera', 'video'),
          },
          { title: 'Files', icon: FileText, onPress: () => void attachFiles('files') },
        ]}
      >
        {menuState === 'cameraDenied' && (
          <PermissionBanner icon={Camera} message="Allow the camera to take a photo or video." />
        )}
      </MenuSheet>
    </>
  );
}
