import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ProfileForm } from '../../features/account/components/ProfileForm';
import { useCurrentUser } from '../../features/base/session/useCurrentUser';
import type { MainScreenProps } from '../../navigation/types';

export function EditProfileScreen({ navigation }: MainScreenProps<'EditProfile'>) {
  const { email } = useCurrentUser();
  return (
    <Screen>
      <Header title="Profile" subtitle={email} />
      <ProfileForm submitLabel="Save changes" hasDiscardGuard onSaved={() => navigation.goBack()} />
    </Screen>
  );
}
