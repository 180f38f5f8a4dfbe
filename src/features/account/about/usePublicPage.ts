import { Linking } from 'react-native';

import { useDependencies } from '../../../app/dependencies';
import { useToast } from '../../base/toast/useToast';

export type PublicPage = 'terms' | 'privacy' | 'support';

/** Returns a function that opens one of the server's web pages in the browser. */
export function usePublicPage() {
  const { config } = useDependencies();
  const toast = useToast();
  return (page: PublicPage) =>
    void Linking.openURL(`${config.serverUrl}/${page}`).catch(toast.showError);
}
