import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { selectIsOffline } from './connectionSlice';

interface Props {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ message = 'You’re offline. Reconnecting…', style }: Props) {
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <Banner tone="warning" icon={WifiOff} message={message} style={style} />
  ) : null;
}
