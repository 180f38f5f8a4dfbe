import { useEffect } from 'react';

import { useAppDispatch } from '../../app/redux';
import { Header, HeaderAccessoryContext } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { REPLAY_TEXTS } from '../../features/base/rooms/replayOptions';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { RoomTheme } from '../../features/base/rooms/RoomTheme';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import { syncReceipts } from '../../features/walkie/receiptThunks';
import { MissedTurnList } from '../../features/walkie/replay/MissedTurnList';
import { ReplayControls } from '../../features/walkie/replay/ReplayControls';
import { ReplayTimeline } from '../../features/walkie/replay/ReplayTimeline';

export function ReplayScreen() {
  const dispatch = useAppDispatch();
  const { id: roomId, color, name, permissions, replayMinutes } = useRoom();
  const canReplay = permissions.includes('replay');

  // The audio of a missed turn can have expired since the last synchronization.
  useEffect(() => dispatch(syncReceipts(roomId)), [dispatch, roomId]);

  return (
    <Screen>
      <HeaderAccessoryContext value={<TalkBar replayRoomId={roomId} />}>
        <Header
          title={canReplay ? `Replay · last ${REPLAY_TEXTS[replayMinutes].label}` : 'Missed turns'}
          subtitle={name}
        />
      </HeaderAccessoryContext>
      <RoomTheme color={color}>
        {canReplay ? <ReplayTimeline roomId={roomId} /> : <MissedTurnList roomId={roomId} />}
        <ReplayControls roomId={roomId} />
      </RoomTheme>
    </Screen>
  );
}
