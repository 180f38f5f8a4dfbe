import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { type MenuItem, MenuSheet } from '../../../components/MenuSheet';
import { useRoom } from '../../base/rooms/RoomContext';
import { useMembers } from '../../base/rooms/useMembers';
import { cameraFlipped } from '../../call/callSlice';
import { PersonActions } from '../../direct/components/PersonActions';
import { useMemberMenu } from '../../members/useMemberMenu';
import { useModeration } from '../../members/useModeration';
import { selectPinnedTileId } from '../conferenceSelectors';
import { tilePinToggled } from '../conferenceSlice';
import { getTileName, type Tile } from '../lib/tiles';

/** Open while `tile` is set. */
export function TileMenu({ tile, onClose }: { tile: Tile | undefined; onClose: () => void }) {
  const room = useRoom();
  const dispatch = useAppDispatch();
  const pinnedTileId = useAppSelector(selectPinnedTileId);
  const { members } = useMembers(room.id);
  const { moderateMember } = useModeration();
  const { openMemberMenu, memberMenu } = useMemberMenu();
  const member = members.find(({ userId }) => userId === tile?.id);

  function listItems(subject: Tile): (MenuItem | false)[] {
    const canMute =
      room.permissions.includes('moderate') && !subject.isOwn && subject.id !== room.ownerId;
    return [
      {
        ...(pinnedTileId === subject.id
          ? { title: 'Unpin', icon: PinOff }
          : { title: 'Pin', subtitle: 'Stays large, on your screen only', icon: Pin }),
        onPress: () => dispatch(tilePinToggled(subject.id)),
      },
      subject.isOwn &&
        subject.isCameraOn && {
          title: 'Flip camera',
          icon: SwitchCamera,
          onPress: () => dispatch(cameraFlipped()),
        },
      canMute && {
        ...(subject.isMutedByHost
          ? { title: 'Allow to speak', icon: Mic }
          : { title: 'Mute for everyone', subtitle: 'Also stops their video', icon: MicOff }),
        onPress: () => moderateMember(subject.isMutedByHost ? 'unmute' : 'mute', subject),
      },
      !subject.isOwn &&
        member !== undefined && {
          title: 'More options',
          icon: Ellipsis,
          onPress: () => openMemberMenu(member),
        },
    ];
  }

  return (
    <>
      <MenuSheet
        isOpen={tile !== undefined}
        onClose={onClose}
        title={tile && getTileName(tile)}
        renderHeader={selectAction =>
          member && <PersonActions user={member.user} selectAction={selectAction} />
        }
        items={tile ? listItems(tile) : []}
      />
      {memberMenu}
    </>
  );
}
