import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState } from 'react';

import { useAppSelector } from '../../app/redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { selectAudibleRoomId } from '../../features/base/mediaSession/mediaSessionSlice';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { DeviceCheck } from '../../features/conference/components/DeviceCheck';
import { InviteButton } from '../../features/invites/components/InviteButton';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import { ActiveCall } from './components/ActiveCall';
import { RoomHeader } from './components/RoomHeader';

export function ConferenceScreen() {
  const roomId = useRoom().id;
  const isInCall = useAppSelector(selectAudibleRoomId) === roomId;
  const denialCode = useAppSelector(({ mediaSession }) =>
    mediaSession.denial?.roomId === roomId ? mediaSession.denial.code : undefined,
  );
  const hasCallEnded = denialCode === 'call_ended';
  // The device check opens the camera, so after a call it returns only on request.
  const [wasInCall, setWasInCall] = useState(false);
  if (isInCall && !wasInCall) {
    setWasInCall(true);
  }

  if (isInCall) {
    return (
      <Screen>
        <ActiveCall />
      </Screen>
    );
  }
  return (
    <Screen>
      <RoomHeader>
        <InviteButton />
      </RoomHeader>
      <TalkBar />
      {wasInCall && (!denialCode || hasCallEnded) ? (
        <EmptyState
          icon={PhoneOff}
          title={hasCallEnded ? 'The call has ended' : 'You left the call'}
          message="Your camera and microphone are off."
        >
          <Button
            label={hasCallEnded ? 'Call again' : 'Rejoin'}
            onPress={() => setWasInCall(false)}
          />
        </EmptyState>
      ) : (
        <DeviceCheck denialCode={hasCallEnded ? undefined : denialCode} />
      )}
    </Screen>
  );
}
