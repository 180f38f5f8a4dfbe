import type { Profile } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import type { SheetProps } from '../../../components/Sheet';
import { blockUser } from '../../base/blocks/blockThunks';

export function BlockSheet({ user, isOpen, onClose }: SheetProps & { user: Profile }) {
  const dispatch = useAppDispatch();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Block ${user.displayName}?`}
      message="You won’t see their messages, reactions or questions, or hear their walkie turns or emergencies. Direct talk and alerts end. Neither of you will see the other’s location. They won’t be told. You’ll still hear them in calls and broadcasts."
      confirmLabel="Block"
      onConfirm={() => dispatch(blockUser(user))}
    />
  );
}
