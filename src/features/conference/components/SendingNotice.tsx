import MicOff from 'lucide-react-native/icons/mic-off';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { useRoom } from '../../base/rooms/RoomContext';

/** Says why the user cannot be heard. Renders nothing if they can. */
export function SendingNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { membership, permissions } = useRoom();
  const isMicrophoneDenied = useAppSelector(state => state.mediaSession.isMicrophoneDenied);

  if (!permissions.includes('speak')) {
    const cause = membership.mutedByHost ? 'A host muted you.' : 'You’re a listener here.';
    return (
      <Banner icon={MicOff} message={`${cause} You can watch, listen and chat.`} style={style} />
    );
  }
  return (
    isMicrophoneDenied && (
      <PermissionBanner icon={MicOff} message="Microphone access is off." style={style} />
    )
  );
}
