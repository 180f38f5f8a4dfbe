import Clipboard from '@react-native-clipboard/clipboard';
import Copy from 'lucide-react-native/icons/copy';

import type { MenuItem } from '../../../../components/MenuSheet';
import { useToast } from '../../../base/toast/useToast';
import { type ChatEntry, getContent } from '../../lib/messageContent';

export function useCopyMenuItem(entry: ChatEntry): MenuItem | false {
  const { showMessage } = useToast();
  const { text } = getContent(entry);

  function copyText() {
    Clipboard.setString(text);
    showMessage('Copied');
  }

  return text !== '' && { title: 'Copy', icon: Copy, onPress: copyText };
}
