import { useAppSelector } from '../app/redux';
import { Screen } from '../components/Screen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { StorageErrorScreen } from '../screens/auth/StorageErrorScreen';
import { AuthStack } from './AuthStack';
import { MainStack } from './MainStack';

export function RootNavigator() {
  const status = useAppSelector(state => state.session.status);
  const hasProfile = useAppSelector(state => Boolean(state.account.user?.displayName));

  switch (status) {
    case 'restoring':
      return <Screen />;
    case 'storageFailed':
      return <StorageErrorScreen />;
    case 'signedOut':
      return <AuthStack />;
    case 'signedIn':
      return hasProfile ? <MainStack /> : <ProfileSetupScreen />;
  }
}
