import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { Header, HeaderAccessoryContext, type HeaderProps } from '../../../components/Header';
import { AiConsentBar } from '../../../features/assistant/AiConsentBar';
import { selectIsOffline } from '../../../features/base/connection/connectionSlice';
import { useRoom } from '../../../features/base/rooms/RoomContext';
import { RoomIcon } from '../../../features/base/rooms/RoomIcon';
import { describeAttendance } from '../../../features/base/rooms/roomLabels';
import { WaitingBar } from '../../../features/members/components/WaitingBar';
import { RoomRecordingBar } from '../../../features/recordings/components/RoomRecordingBar';
import { EncryptedMark } from '../../../features/rooms/components/EncryptedMark';
import { RoomMenu } from './RoomMenu';

const MIN_WIDTH_FOR_ICON = 360;

const ROOM_BARS = (
  <>
    <RoomRecordingBar />
    <AiConsentBar />
    <WaitingBar />
  </>
);

/** The header of every room tab. `children` are the tab's own actions. Each tab places its talk bar. */
export function RoomHeader({
  subtitle,
  badge,
  children,
}: PropsWithChildren<Pick<HeaderProps, 'subtitle' | 'badge'>>) {
  const room = useRoom();
  const isOffline = useAppSelector(selectIsOffline);
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON;
  const liveColor = room.state === 'live' ? 'receive' : undefined;

  return (
    <HeaderAccessoryContext value={ROOM_BARS}>
      <Header
        title={room.name}
        leading={hasIcon && <RoomIcon room={room} size={36} />}
        titleAccessory={room.encrypted && <EncryptedMark />}
        subtitle={isOffline ? 'Reconnecting…' : (subtitle ?? describeAttendance(room))}
        badge={isOffline ? undefined : badge}
        statusColor={isOffline ? 'warning' : liveColor}
      >
        {children}
        <RoomMenu />
      </Header>
    </HeaderAccessoryContext>
  );
}
