import { View } from 'react-native';

import type { Profile, ScheduledEvent } from '../../../../api/generated';
import { Avatar } from '../../../../components/Avatar';
import { Button } from '../../../../components/Button';
import { ErrorState } from '../../../../components/ErrorState';
import { ListRow } from '../../../../components/ListRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Sheet, type SheetProps } from '../../../../components/Sheet';
import { ListSkeleton } from '../../../../components/Skeleton';
import { useSheetSelection } from '../../../../components/useSheetSelection';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { usePersonMenu } from '../../../members/usePersonMenu';
import { useRsvpsInfiniteQuery } from '../eventsApi';
import { RSVP_OPTIONS } from '../lib/eventLabels';

interface RsvpListProps {
  event: ScheduledEvent;
  onSelect: (user: Profile) => void;
}

function RsvpList({ event, onSelect }: RsvpListProps) {
  const viewerId = useCurrentUser().id;
  const query = useRsvpsInfiniteQuery({ roomId: event.roomId, eventId: event.id });
  const rsvps = query.currentData?.pages.flatMap(page => page.items);

  if (!rsvps) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <ListSkeleton rowCount={3} />
    );
  }
  if (rsvps.length === 0) {
    return <SectionHeader title="Nobody has answered." />;
  }
  const groups = RSVP_OPTIONS.map(({ value, label }) => ({
    title: `${label} · ${event.rsvpCounts[value]}`,
    users: rsvps.filter(rsvp => rsvp.answer === value).map(rsvp => rsvp.user),
  })).filter(group => group.users.length > 0);

  return (
    <>
      {groups.map(({ title, users }) => (
        <View key={title}>
          <SectionHeader title={title} />
          {users.map(user => (
            <ListRow
              key={user.id}
              title={user.id === viewerId ? 'You' : user.displayName}
              leading={<Avatar profile={user} size={36} />}
              onPress={user.id === viewerId ? undefined : () => onSelect(user)}
            />
          ))}
        </View>
      ))}
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

export function RsvpSheet({ event, ...props }: SheetProps & { event: ScheduledEvent }) {
  const { selectAction, sheetProps } = useSheetSelection(props);
  const { openPersonMenu, personMenu } = usePersonMenu();
  return (
    <>
      <Sheet title={event.title} {...sheetProps}>
        <RsvpList event={event} onSelect={user => selectAction(() => openPersonMenu(user))} />
      </Sheet>
      {personMenu}
    </>
  );
}
