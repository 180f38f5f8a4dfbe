import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { useGetAiProviderQuery } from '../../api/generated';
import { useAppSelector } from '../../app/redux';
import { PromptBar } from '../../components/PromptBar';
import { useRoom } from '../base/rooms/RoomContext';
import { AiConsentSheet } from './AiConsentSheet';

/** Asks in a room that uses AI, until the user has answered. */
export function AiConsentBar() {
  const { usesAi } = useRoom();
  const needsAnswer = useAppSelector(state => usesAi && state.account.user?.aiConsent === null);
  const { data: provider } = useGetAiProviderQuery(undefined, { skip: !needsAnswer });
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen && !(needsAnswer && provider?.name)) {
    return null;
  }
  return (
    <>
      <PromptBar
        icon={Sparkles}
        message="Allow AI to use your words?"
        action={{ label: 'Choose', onPress: () => setIsOpen(true) }}
      />
      <AiConsentSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
