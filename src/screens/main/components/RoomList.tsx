import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { EmptyState } from '../../../components/EmptyState';
import { ListCardItem } from '../../../components/ListCard';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { selectIsForeground } from '../../../features/base/connection/connectionSlice';
import { OfflineBanner } from '../../../features/base/connection/OfflineBanner';
import { synchronizeState } from '../../../features/base/connection/syncThunks';
import { selectAudibleRoom } from '../../../features/base/mediaSession/mediaSessionSlice';
import { selectRoomsByActivity } from '../../../features/chat/chatSelectors';
import { useRoomOrder } from '../../../features/rooms/useRoomOrder';
import { makeStyles } from '../../../theme/theme';
import { matchesName } from '../../../utils/text';
import { AudibleRoomCard } from './AudibleRoomCard';
import { NotListeningCard } from './NotListeningCard';
import { RoomListPlaceholder } from './RoomListPlaceholder';
import { RoomRow } from './RoomRow';

const MIN_ROOM_COUNT_FOR_SEARCH = 5;

function isActiveWalkieRoom(room: Room): boolean {
  return room.mode === 'walkie' && room.membership.status === 'active';
}

export function RoomList() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const roomsByActivity = useAppSelector(selectRoomsByActivity);
  const pinnedIds = useAppSelector(state => state.rooms.pinnedIds);
  const isForeground = useAppSelector(selectIsForeground);
  const isVisible = useIsFocused() && isForeground && roomsByActivity.length > 0;
  const { rooms, freezeOrder, refreshOrder } = useRoomOrder(roomsByActivity, pinnedIds, isVisible);
  const audibleRoom = useAppSelector(selectAudibleRoom);
  const refreshControl = useRefreshControl(() => {
    refreshOrder();
    return dispatch(synchronizeState());
  });
  const [query, setQuery] = useState('');

  const hasSearch = rooms.length >= MIN_ROOM_COUNT_FOR_SEARCH || query !== '';
  const listedRooms = rooms.filter(room =>
    query ? matchesName(room.name, query) : room !== audibleRoom,
  );

  const header = (
    <View style={styles.header}>
      {hasSearch && <SearchField label="Search your rooms" value={query} onChangeText={setQuery} />}
      {audibleRoom && !query && <AudibleRoomCard room={audibleRoom} />}
      {!audibleRoom && !query && rooms.some(isActiveWalkieRoom) && <NotListeningCard />}
      {listedRooms.length > 0 && (
        <View style={styles.columnTitles}>
          <SectionHeader title={audibleRoom && !query ? 'Other rooms' : 'All rooms'} />
          {listedRooms.some(isActiveWalkieRoom) && <SectionHeader title="Listen" />}
        </View>
      )}
    </View>
  );
  const noMatches = query ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matches"
      message="None of your rooms has that name. Check the spelling, or look in Discover."
    />
  ) : null;

  return (
    <>
      <FlatList
        data={listedRooms}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} count={listedRooms.length}>
            <RoomRow room={item} />
          </ListCardItem>
        )}
        // Every mounted row runs its selectors on each action, also below an open room.
        windowSize={5}
        ListHeaderComponent={rooms.length > 0 ? header : null}
        ListEmptyComponent={rooms.length > 0 ? noMatches : <RoomListPlaceholder />}
        refreshControl={refreshControl}
        onTouchStart={freezeOrder}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {/* Below the list, so that a weak signal moves no row. */}
      {rooms.length > 0 && <OfflineBanner style={styles.offlineBanner} />}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  offlineBanner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  columnTitles: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
}));
