import Ban from 'lucide-react-native/icons/ban';
import type { StyleProp, ViewStyle } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { usePublicPage } from '../../../features/account/about/usePublicPage';

export function SuspensionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const openPage = usePublicPage();
  return (
    <Banner
      tone="error"
      icon={Ban}
      message={getErrorMessage({ code: 'account_suspended' })}
      action={{ label: 'Contact us', onPress: () => openPage('support') }}
      style={style}
    />
  );
}
