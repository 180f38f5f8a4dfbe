import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ProfileForm } from '../../features/account/components/ProfileForm';
import { makeStyles } from '../../theme/theme';

export function ProfileSetupScreen() {
  const styles = useStyles();
  return (
    <Screen>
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
  introduction: { gap: spacing.sm, paddingTop: spacing.xxl, paddingBottom: spacing.md },
}));
