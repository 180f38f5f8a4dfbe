import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRequestCodeMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useServerTime } from '../../base/connection/useServerTime';
import { useToast } from '../../base/toast/useToast';

const COOLDOWN_MS = 30_000;

export function ResendCodeButton({ email, onSent }: { email: string; onSent: () => void }) {
  const { showError, showMessage } = useToast();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const nowMs = useServerTime(1000);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingSec = Math.round((sentAtMs + COOLDOWN_MS - nowMs) / 1000);

  async function resendCode() {
    const { error } = await requestCode({ codeRequest: { email } });
    if (error) {
      showError(error);
      return;
    }
    setSentAtMs(nowMs);
    showMessage('We sent you a new code.');
    onSent();
  }

  if (remainingSec > 0) {
    return (
      <Text color="onSurfaceVariant" align="center" isTabular style={styles.countdown}>
        You can ask for a new code in {remainingSec} s
      </Text>
    );
  }
  return (
    <Button variant="text" label="Send a new code" isLoading={isLoading} onPress={resendCode} />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: 14 },
});
