import Navigation from 'lucide-react-native/icons/navigation';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDependencies } from '../../../app/dependencies';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../base/toast/useToast';
import type { MapItem } from '../lib/mapItems';

interface Props {
  destination: MapItem;
  isIconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function DirectionsButton({ destination: { lat, lng, name }, isIconOnly, style }: Props) {
  const toast = useToast();
  const { geolocation } = useDependencies().services;
  const props = {
    label: 'Directions',
    icon: Navigation,
    style,
    onPress: () =>
      void geolocation
        .openDirections({ lat, lng, label: name })
        .catch(() => toast.showMessage('This phone has no maps app to open.')),
  };
  return isIconOnly ? (
    <IconButton {...props} variant="primary" />
  ) : (
    <Button {...props} size="compact" maxFontSizeMultiplier={1.4} />
  );
}
