import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { useAppDispatch } from '../../app/redux';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineError } from '../../components/InlineError';
import { QrScanner } from '../../components/QrScanner';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { compareQrText } from '../../crypto/safetyNumber';
import { identityReviewed } from '../../features/base/encryption/encryptionSlice';
import { useToast } from '../../features/base/toast/useToast';
import type { MainScreenProps } from '../../navigation/types';

const ERROR_MESSAGES = {
  unrelated: 'That QR code isn’t a safety number.',
  mismatch: 'The numbers don’t match. If their screen shows your name, send nothing private.',
};

export function ScanSafetyNumberScreen({ navigation, route }: MainScreenProps<'ScanSafetyNumber'>) {
  const { user, safetyNumber } = route.params;
  const dispatch = useAppDispatch();
  const { showMessage } = useToast();
  const [errorMessage, setErrorMessage] = useState<string>();

  function verifyCode(text: string) {
    const result = compareQrText(safetyNumber.groups, text);
    if (result !== 'match') {
      void notificationAsync(NotificationFeedbackType.Error);
      setErrorMessage(ERROR_MESSAGES[result]);
      return;
    }
    void notificationAsync(NotificationFeedbackType.Success);
    const { identityKey } = safetyNumber;
    dispatch(identityReviewed({ userId: user.id, identityKey, isVerified: true }));
    showMessage('The numbers match.');
    navigation.goBack();
  }

  return (
    <Screen>
      <Header title="Scan their code" subtitle={user.displayName} />
      <ScrollBody
        footer={
          <>
            <InlineError message={errorMessage} />
            <Button
              label="Compare the digits instead"
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
          </>
        }
      >
        <QrScanner hint="Point the camera at their code" onScan={verifyCode} />
      </ScrollBody>
    </Screen>
  );
}
