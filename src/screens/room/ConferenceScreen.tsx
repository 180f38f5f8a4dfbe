import { useState } from 'react';

import { useAppSelector } from '../../app/redux';
import { Screen } from '../../components/Screen';
import { selectAudibleRoomId } from '../../features/base/mediaSession/mediaSessionSlice';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { AfterCall } from '../../features/conference/components/AfterCall';
import { DeviceCheck } from '../../features/conference/components/DeviceCheck';
import { InviteButton } from '../../features/invites/components/InviteButton';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import { ActiveCall } from './components/ActiveCall';
import { RoomHeader } from './components/RoomHeader';

export function ConferenceScreen() {
  const { id: roomId, state: roomState } = useRoom();
  const isAnswerPending = useAppSelector(state => state.conference.isAnswerPending);
  const isInCall = useAppSelector(selectAudibleRoomId) === roomId;
  const denialCode = useAppSelector(({ mediaSession }) =>
    mediaSession.denial?.roomId === roomId ? mediaSession.denial.code : undefined,
  );
  const hasCallEnded = denialCode === 'call_ended';
  // The device check opens the camera, so after a call it returns only on request.
  const [wasInCall, setWasInCall] = useState(hasCallEnded && roomState !== 'live');
  if (isInCall && !wasInCall) {
    setWasInCall(true);
  }

  if (isInCall) {
    return (
      <Screen width="full">
        <ActiveCall />
      </Screen>
    );
  }
  return (
    <Screen width="split">
      <RoomHeader>
        <InviteButton />
      </RoomHeader>
      <TalkBar />
      {wasInCall && (!denialCode || hasCallEnded) ? (
        <AfterCall hasCallEnded={hasCallEnded} onReturn={() => setWasInCall(false)} />
      ) : (
        !isAnswerPending && <DeviceCheck denialCode={hasCallEnded ? undefined : denialCode} />
      )}
    </Screen>
  );
}
