import { useEffect, useState } from 'react';

import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import { computeSafetyNumber } from '../../../crypto/safetyNumber';
import { useCurrentUser } from '../session/useCurrentUser';
import { selectContact } from './encryptionSlice';

export interface SafetyNumber {
  groups: string[];
  /** The other person's key that `groups` was computed from. */
  identityKey: string;
}

/** Returns `undefined` until the number for the person's current key has been computed. */
export function useSafetyNumber(userId: string): SafetyNumber | undefined {
  const { crashReporter } = useDependencies().services;
  const viewerId = useCurrentUser().id;
  const viewerKey = useAppSelector(state => selectContact(state, viewerId)?.identityKey);
  const identityKey = useAppSelector(state => selectContact(state, userId)?.identityKey);
  const [numbersByKey, setNumbersByKey] = useState<Partial<Record<string, SafetyNumber>>>({});

  useEffect(() => {
    if (viewerKey && identityKey) {
      const viewer = { userId: viewerId, identityKey: viewerKey };
      computeSafetyNumber(viewer, { userId, identityKey }).then(
        groups =>
          setNumbersByKey(previous => ({ ...previous, [identityKey]: { groups, identityKey } })),
        crashReporter.reportError,
      );
    }
  }, [crashReporter, identityKey, userId, viewerId, viewerKey]);

  return identityKey ? numbersByKey[identityKey] : undefined;
}
