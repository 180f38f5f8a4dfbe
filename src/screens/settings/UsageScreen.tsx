import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useGetUsageQuery } from '../../api/generated';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { OfflineBanner } from '../../features/base/connection/OfflineBanner';
import { radius } from '../../theme/layout';
import { LargeMessageList } from './components/LargeMessageList';
import { RoomQuotaCard, StorageCard } from './components/QuotaCards';

export function UsageScreen() {
  const { data: usage, error, refetch } = useGetUsageQuery();
  // A purchase on the Plans screen changes the limit.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function renderContent() {
    if (usage) {
      return (
        <>
          <OfflineBanner />
          <StorageCard quota={usage.storageBytes} />
          <RoomQuotaCard owned={usage.ownedRooms} joined={usage.joinedRooms} />
          <LargeMessageList messages={usage.largestMessages} />
        </>
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <>
        <Skeleton height={132} borderRadius={radius.card} />
        <Skeleton height={132} borderRadius={radius.card} />
        <ListSkeleton rowCount={3} />
      </>
    );
  }

  return (
    <Screen>
      <Header title="Storage and limits" />
      <ScrollBody>{renderContent()}</ScrollBody>
    </Screen>
  );
}
