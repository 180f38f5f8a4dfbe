import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { View } from 'react-native';

import { useAppDispatch } from '../../app/redux';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ProfileForm } from '../../features/account/components/ProfileForm';
import { signOut } from '../../features/base/session/sessionThunks';
import { useCurrentUser } from '../../features/base/session/useCurrentUser';
import { makeStyles } from '../../theme/theme';

export function ProfileSetupScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { email } = useCurrentUser();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function returnToSignIn() {
    setIsSigningOut(true);
    await dispatch(signOut());
  }

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Back to sign-in"
          variant="plain"
          disabled={isSigningOut}
          onPress={returnToSignIn}
        />
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.email}
        >
          {email}
        </Text>
      </View>
      <ProfileForm submitLabel="Continue">
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            Who’s talking?
          </Text>
          <Text color="onSurfaceVariant">
            People in your rooms see your name and photo. They never see your email.
          </Text>
        </View>
      </ProfileForm>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  email: { flex: 1 },
  introduction: { gap: spacing.sm, paddingBottom: spacing.md },
}));
