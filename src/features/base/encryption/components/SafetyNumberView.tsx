import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { Profile } from '../../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { ScrollBody } from '../../../../components/ScrollBody';
import { Text } from '../../../../components/Text';
import { useMainNavigation } from '../../../../navigation/types';
import { OfflineBanner } from '../../connection/OfflineBanner';
import { useRoom } from '../../rooms/RoomContext';
import { identityReviewed, selectContact, selectHasCurrentKeys } from '../encryptionSlice';
import { hasWarning } from '../lib/contacts';
import { useSafetyNumber } from '../useSafetyNumber';
import { RoomKeysPlaceholder } from './RoomKeysPlaceholder';
import { SafetyNumberCard } from './SafetyNumberCard';

function MissingKeyNotice({ user }: { user: Profile }) {
  const roomId = useRoom().id;
  const hasCurrentKeys = useAppSelector(state => selectHasCurrentKeys(state, roomId));
  return (
    <ScrollBody>
      {hasCurrentKeys ? (
        <EmptyState
          icon={Smartphone}
          title="No safety number yet"
          message={`It appears once ${user.displayName} opens Squelch.`}
        />
      ) : (
        <RoomKeysPlaceholder />
      )}
    </ScrollBody>
  );
}

export function SafetyNumberView({ user }: { user: Profile }) {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const roomId = useRoom().id;
  const contact = useAppSelector(state => selectContact(state, user.id));
  const safetyNumber = useSafetyNumber(user.id);
  if (!contact) {
    return <MissingKeyNotice user={user} />;
  }
  const isVerified = contact.status === 'verified';
  const identity = { userId: user.id, identityKey: contact.identityKey };
  const scanButton = (
    <Button
      label="Scan their code"
      icon={ScanLine}
      disabled={!safetyNumber}
      onPress={() =>
        safetyNumber && navigation.navigate('ScanSafetyNumber', { roomId, user, safetyNumber })
      }
    />
  );

  return (
    <ScrollBody footer={scanButton}>
      <OfflineBanner message="You’re offline. This is the last number your phone saw." />
      {hasWarning(contact) && (
        <Banner
          icon={ShieldAlert}
          tone="warning"
          message="This number is new. Either they changed phones, or someone is posing as them."
        />
      )}
      <SafetyNumberCard user={user} groups={safetyNumber?.groups} />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        Scan the code on {user.displayName}’s phone, or compare the digits in person. If they match,
        it’s really them.
      </Text>
      <Button
        label={isVerified ? 'Clear verification' : 'Mark as verified'}
        variant="secondary"
        disabled={!safetyNumber}
        onPress={() => dispatch(identityReviewed({ ...identity, isVerified: !isVerified }))}
      />
      {hasWarning(contact) && (
        <Button
          label="Accept and compare later"
          variant="text"
          onPress={() => dispatch(identityReviewed({ ...identity, isVerified: false }))}
        />
      )}
    </ScrollBody>
  );
}
