import {
  type ScheduledEventInput,
  useCreateScheduledEventMutation,
  useUpdateScheduledEventMutation,
} from '../../api/generated';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { EventForm } from '../../features/engage/events/components/EventForm';
import type { MainScreenProps } from '../../navigation/types';

export function EventEditorScreen({ navigation, route }: MainScreenProps<'EventEditor'>) {
  const { roomId, event } = route.params;
  const room = useRoom();
  const [createEvent] = useCreateScheduledEventMutation();
  const [updateEvent] = useUpdateScheduledEventMutation();

  async function saveEvent(scheduledEventInput: ScheduledEventInput) {
    const request = event
      ? updateEvent({ roomId, eventId: event.id, scheduledEventInput })
      : createEvent({ roomId, scheduledEventInput });
    await request.unwrap();
    navigation.goBack();
  }

  return (
    <Screen>
      <Header title={event ? 'Edit event' : 'New event'} subtitle={room.name} />
      <EventForm event={event} onSubmit={saveEvent} />
    </Screen>
  );
}
