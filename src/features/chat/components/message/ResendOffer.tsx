import { useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { Button } from '../../../../components/Button';
import { Text } from '../../../../components/Text';
import { makeStyles } from '../../../../theme/theme';
import { useToast } from '../../../base/toast/useToast';
import type { DecryptedMessage } from '../../lib/encryptedMessages';
import { formatNames } from '../../lib/readerLabels';
import { resendMessage, selectUnreachedMembers } from '../../resending';

/** Below an own message that was sealed for a phone which its reader no longer uses. */
export function ResendOffer({ message }: { message: DecryptedMessage }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const [isCopying, setIsCopying] = useState(false);
  const members = useAppSelector(state => selectUnreachedMembers(state, message), shallowEqual);

  async function handleResend() {
    setIsCopying(true);
    await dispatch(resendMessage(message)).catch(showError);
    setIsCopying(false);
  }

  if (members.length === 0) {
    return null;
  }
  const names = formatNames(members.map(member => member.displayName));
  return (
    <View style={styles.offer}>
      <Text variant="caption" color="warning" style={styles.text}>
        {names} changed phone or keys, and can’t open this.
      </Text>
      <Button label="Send again" size="compact" isLoading={isCopying} onPress={handleResend} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    alignSelf: 'flex-end',
    gap: spacing.sm,
    width: '82%',
    marginHorizontal: spacing.lg,
    marginVertical: 2,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.warningContainer,
  },
  text: { flexGrow: 1, flexBasis: 150 },
}));
