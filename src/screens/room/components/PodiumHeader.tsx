import { useAppSelector } from '../../../app/redux';
import { Badge } from '../../../components/Badge';
import { AudioRouteButton } from '../../../features/base/mediaSession/AudioRouteButton';
import { selectIsMediaConnected } from '../../../features/base/mediaSession/mediaSessionSlice';
import { useRoom } from '../../../features/base/rooms/RoomContext';
import { selectHasEnabledDevice } from '../../../features/call/callSelectors';
import { InviteButton } from '../../../features/invites/components/InviteButton';
import { RoomHeader } from './RoomHeader';

export function PodiumHeader({ isListening }: { isListening: boolean }) {
  const isLive = useRoom().state === 'live';
  const isOnAir = useAppSelector(
    state => isListening && selectHasEnabledDevice(state) && selectIsMediaConnected(state),
  );
  const badge = isOnAir ? (
    <Badge label="On air" tone="transmit" hasDot />
  ) : (
    <Badge label="Live" tone="receive" hasDot />
  );

  return (
    <RoomHeader badge={isLive ? badge : undefined}>
      {isLive && isListening ? <AudioRouteButton /> : <InviteButton />}
    </RoomHeader>
  );
}
