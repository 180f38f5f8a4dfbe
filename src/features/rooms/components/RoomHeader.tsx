import type { PropsWithChildren } from 'react';

import { useAppSelector } from '../../../app/redux';
import { Header } from '../../../components/Header';
import { selectIsOffline } from '../../connection/connectionSlice';
import { describeAttendance } from '../lib/roomLabels';
import { useRoom } from '../RoomContext';
import { RoomMenu } from './RoomMenu';

/** The header of every room tab. `children` are the tab's own actions. */
export function RoomHeader({ subtitle, children }: PropsWithChildren<{ subtitle?: string }>) {
  const room = useRoom();
  const isOffline = useAppSelector(selectIsOffline);
  const liveColor = room.state === 'live' ? 'receive' : undefined;

  return (
    <Header
      title={room.name}
      subtitle={isOffline ? 'Reconnecting…' : (subtitle ?? describeAttendance(room))}
      statusColor={isOffline ? 'warning' : liveColor}
    >
      {children}
      <RoomMenu />
    </Header>
  );
}
