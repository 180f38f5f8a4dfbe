import { useCallback, useState } from 'react';

import type { Profile } from '../../api/generated';
import { PersonMenu } from './components/PersonMenu';

/** Like `useMemberMenu`, for a list that has only profiles. */
export function usePersonMenu() {
  const [selection, setSelection] = useState<{ user: Profile; isOpen: boolean }>();

  return {
    openPersonMenu: useCallback((user: Profile) => setSelection({ user, isOpen: true }), []),
    personMenu: selection && (
      <PersonMenu
        key={selection.user.id}
        {...selection}
        onClose={() => setSelection({ ...selection, isOpen: false })}
      />
    ),
  };
}
