import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { getErrorMessage } from '../../../api/errorMessages';
import { useInviteContactsMutation, type Room } from '../../../api/generated';
import { listItems } from '../../../api/pagination';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { InlineError } from '../../../components/InlineError';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { makeStyles } from '../../../theme/theme';
import { formatCount } from '../../../utils/format';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { OfflineBanner } from '../../base/connection/OfflineBanner';
import { useRoom } from '../../base/rooms/RoomContext';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { useToast } from '../../base/toast/useToast';
import { useContactsInfiniteQuery } from '../invitesApi';
import { getCapacityWarning } from '../lib/getCapacityWarning';
import { ContactRow } from './ContactRow';
import { SourceRoomButton } from './SourceRoomButton';

const NO_MATCHES = {
  icon: SearchX,
  title: 'No matches',
  message: 'Check the spelling, or send them the invite link.',
};
const NO_CONTACTS = {
  icon: Users,
  title: 'Nobody left to add',
  message: 'Everyone from those rooms is already here. Share the invite link to bring in others.',
};

/** Selects people from the user's other rooms and invites them. It must be the screen's direct child. */
export function ContactPicker({ onInvited }: { onInvited: () => void }) {
  const styles = useStyles();
  const room = useRoom();
  const { inviteeMaxCount } = useCurrentUser().inputLimits;
  const { showMessage } = useToast();
  const [searchText, setSearchText] = useState('');
  const [sourceRoom, setSourceRoom] = useState<Room>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [inviteContacts, { error, isLoading }] = useInviteContactsMutation();
  const nameQuery = useDebouncedValue(searchText.trim());
  const query = useContactsInfiniteQuery(
    { roomId: room.id, sourceRoomId: sourceRoom?.id, query: nameQuery, limit: inviteeMaxCount },
    { refetchOnMountOrArgChange: true },
  );

  const selectableIds = listItems(query.currentData).flatMap(contact =>
    contact.isInvited ? [] : contact.id,
  );
  const areAllSelected = selectableIds.every(id => selectedIds.includes(id));
  const selectionLabel = formatCount(selectedIds.length, 'person', 'people');
  const isOverLimit = selectedIds.length > inviteeMaxCount;
  const capacityWarning = getCapacityWarning(room, selectedIds.length);

  function changeSelection(ids: string[], isSelected: boolean) {
    const otherIds = selectedIds.filter(id => !ids.includes(id));
    setSelectedIds(isSelected ? [...otherIds, ...ids] : otherIds);
  }

  async function sendInvites() {
    const result = await inviteContacts({ roomId: room.id, invitees: { userIds: selectedIds } });
    if (!result.error) {
      showMessage(`Invited ${selectionLabel}`);
      onInvited();
    }
  }

  const header = (
    <>
      <SearchField label="Search people" value={searchText} onChangeText={setSearchText} />
      <OfflineBanner />
      <View style={styles.filters}>
        <SourceRoomButton value={sourceRoom} onChange={setSourceRoom} />
        {selectableIds.length > 1 && (
          <Button
            label={areAllSelected ? 'Clear' : 'Select all'}
            variant="text"
            size="compact"
            onPress={() => changeSelection(selectableIds, !areAllSelected)}
          />
        )}
      </View>
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <PagedList
        query={query}
        isGrouped
        header={header}
        renderItem={contact => {
          const isSelected = selectedIds.includes(contact.id);
          return (
            <ContactRow
              contact={contact}
              isSelected={isSelected}
              onToggle={() => changeSelection([contact.id], !isSelected)}
            />
          );
        }}
        emptyState={<EmptyState {...(nameQuery ? NO_MATCHES : NO_CONTACTS)} tone="neutral" />}
      />
      <View style={styles.footer}>
        {capacityWarning && <Banner tone="warning" icon={Users} message={capacityWarning} />}
        <InlineError
          message={
            isOverLimit
              ? `Invite up to ${inviteeMaxCount} people at a time.`
              : error && getErrorMessage(error)
          }
        />
        <Button
          label={selectedIds.length > 0 ? `Invite ${selectionLabel}` : 'Choose people'}
          disabled={selectedIds.length === 0 || isOverLimit}
          isLoading={isLoading}
          onPress={sendInvites}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { flex: 1 },
  filters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
