import Headphones from 'lucide-react-native/icons/headphones';
import Presentation from 'lucide-react-native/icons/presentation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { useAppDispatch, useAppSelector } from '../../app/redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import {
  listeningStarted,
  roomOpened,
  selectAudibleRoom,
  selectAudibleRoomId,
} from '../../features/base/mediaSession/mediaSessionSlice';
import { isOnStage } from '../../features/base/rooms/isOnStage';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { OpenPollCard } from '../../features/engage/polls/components/OpenPollCard';
import { GoLiveButton } from '../../features/podium/components/GoLiveButton';
import { PodiumSplash } from '../../features/podium/components/PodiumSplash';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import { spacing } from '../../theme/layout';
import { OffAirCard } from './components/OffAirCard';
import { PodiumBody } from './components/PodiumBody';
import { PodiumHeader } from './components/PodiumHeader';

/** Shown while the user hears another room, or none. */
function ListenPrompt() {
  const dispatch = useAppDispatch();
  const room = useRoom();
  const audibleRoom = useAppSelector(selectAudibleRoom);
  const denial = useAppSelector(state => state.mediaSession.denial);
  const canGoLive = room.state !== 'live' && room.permissions.includes('controlBroadcast');
  const joinLabel = isOnStage(room) ? 'Join the stage' : 'Listen here';
  const joinText = isOnStage(room) ? 'Joining the stage' : 'Listening here';

  return (
    <ScrollBody
      footer={
        <View style={styles.buttons}>
          <Button
            label={canGoLive ? 'Prepare' : joinLabel}
            icon={isOnStage(room) ? Presentation : Headphones}
            variant={canGoLive ? 'secondary' : 'primary'}
            style={styles.button}
            onPress={() => dispatch(listeningStarted(room.id))}
          />
          {canGoLive && <GoLiveButton style={styles.button} />}
        </View>
      }
    >
      {audibleRoom && (
        <Banner
          icon={Headphones}
          message={
            audibleRoom.mode === 'walkie'
              ? `${joinText} pauses your radio until the broadcast ends.`
              : `You’re in ${audibleRoom.name}. ${joinText} leaves that room’s audio.`
          }
        />
      )}
      {denial?.roomId === room.id && (
        <Banner icon={TriangleAlert} tone="warning" message={getErrorMessage(denial)} />
      )}
      <View style={styles.splash}>
        <PodiumSplash />
      </View>
      {room.state !== 'live' && <OffAirCard />}
      <OpenPollCard />
    </ScrollBody>
  );
}

export function PodiumScreen() {
  const dispatch = useAppDispatch();
  const { id: roomId } = useRoom();
  const isListening = useAppSelector(selectAudibleRoomId) === roomId;

  useEffect(() => {
    dispatch(roomOpened(roomId));
  }, [dispatch, roomId]);

  return (
    <Screen width={isListening ? 'full' : 'column'}>
      <PodiumHeader isListening={isListening} />
      <TalkBar />
      {isListening ? <PodiumBody /> : <ListenPrompt />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  splash: { flexGrow: 1, minHeight: 150 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
