import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { getErrorMessage } from '../api/errorMessages';
import { getErrorCode } from '../api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const content =
    getErrorCode(error) === 'no_connection'
      ? {
          icon: CloudOff,
          title: 'No connection',
          message: 'Check your signal, then try again.',
        }
      : { icon: TriangleAlert, title: 'Couldn’t load this', message: getErrorMessage(error) };

  return (
    <EmptyState tone="warning" {...content}>
      <Button label="Try again" variant="tonal" onPress={onRetry} />
    </EmptyState>
  );
}
