import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState } from 'react';

import { useAppSelector } from '../../app/redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ActiveCall } from '../../features/conference/components/ActiveCall';
import { DeviceCheck } from '../../features/conference/components/DeviceCheck';
import { InviteButton } from '../../features/invites/components/InviteButton';
import { selectAudibleRoomId } from '../../features/live/liveSlice';
import { RoomHeader } from '../../features/rooms/components/RoomHeader';
import { useRoom } from '../../features/rooms/RoomContext';

export function CallScreen() {
  const roomId = useRoom().id;
  const isInCall = useAppSelector(selectAudibleRoomId) === roomId;
  const refusalCode = useAppSelector(({ live }) =>
    live.refusal?.roomId === roomId ? live.refusal.code : undefined,
  );
  const hasCallEnded = refusalCode === 'call_ended';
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
      {wasInCall && (!refusalCode || hasCallEnded) ? (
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
        <DeviceCheck refusalCode={hasCallEnded ? undefined : refusalCode} />
      )}
    </Screen>
  );
}
