import { useState } from 'react';

import type { Member } from '../../api/generated';
import { MemberMenu } from './components/MemberMenu';

/** Render `memberMenu` once beside the list. The member stays set while the menu's sheets close. */
export function useMemberMenu() {
  const [member, setMember] = useState<Member>();
  const [isOpen, setIsOpen] = useState(false);

  function openMemberMenu(selectedMember: Member) {
    setMember(selectedMember);
    setIsOpen(true);
  }

  return {
    openMemberMenu,
    memberMenu: member && (
      <MemberMenu
        key={member.userId}
        user={member.user}
        member={member}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
