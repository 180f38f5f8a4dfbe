import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Ear from 'lucide-react-native/icons/ear';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../../../components/CountBadge';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import { useRoom } from '../../../features/base/rooms/RoomContext';
import { useInviteSheet } from '../../../features/invites/useInviteSheet';
import { useHostTasks } from '../../../features/members/useHostTasks';
import { useRecordingControls } from '../../../features/recordings/useRecordingControls';
import { usePinMenuItem } from '../../../features/rooms/usePinMenuItem';
import { useMainNavigation } from '../../../navigation/types';
import { formatCount } from '../../../utils/format';

export function RoomMenu() {
  const { id: roomId, name, encrypted, mode, peer, permissions, state } = useRoom();
  const navigation = useMainNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { waitingMembers, reportCount } = useHostTasks();
  const { canRecord, isRecording, startRecording } = useRecordingControls();
  const { openInviteSheet, inviteSheet } = useInviteSheet();
  const pinMenuItem = usePinMenuItem(roomId);
  const hostTasks = [
    waitingMembers.length > 0 && `${waitingMembers.length} waiting`,
    reportCount > 0 && formatCount(reportCount, 'report'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <View>
        <IconButton
          icon={Ellipsis}
          label="Room menu"
          accessibilityHint={hostTasks}
          onPress={() => setIsOpen(true)}
        />
        <CountBadge count={waitingMembers.length + reportCount} style={styles.badge} />
      </View>
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        items={[
          // The header of a live stage or call has no space for its invite button.
          state === 'live' &&
            mode !== 'walkie' &&
            permissions.includes('invite') && {
              title: 'Invite people',
              icon: UserPlus,
              onPress: openInviteSheet,
            },
          {
            title: 'Room info',
            icon: Info,
            onPress: () => navigation.navigate('RoomInfo', { roomId }),
          },
          permissions.includes('moderate') && {
            title: 'Host tools',
            subtitle: hostTasks,
            icon: Shield,
            onPress: () => navigation.navigate('HostTools', { roomId }),
          },
          canRecord &&
            !isRecording && {
              title: 'Start recording',
              subtitle: 'Everyone in the room will see it',
              icon: CircleDot,
              onPress: () => void startRecording(),
            },
          encrypted && {
            title: 'Safety numbers',
            icon: ShieldCheck,
            onPress: () => navigation.navigate('SafetyNumbers', { roomId }),
          },
          !encrypted &&
            !peer && {
              title: 'Recordings',
              icon: AudioLines,
              onPress: () => navigation.navigate('Recordings', { roomId }),
            },
          permissions.includes('controlBroadcast') && {
            title: 'Opening and closing',
            subtitle: 'Pictures and music',
            icon: Images,
            onPress: () => navigation.navigate('SplashEditor', { roomId }),
          },
          mode === 'walkie' && {
            title: 'Radio check',
            icon: Ear,
            onPress: () => navigation.navigate('RadioCheck'),
          },
          pinMenuItem,
          permissions.includes('editRoom') && {
            title: 'Edit room',
            icon: Pencil,
            onPress: () => navigation.navigate('EditRoom', { roomId }),
          },
        ]}
      />
      {inviteSheet}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
});
