import { useState } from 'react';

import { useRequestCodeMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { useServerTime } from '../../connection/useServerTime';
import { useToast } from '../../toast/useToast';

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

  return (
    <Button
      variant="text"
      label={remainingSec > 0 ? `Send a new code in ${remainingSec} s` : 'Send a new code'}
      disabled={remainingSec > 0}
      isLoading={isLoading}
      onPress={resendCode}
    />
  );
}
