import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../rooms/RoomContext';
import { selectUserWithWarning } from '../encryptionSelectors';
import { identityReviewed, selectContact } from '../encryptionSlice';

/** Names one person whose identity key has changed, until the user accepts or verifies the new one. */
export function KeyChangeBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const roomId = useRoom().id;
  const user = useAppSelector(state => selectUserWithWarning(state, roomId));
  const contact = useAppSelector(state => user && selectContact(state, user.id));
  if (!user || !contact) {
    return null;
  }
  const review = { userId: user.id, identityKey: contact.identityKey, isVerified: false };

  return (
    <View role="alert" aria-live="polite" style={[styles.banner, style]}>
      <View style={styles.row}>
        <Icon icon={ShieldAlert} size={20} color="warning" />
        <View style={styles.column}>
          <Text variant="label" color="warning">
            Your safety number with {user.displayName} has changed
          </Text>
          <Text variant="caption" color="warning">
            {contact.status === 'needsApproval'
              ? 'You had verified the old one, so nothing is sent until you accept.'
              : 'They may have a new phone. Compare numbers to be sure.'}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label="Compare"
          variant="secondary"
          size="compact"
          style={styles.column}
          onPress={() => navigation.navigate('SafetyNumber', { roomId, user })}
        />
        <Button
          label="Accept"
          variant="secondary"
          size="compact"
          style={styles.column}
          onPress={() => dispatch(identityReviewed(review))}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  banner: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.warningContainer,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
}));
