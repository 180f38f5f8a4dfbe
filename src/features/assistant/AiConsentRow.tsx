import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { useCurrentUser } from '../base/session/useCurrentUser';
import { AiConsentSheet } from './AiConsentSheet';

export function AiConsentRow() {
  const { aiConsent } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title="AI features"
        icon={Sparkles}
        value={aiConsent ? 'Allowed' : 'Not allowed'}
        onPress={() => setIsOpen(true)}
      />
      <AiConsentSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
