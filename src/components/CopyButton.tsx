import Clipboard from '@react-native-clipboard/clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { Button } from './Button';

export function CopyButton({ label, text }: { label: string; text: string }) {
  const [copiedText, setCopiedText] = useState<string>();
  const isCopied = copiedText === text;

  function copyText() {
    Clipboard.setString(text);
    setCopiedText(text);
  }

  return (
    <Button
      label={isCopied ? 'Copied' : label}
      icon={isCopied ? Check : Copy}
      variant="secondary"
      onPress={copyText}
    />
  );
}
