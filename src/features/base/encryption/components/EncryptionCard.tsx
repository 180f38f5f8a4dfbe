import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { useMainNavigation } from '../../../../navigation/types';
import { useRoom } from '../../rooms/RoomContext';
import { CoverageRows } from './CoverageRows';

export function EncryptionCard() {
  const navigation = useMainNavigation();
  const roomId = useRoom().id;
  return (
    <ListCard>
      <ListRow icon={Lock} title="End-to-end encrypted" />
      <CoverageRows />
      <ListRow
        icon={ShieldCheck}
        title="Safety numbers"
        onPress={() => navigation.navigate('SafetyNumbers', { roomId })}
      />
    </ListCard>
  );
}
