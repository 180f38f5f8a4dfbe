import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { useAppSelector } from '../../../../app/redux';
import { Badge } from '../../../../components/Badge';
import { selectContact } from '../encryptionSlice';

const CHANGED_BADGE = { label: 'Changed', tone: 'warning', icon: ShieldAlert } as const;
const BADGES = {
  unverified: { label: 'Not verified', tone: 'neutral' },
  verified: { label: 'Verified', tone: 'receive', icon: ShieldCheck },
  changed: CHANGED_BADGE,
  needsApproval: CHANGED_BADGE,
} as const;

export function TrustBadge({ userId }: { userId: string }) {
  const status = useAppSelector(state => selectContact(state, userId)?.status);
  return (
    <View>
      <Badge {...BADGES[status ?? 'unverified']} />
    </View>
  );
}
