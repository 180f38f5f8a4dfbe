import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { useDependencies } from '../../app/dependencies';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Shown at launch for as long as the keychain or storage cannot be read. */
export function StorageErrorScreen() {
  const { storageReader } = useDependencies();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSkipping, setIsSkipping] = useState(false);

  function skipUnreadableData() {
    setIsSkipping(true);
    storageReader.skipFailures();
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon={LockKeyhole}
          tone="warning"
          title="Can’t open your saved data"
          message="Nothing has been deleted, and Squelch keeps trying. Restarting your phone usually helps."
        >
          <Button
            label="Continue without it"
            variant="secondary"
            isLoading={isSkipping}
            onPress={() => setIsConfirming(true)}
          />
        </EmptyState>
      </ScrollView>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Continue without it?"
        message="Unsent messages and drafts can be lost, and you may need to sign in again."
        confirmLabel="Delete and continue"
        onConfirm={skipUnreadableData}
      />
    </Screen>
  );
}
