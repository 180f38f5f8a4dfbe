import Navigation from 'lucide-react-native/icons/navigation';

import { useDependencies } from '../../../app/dependencies';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import type { MeetPinItem } from '../lib/mapItems';

interface Props {
  pin: MeetPinItem;
  size: 'regular' | 'compact' | 'icon';
  onError: (message: string) => void;
}

export function DirectionsButton({ pin: { lat, lng, name }, size, onError }: Props) {
  const { geolocation } = useDependencies().services;
  const props = {
    label: 'Directions',
    icon: Navigation,
    onPress: () =>
      void geolocation
        .openDirections({ lat, lng, label: name })
        .catch(() => onError('This phone has no maps app to open.')),
  };
  return size === 'icon' ? (
    <IconButton {...props} variant="primary" />
  ) : (
    <Button {...props} size={size} />
  );
}
