import { useIsFocused } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';

import type { RoomPreview } from '../../../../api/generated';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { SearchField } from '../../../../components/SearchField';
import { useMainNavigation } from '../../../../navigation/types';
import { useDebouncedValue } from '../../../../utils/useDebouncedValue';
import { OfflineBanner } from '../../../base/connection/OfflineBanner';
import { usePublicRoomsInfiniteQuery } from '../discoverApi';
import { PublicRoomRow } from './PublicRoomRow';

export function PublicRoomList({ onOpenMenu }: { onOpenMenu: (room: RoomPreview) => void }) {
  const navigation = useMainNavigation();
  const isFocused = useIsFocused();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = usePublicRoomsInfiniteQuery(searchText);
  const { refetch } = query;

  // The tab stays mounted, and no event announces other people's rooms.
  useEffect(() => {
    if (isFocused) {
      void refetch();
    }
  }, [isFocused, refetch, searchText]);

  const emptyState = searchText ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No rooms found"
      message="Hidden rooms never show up here. You join those with an invite."
    >
      <Button
        label="I have an invite"
        variant="secondary"
        onPress={() => navigation.navigate('JoinRoom')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Compass}
      title="No public rooms yet"
      message="To list a new room here, turn off Hidden under More options."
    >
      <Button label="Create a room" onPress={() => navigation.navigate('CreateRoom')} />
    </EmptyState>
  );

  return (
    <PagedList
      query={query}
      isGrouped
      renderItem={room => <PublicRoomRow room={room} onOpenMenu={() => onOpenMenu(room)} />}
      header={
        <>
          <SearchField label="Search public rooms" value={text} onChangeText={setText} />
          {query.currentData && <OfflineBanner />}
        </>
      }
      emptyState={emptyState}
    />
  );
}
