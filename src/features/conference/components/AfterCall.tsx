import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { spacing } from '../../../theme/layout';
import { useRoom } from '../../base/rooms/RoomContext';
import { Attendees } from './Attendees';

const STATES = {
  left: { icon: PhoneOff, title: 'You left the call', label: 'Rejoin' },
  ended: { icon: PhoneOff, title: 'The call has ended', label: 'Start a new call' },
  restarted: { icon: Video, title: 'A new call has started', label: 'Join' },
};

interface Props {
  hasCallEnded: boolean;
  onReturn: () => void;
}

export function AfterCall({ hasCallEnded, onReturn }: Props) {
  const isLive = useRoom().state === 'live';
  const endedState = isLive ? STATES.restarted : STATES.ended;
  const { icon, title, label } = hasCallEnded ? endedState : STATES.left;

  return (
    <EmptyState icon={icon} title={title} message="Your camera and microphone are off.">
      {isLive && (
        <View style={styles.attendees}>
          <Attendees />
        </View>
      )}
      <Button label={label} onPress={onReturn} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ attendees: { marginBottom: spacing.sm } });
