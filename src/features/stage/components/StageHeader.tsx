import { useAppSelector } from '../../../app/redux';
import { Badge } from '../../../components/Badge';
import { selectIsMicrophoneOn } from '../../call/callSelectors';
import { InviteButton } from '../../invites/components/InviteButton';
import { AudioRouteButton } from '../../live/components/AudioRouteButton';
import { selectIsMediaConnected } from '../../live/liveSlice';
import { RoomHeader } from '../../rooms/components/RoomHeader';
import { useRoom } from '../../rooms/RoomContext';

export function StageHeader({ isListening }: { isListening: boolean }) {
  const isLive = useRoom().state === 'live';
  const isOnAir = useAppSelector(
    state => isListening && selectIsMicrophoneOn(state) && selectIsMediaConnected(state),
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
