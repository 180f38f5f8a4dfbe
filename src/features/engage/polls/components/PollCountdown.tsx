import type { TextProps } from 'react-native';

import { Text } from '../../../../components/Text';
import { useServerTime } from '../../../base/connection/useServerTime';
import { formatCountdown } from '../lib/pollLabels';

const WARNING_THRESHOLD_MS = 10_000;

export function PollCountdown({ closesAt, ...props }: { closesAt: string } & TextProps) {
  const remainingMs = Date.parse(closesAt) - useServerTime(500);
  return (
    <Text
      role="timer"
      variant="caption"
      color={remainingMs <= WARNING_THRESHOLD_MS ? 'warning' : 'onSurfaceVariant'}
      isTabular
      {...props}
    >
      {formatCountdown(remainingMs)}
    </Text>
  );
}
