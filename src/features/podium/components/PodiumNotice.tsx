import Clock from 'lucide-react-native/icons/clock';
import MicOff from 'lucide-react-native/icons/mic-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';

import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import { OfflineBanner } from '../../base/connection/OfflineBanner';
import { selectIsMediaConnected } from '../../base/mediaSession/mediaSessionSlice';
import { isOnStage } from '../../base/rooms/isOnStage';
import { useRoom } from '../../base/rooms/RoomContext';

/** A shorter gap, as when someone is invited to the stage, is not worth moving the layout for. */
const CONNECTION_NOTICE_DELAY_MS = 1500;

/** The most important thing that keeps the user from hearing or being heard. */
export function PodiumNotice() {
  const room = useRoom();
  const { state: roomState, membership } = room;
  const isOffline = useAppSelector(selectIsOffline);
  const isConnected = useAppSelector(selectIsMediaConnected);
  const wasConnected = useDebouncedValue(isConnected, CONNECTION_NOTICE_DELAY_MS);
  const isHostAbsent = useAppSelector(state => roomState === 'live' && state.podium.isHostAbsent);
  const wasHostAbsent = useDebouncedValue(isHostAbsent, CONNECTION_NOTICE_DELAY_MS);
  const isMicrophoneDenied = useAppSelector(state => state.mediaSession.isMicrophoneDenied);
  const isJoinDeferred = useAppSelector(state => state.mediaSession.isJoinDeferred);
  const isSpeaker = isOnStage(room);

  if (isOffline) {
    const impactText = isSpeaker ? 'Nobody can hear you' : 'You can’t hear the broadcast';
    return <OfflineBanner message={`You’re offline. ${impactText} until you reconnect.`} />;
  }
  if (isJoinDeferred) {
    return (
      <Banner
        icon={Users}
        tone="neutral"
        message="Lots of people are joining. Stay here and you’ll be connected."
      />
    );
  }
  if (roomState !== 'live') {
    return null;
  }
  if (!isConnected) {
    return !wasConnected && <Banner icon={RefreshCw} tone="neutral" message="Connecting audio…" />;
  }
  if (isHostAbsent && wasHostAbsent) {
    return <Banner icon={Clock} tone="warning" message="The host is away. Stay tuned." />;
  }
  if (isSpeaker && membership.mutedByHost) {
    return <Banner icon={MicOff} tone="warning" message="A host has muted you." />;
  }
  return (
    isSpeaker &&
    isMicrophoneDenied && <PermissionBanner icon={MicOff} message="Microphone access is off." />
  );
}
