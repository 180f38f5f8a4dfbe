import Headphones from 'lucide-react-native/icons/headphones';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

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
import { useRoom } from '../../features/base/rooms/RoomContext';
import { OpenPollCard } from '../../features/engage/polls/components/OpenPollCard';
import { PodiumSplash } from '../../features/podium/components/PodiumSplash';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import { OffAirCard } from './components/OffAirCard';
import { PodiumBody } from './components/PodiumBody';
import { PodiumHeader } from './components/PodiumHeader';

/** Shown while the user hears another room, or none. */
function ListenPrompt() {
  const dispatch = useAppDispatch();
  const room = useRoom();
  const audibleRoom = useAppSelector(selectAudibleRoom);
  const denial = useAppSelector(state => state.mediaSession.denial);

  return (
    <ScrollBody
      footer={
        <Button
          label="Listen here"
          icon={Headphones}
          onPress={() => dispatch(listeningStarted(room.id))}
        />
      }
    >
      <PodiumSplash />
      {room.state !== 'live' && <OffAirCard />}
      <OpenPollCard />
      {audibleRoom && (
        <Banner
          icon={Headphones}
          message={
            audibleRoom.mode === 'walkie'
              ? 'Listening here pauses your radio until the broadcast ends.'
              : `You’re in ${audibleRoom.name}. Listening here leaves that room’s audio.`
          }
        />
      )}
      {denial?.roomId === room.id && (
        <Banner icon={TriangleAlert} tone="warning" message={getErrorMessage(denial)} />
      )}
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
    <Screen>
      <PodiumHeader isListening={isListening} />
      <TalkBar />
      {isListening ? <PodiumBody /> : <ListenPrompt />}
    </Screen>
  );
}
