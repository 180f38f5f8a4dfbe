import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type Ref, useImperativeHandle, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

export interface DiscardGuardHandle {
  /** Calls `onDiscard` at once if there are no changes, and otherwise if the user agrees. */
  confirmDiscard: (onDiscard: () => void) => void;
}

interface Props {
  hasChanges: boolean;
  /** For ways to leave the form other than navigation. */
  ref?: Ref<DiscardGuardHandle>;
}

/** Asks before the user goes back from a form with unsaved changes. */
export function DiscardGuard({ hasChanges, ref }: Props) {
  const navigation = useNavigation();
  const [request, setRequest] = useState<{ onDiscard: () => void }>();

  usePreventRemove(hasChanges, ({ data }) =>
    setRequest({ onDiscard: () => navigation.dispatch(data.action) }),
  );
  useImperativeHandle(ref, () => ({
    confirmDiscard: onDiscard => (hasChanges ? setRequest({ onDiscard }) : onDiscard()),
  }));

  return (
    <ConfirmSheet
      isOpen={request !== undefined}
      onClose={() => setRequest(undefined)}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => request?.onDiscard()}
    />
  );
}
