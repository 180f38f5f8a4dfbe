import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDependencies } from '../app/dependencies';
import { Banner } from './Banner';

interface Props {
  icon: LucideIcon;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Explains a denied permission and links to the phone's settings. */
export function PermissionBanner(props: Props) {
  const { systemUi } = useDependencies().services;
  return (
    <Banner
      {...props}
      tone="warning"
      action={{ label: 'Open Settings', onPress: () => void systemUi.openSettings() }}
    />
  );
}
