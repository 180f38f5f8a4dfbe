import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { IconButton } from '../../../components/IconButton';
import { useMainNavigation } from '../../../navigation/types';
import { useRealtimeRequest } from '../../base/connection/useRealtimeRequest';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectIsMicrophoneOn } from '../../call/callSelectors';
import { SplashView } from '../splash/components/SplashView';
import { musicMuteToggled } from '../splash/splashSlice';

const KINDS_BY_STATE = { idle: 'opening', live: 'live', ended: 'closing' } as const;

/** Stays on the stage, without music, while the room is not live or the user is not listening. */
export function PodiumSplash() {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const sendRequest = useRealtimeRequest();
  const { id: roomId, state: roomState, permissions } = useRoom();
  const isPlaying = useAppSelector(state => state.splash.podium?.roomId === roomId);
  const isMuted = useAppSelector(state => state.splash.isMuted);
  const isMicrophoneOn = useAppSelector(selectIsMicrophoneOn);
  const isHost = permissions.includes('controlBroadcast');

  return (
    <SplashView
      kind={isPlaying && roomState === 'live' ? 'opening' : KINDS_BY_STATE[roomState]}
      style={styles.splash}
    >
      {isPlaying && !isMicrophoneOn && (
        <IconButton
          icon={isMuted ? VolumeOff : Music}
          label={isMuted ? 'Unmute music' : 'Mute music'}
          variant="overlay"
          onPress={() => dispatch(musicMuteToggled())}
        />
      )}
      {isPlaying && isHost && (
        <IconButton
          icon={SkipForward}
          label="Skip for everyone"
          variant="overlay"
          onPress={() => sendRequest({ type: 'stage.skipSplash', roomId })}
        />
      )}
      {!isPlaying && isHost && (
        <IconButton
          icon={Pencil}
          label="Opening and closing"
          variant="overlay"
          onPress={() => navigation.navigate('SplashEditor', { roomId })}
        />
      )}
    </SplashView>
  );
}

const styles = StyleSheet.create({ splash: { flex: 1, minHeight: 0 } });
