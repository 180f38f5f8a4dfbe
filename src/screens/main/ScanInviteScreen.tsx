import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineError } from '../../components/InlineError';
import { QrScanner } from '../../components/QrScanner';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { parseInviteLink } from '../../features/invites/lib/inviteCode';
import type { MainScreenProps } from '../../navigation/types';

export function ScanInviteScreen({ navigation }: MainScreenProps<'ScanInvite'>) {
  const [errorMessage, setErrorMessage] = useState<string>();

  function openInvite(text: string) {
    const code = parseInviteLink(text);
    if (code) {
      void notificationAsync(NotificationFeedbackType.Success);
      navigation.replace('RoomPreview', { code });
    } else {
      setErrorMessage('That QR code isn’t a Squelch invite.');
    }
  }

  return (
    <Screen>
      <Header title="Scan an invite" />
      <ScrollBody
        footer={
          <>
            <InlineError message={errorMessage} />
            <Button
              label="Type the code instead"
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
          </>
        }
      >
        <QrScanner hint="Point the camera at the invite’s QR code" onScan={openInvite} />
      </ScrollBody>
    </Screen>
  );
}
