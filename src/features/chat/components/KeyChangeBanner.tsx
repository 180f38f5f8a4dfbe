import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMainNavigation } from '../../../navigation/types';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { identityReviewed, selectContact } from '../../base/encryption/encryptionSlice';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectUserWithWarning } from '../readerSelectors';

/** The banner does not scroll, so larger text would leave no room for the screen below it. */
const TEXT_PROPS = { color: 'warning', maxFontSizeMultiplier: 1.3 } as const;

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
      <Touchable
        accessibilityHint="Opens the safety number"
        style={styles.summary}
        onPress={() => navigation.navigate('SafetyNumber', { roomId, user })}
      >
        <Icon icon={ShieldAlert} size={18} color="warning" />
        <View style={styles.texts}>
          <Text variant="label" {...TEXT_PROPS}>
            Your safety number with {user.displayName} has changed
          </Text>
          <Text variant="caption" {...TEXT_PROPS}>
            {contact.status === 'needsApproval'
              ? 'Sending is paused.'
              : 'They may have a new phone.'}{' '}
            Tap to compare.
          </Text>
        </View>
      </Touchable>
      <Touchable style={styles.action} onPress={() => dispatch(identityReviewed(review))}>
        <Text variant="label" {...TEXT_PROPS}>
          Accept
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.warningContainer,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flex: 1 },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.warning,
  },
}));
