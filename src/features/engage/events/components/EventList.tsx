import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import type { EventPeriod } from '../../../../api/generated';
import { listItems } from '../../../../api/pagination';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { useServerTime } from '../../../base/connection/useServerTime';
import { useRoom } from '../../../base/rooms/RoomContext';
import { FilterChips } from '../../components/FilterChips';
import { useEventsInfiniteQuery } from '../eventsApi';
import { EventCard } from './EventCard';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

/** `onCreate` is absent for a member who may not create events. */
export function EventList({ onCreate }: { onCreate?: () => void }) {
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  // No server event announces that an event has ended and moved to the other period.
  const query = useEventsInfiniteQuery(
    { roomId: useRoom().id, period },
    { refetchOnMountOrArgChange: true },
  );
  const nowMs = useServerTime(15_000);

  return (
    <PagedList
      query={query}
      items={listItems(query.currentData)}
      renderItem={event => <EventCard event={event} nowMs={nowMs} />}
      header={
        <FilterChips
          label="Show events"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      }
      emptyState={
        period === 'past' ? (
          <EmptyState
            icon={CalendarDays}
            tone="neutral"
            title="No past events"
            message="Events move here once they end."
          />
        ) : (
          <EmptyState
            icon={CalendarDays}
            title="Nothing planned"
            message={
              onCreate
                ? 'Pick a time and see who’s coming.'
                : 'Events that the hosts plan will show up here.'
            }
          >
            {onCreate && <Button label="Plan an event" onPress={onCreate} />}
          </EmptyState>
        )
      }
    />
  );
}
