import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { useVerifyCodeMutation } from '../../api/generated';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { CodeInput } from '../../features/account/components/CodeInput';
import { ResendCodeButton } from '../../features/account/components/ResendCodeButton';
import { CODE_LENGTH } from '../../features/account/lib/signInCode';
import type { AuthScreenProps } from '../../navigation/types';
import { makeStyles } from '../../theme/theme';
import { SuspensionBanner } from './components/SuspensionBanner';

export function VerifyCodeScreen({ route }: AuthScreenProps<'VerifyCode'>) {
  const styles = useStyles();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [verifyCode, { error, isLoading, reset }] = useVerifyCodeMutation();
  const isSuspended = error?.code === 'account_suspended';

  async function submitCode(fullCode: string) {
    const result = await verifyCode({ credentials: { email, code: fullCode } });
    // A refused code is cleared, so that the next key press does not spend another attempt.
    if (result.error?.code === 'invalid_code') {
      setCode('');
    }
  }

  function changeCode(nextCode: string) {
    if (isLoading) {
      return;
    }
    reset();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      void submitCode(nextCode);
    }
  }

  return (
    <Screen>
      <Header title="Sign in" />
      <ScrollBody
        footer={
          <Button
            label="Continue"
            disabled={code.length < CODE_LENGTH}
            isLoading={isLoading}
            onPress={() => submitCode(code)}
          />
        }
      >
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            Check your email
          </Text>
          <Text color="onSurfaceVariant">
            Enter the code we sent to <Text variant="bodyStrong">{email}</Text>. It expires in 10
            minutes.
          </Text>
        </View>
        <CodeInput
          code={code}
          hasError={error !== undefined && !isSuspended}
          onChange={changeCode}
        />
        {isSuspended ? (
          <SuspensionBanner />
        ) : (
          <>
            <InlineError message={error && getErrorMessage(error)} />
            <ResendCodeButton email={email} onSent={() => changeCode('')} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  introduction: { gap: spacing.sm, paddingVertical: spacing.md },
}));
