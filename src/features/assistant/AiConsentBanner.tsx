import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../components/Banner';
import { AiConsentSheet } from './AiConsentSheet';

interface Props {
  onAllow: () => void;
  style: StyleProp<ViewStyle>;
}

/** Below a question to the assistant whose author has not consented. */
export function AiConsentBanner({ onAllow, style }: Props) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Banner
        icon={Sparkles}
        message="The assistant needs your permission to read this."
        action={{ label: 'Review', onPress: () => setIsOpen(true) }}
        style={style}
      />
      <AiConsentSheet isOpen={isOpen} onClose={() => setIsOpen(false)} onAllow={onAllow} />
    </>
  );
}
