import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import type { Invite, ListedInvite } from '../../../api/generated';
import { listItems } from '../../../api/pagination';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { makeStyles } from '../../../theme/theme';
import { useServerTime } from '../../base/connection/useServerTime';
import { useRoom } from '../../base/rooms/RoomContext';
import { useInvitesInfiniteQuery } from '../invitesApi';
import { describeInviteEnd, describeInviteLimits } from '../lib/describeInvite';
import { formatInviteCode } from '../lib/inviteCode';
import { ManageInviteSheet } from './ManageInviteSheet';
import { NewInviteSheet } from './NewInviteSheet';

export function InviteList() {
  const styles = useStyles();
  const room = useRoom();
  const query = useInvitesInfiniteQuery(room.id, { refetchOnMountOrArgChange: true });
  const nowMs = useServerTime(10_000);
  const [openSheet, setOpenSheet] = useState<'new' | 'manage'>();
  const [selectedInvite, setSelectedInvite] = useState<Invite | ListedInvite>();
  // The list has the current count of uses, but lacks an invite that was just made or revoked.
  const listedInvite = listItems(query.currentData).find(({ id }) => id === selectedInvite?.id);
  const closeSheet = () => setOpenSheet(undefined);

  function showInvite(invite: Invite | ListedInvite) {
    setSelectedInvite(invite);
    setOpenSheet('manage');
  }

  function renderInvite(invite: ListedInvite) {
    const endLabel = describeInviteEnd(invite, nowMs);
    const creatorName =
      invite.creator?.id === room.membership.userId ? 'you' : invite.creator?.displayName;
    return (
      <ListRow
        icon={invite.invitee ? UserPlus : Link}
        title={invite.invitee ? `For ${invite.invitee.displayName}` : formatInviteCode(invite.code)}
        subtitle={`${describeInviteLimits(invite, nowMs)}\nBy ${creatorName ?? 'a deleted user'}`}
        trailing={endLabel && <Badge label={endLabel} tone="neutral" />}
        onPress={() => showInvite(invite)}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        isGrouped
        renderItem={renderInvite}
        emptyState={
          <EmptyState
            icon={Link}
            title="No active invites"
            message="Make a link that expires, or that works for a set number of people."
          />
        }
      />
      <Button
        label="New invite"
        icon={Plus}
        style={styles.newButton}
        onPress={() => setOpenSheet('new')}
      />
      <NewInviteSheet isOpen={openSheet === 'new'} onClose={closeSheet} onCreated={showInvite} />
      {selectedInvite && (
        <ManageInviteSheet
          invite={listedInvite ?? selectedInvite}
          nowMs={nowMs}
          isOpen={openSheet === 'manage'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  newButton: { margin: spacing.lg, marginTop: spacing.sm },
}));
