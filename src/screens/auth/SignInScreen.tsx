import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getErrorMessage } from '../../api/errorMessages';
import { getErrorCode } from '../../api/errors';
import { useRequestCodeMutation } from '../../api/generated';
import { useAppSelector } from '../../app/redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { LegalLinks } from '../../features/account/about/LegalLinks';
import type { AuthScreenProps } from '../../navigation/types';
import { makeStyles } from '../../theme/theme';
import { FlexibleLogo } from './components/FlexibleLogo';
import { SignOutBanner } from './components/SignOutBanner';

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const hasInvite = useAppSelector(
    state => state.navigation.requestedRoute?.name === 'RoomPreview',
  );
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });

  const submitEmail = handleSubmit(async ({ email }) => {
    const { error } = await requestCode({ codeRequest: { email } });
    if (error) {
      const isInvalid = getErrorCode(error) === 'invalid_request';
      setError('email', { message: isInvalid ? INVALID_EMAIL_MESSAGE : getErrorMessage(error) });
    } else {
      navigation.navigate('VerifyCode', { email: email.trim() });
    }
  });

  const form = (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="email"
        rules={{ required: INVALID_EMAIL_MESSAGE }}
        label="Email"
        icon={Mail}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <Button label="Send me a code" isLoading={isLoading} onPress={submitEmail} />
      <View style={styles.terms}>
        <Text variant="caption" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.4}>
          No password. No ads. By continuing, you agree to our terms of use and privacy policy.
        </Text>
        {!isKeyboardVisible && <LegalLinks />}
      </View>
    </View>
  );

  return (
    <Screen>
      <ScrollBody footer={form}>
        <SignOutBanner style={styles.banner} />
        {hasInvite && (
          <Banner
            icon={Users}
            message="You’re invited to a room. Enter your email to join it."
            style={styles.banner}
          />
        )}
        <View style={styles.hero}>
          {!isKeyboardVisible && <FlexibleLogo />}
          <Text role="heading" variant="display" style={styles.name} maxFontSizeMultiplier={1.2}>
            Squelch
          </Text>
          <Text color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.4}>
            Hold, talk, and everyone hears you.
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  banner: { marginTop: spacing.md },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
  },
  name: { marginTop: spacing.md, fontSize: 42, lineHeight: 52, letterSpacing: -1 },
  terms: { marginBottom: -spacing.md },
  form: { gap: spacing.md },
}));
