import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';

/** Follows the name of an encrypted room. */
export function EncryptedMark() {
  return (
    <View accessible role="img" aria-label="End-to-end encrypted">
      <Icon icon={Lock} size={14} color="onSurfaceVariant" />
    </View>
  );
}
