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
} from '../../features/live/liveSlice';
import { OpenPollCard } from '../../features/polls/components/OpenPollCard';
import { useRoom } from '../../features/rooms/RoomContext';
import { OffAirCard } from '../../features/stage/components/OffAirCard';
import { StageBody } from '../../features/stage/components/StageBody';
import { StageHeader } from '../../features/stage/components/StageHeader';
import { StageSplash } from '../../features/stage/components/StageSplash';

/** Shown while the user hears another room, or none. */
function ListenPrompt() {
  const dispatch = useAppDispatch();
  const room = useRoom();
  const audibleRoom = useAppSelector(selectAudibleRoom);
  const refusal = useAppSelector(state => state.live.refusal);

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
      <StageSplash />
      {room.state !== 'live' && <OffAirCard />}
      <OpenPollCard />
      {audibleRoom && (
        <Banner
          icon={Headphones}
          message={`You’re in ${audibleRoom.name}. Listening here leaves that room’s audio.`}
        />
      )}
      {refusal?.roomId === room.id && (
        <Banner icon={TriangleAlert} tone="warning" message={getErrorMessage(refusal)} />
      )}
    </ScrollBody>
  );
}

export function StageScreen() {
  const dispatch = useAppDispatch();
  const { id: roomId } = useRoom();
  const isListening = useAppSelector(selectAudibleRoomId) === roomId;

  useEffect(() => {
    dispatch(roomOpened(roomId));
  }, [dispatch, roomId]);

  return (
    <Screen>
      <StageHeader isListening={isListening} />
      {isListening ? <StageBody /> : <ListenPrompt />}
    </Screen>
  );
}
