import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  type Message,
  type Profile,
  useListReactionsQuery,
  useListReadersQuery,
} from '../../../../api/generated';
import { useAppSelector } from '../../../../app/redux';
import { Avatar } from '../../../../components/Avatar';
import { ErrorState } from '../../../../components/ErrorState';
import { ListRow } from '../../../../components/ListRow';
import { Sheet, type SheetProps } from '../../../../components/Sheet';
import { ListSkeleton } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { useSheetSelection } from '../../../../components/useSheetSelection';
import { selectRoomKeys } from '../../../base/encryption/encryptionSlice';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import type { DecryptedMessage } from '../../lib/encryptedMessages';
import { couldOpenMessage } from '../../lib/readers';
import { useMessageCommands } from '../../MessageCommandsContext';
import { MessageSummary } from './MessageSummary';

const MAX_ROW_COUNT = 100;
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

type Props = Omit<SheetProps, 'message'> & { message: DecryptedMessage };

interface PeopleSheetProps extends Omit<Props, 'message'> {
  entry: Message;
  rows: { user: Profile; emoji?: string }[] | undefined;
  emptyText: string;
  query: { data?: { nextCursor: string | null }; error?: unknown; refetch: () => unknown };
}

function getQueryArguments({ roomId, id }: Message) {
  return { roomId, messageId: id, limit: MAX_ROW_COUNT };
}

function PeopleSheet({ entry, rows, emptyText, query, ...props }: PeopleSheetProps) {
  const viewerId = useCurrentUser().id;
  const { openPerson } = useMessageCommands();
  const { selectAction, sheetProps } = useSheetSelection(props);

  function renderRows(): ReactNode {
    if (!rows) {
      return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <ListSkeleton rowCount={2} />
      );
    }
    return rows.map(({ user, emoji }) => (
      <ListRow
        key={user.id}
        title={user.displayName}
        leading={<Avatar profile={user} size={36} />}
        trailing={emoji && <Text variant="title">{emoji}</Text>}
        onPress={user.id === viewerId ? undefined : () => selectAction(() => openPerson(user))}
      />
    ));
  }

  return (
    <Sheet {...props} {...sheetProps} message={rows?.length === 0 ? emptyText : undefined}>
      <MessageSummary entry={entry} />
      <View>{renderRows()}</View>
      {query.data?.nextCursor && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          Showing the first {MAX_ROW_COUNT} people.
        </Text>
      )}
    </Sheet>
  );
}

export function ReactionsSheet({ message, ...props }: Props) {
  const query = useListReactionsQuery(getQueryArguments(message), QUERY_OPTIONS);
  return (
    <PeopleSheet
      {...props}
      title="Reactions"
      entry={message}
      query={query}
      rows={query.data?.items}
      emptyText="Nobody has reacted yet."
    />
  );
}

export function ReadersSheet({ message, ...props }: Props) {
  const query = useListReadersQuery(getQueryArguments(message), QUERY_OPTIONS);
  const keys = useAppSelector(state => selectRoomKeys(state, message.roomId));
  const readers = query.data?.items.filter(user => couldOpenMessage(keys, message, user.id));
  return (
    <PeopleSheet
      {...props}
      title="Read by"
      entry={message}
      query={query}
      rows={readers?.map(user => ({ user }))}
      emptyText="Nobody has read this yet."
    />
  );
}
