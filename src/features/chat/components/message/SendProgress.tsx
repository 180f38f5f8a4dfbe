import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { getErrorMessage } from '../../../../api/errorMessages';
import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { Button } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useMainNavigation } from '../../../../navigation/types';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { formatPercent } from '../../../../utils/format';
import { messageCancelled, messageRetried, type OutgoingMessage } from '../../outboxSlice';

function StorageFullNotice({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  return (
    <View style={styles.notice}>
      <Text variant="label" color="warning">
        Not sent: your storage is full
      </Text>
      <View style={styles.noticeActions}>
        <Button label="Free up space" size="compact" onPress={() => navigation.navigate('Usage')} />
        <Button label="Try again" size="compact" variant="text" onPress={onRetry} />
      </View>
    </View>
  );
}

/** Below a queued message: its upload, or its failure. */
export function SendProgress({
  message: { roomId, clientMessageId, errorCode },
}: {
  message: OutgoingMessage;
}) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const fraction = useAppSelector(state => state.outbox.uploadProgress[clientMessageId]);
  const retryMessage = () => dispatch(messageRetried({ clientMessageId }));

  if (errorCode === 'storage_full') {
    return <StorageFullNotice onRetry={retryMessage} />;
  }
  if (errorCode) {
    return (
      <Touchable onPress={retryMessage} style={[styles.bar, styles.failure]}>
        <Icon icon={RotateCw} size={16} color="error" />
        <View style={styles.texts}>
          <Text variant="label" color="error">
            Failed, tap to retry
          </Text>
          {errorCode !== 'no_connection' && (
            <Text variant="caption" color="error">
              {getErrorMessage({ code: errorCode })}
            </Text>
          )}
        </View>
      </Touchable>
    );
  }
  if (fraction === undefined) {
    return null;
  }
  return (
    <View style={[styles.bar, styles.upload]}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
      </View>
      <Text
        variant="label"
        color="onSurfaceVariant"
        isTabular
        aria-label={`Uploading, ${formatPercent(fraction)}`}
      >
        {formatPercent(fraction)}
      </Text>
      <IconButton
        icon={X}
        label="Cancel upload"
        variant="plain"
        onPress={() => dispatch(messageCancelled({ roomId, clientMessageId }))}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.sm,
    maxWidth: '82%',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
    marginVertical: 2,
    paddingLeft: spacing.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  failure: {
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.errorContainer,
  },
  notice: {
    alignSelf: 'flex-end',
    gap: spacing.sm,
    maxWidth: '90%',
    marginHorizontal: spacing.lg,
    marginVertical: 2,
    padding: spacing.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.warningContainer,
  },
  noticeActions: { flexDirection: 'row', flexWrap: 'wrap' },
  upload: { backgroundColor: colors.surface },
  texts: { flexShrink: 1 },
  track: {
    width: 110,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
