import CalendarDays from 'lucide-react-native/icons/calendar-days';

import type { ScheduledEvent } from '../../../../api/generated';
import { ListRow } from '../../../../components/ListRow';
import { useMainNavigation } from '../../../../navigation/types';
import { formatDayAndTime } from '../lib/eventLabels';

/** Names an event outside the Engage tab, and leads to it. */
export function EventRow({ event, nowMs }: { event: ScheduledEvent; nowMs: number }) {
  const navigation = useMainNavigation();
  const { roomId, title, startsAt } = event;
  return (
    <ListRow
      icon={CalendarDays}
      title={title}
      subtitle={formatDayAndTime(startsAt, nowMs)}
      onPress={() =>
        navigation.navigate('Room', { roomId, screen: 'Engage', params: { section: 'events' } })
      }
    />
  );
}
