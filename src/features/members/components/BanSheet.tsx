import type { Profile } from '../../../api/generated';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import type { SheetProps } from '../../../components/Sheet';
import { useModeration } from '../useModeration';

export function BanSheet({ user, ...props }: SheetProps & { user: Profile }) {
  const { moderateMember } = useModeration();
  return (
    <ConfirmSheet
      {...props}
      title={`Ban ${user.displayName}?`}
      message="They can’t come back until a host unbans them. Invites they made stop working."
      confirmLabel="Ban"
      onConfirm={() => moderateMember('ban', user)}
    />
  );
}
