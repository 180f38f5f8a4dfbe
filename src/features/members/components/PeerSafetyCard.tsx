import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import { useState } from 'react';

import type { Profile } from '../../../api/generated';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

/** Replaces the member list in a direct room. */
export function PeerSafetyCard({ peer }: { peer: Profile }) {
  const [openSheet, setOpenSheet] = useState<'report' | 'block'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ListCard>
        <ListRow icon={Flag} title="Report" onPress={() => setOpenSheet('report')} />
        <ListRow icon={Hand} title="Block" onPress={() => setOpenSheet('block')} />
      </ListCard>
      <ReportSheet isOpen={openSheet === 'report'} onClose={closeSheet} subject={{ user: peer }} />
      <BlockSheet isOpen={openSheet === 'block'} onClose={closeSheet} user={peer} />
    </>
  );
}
