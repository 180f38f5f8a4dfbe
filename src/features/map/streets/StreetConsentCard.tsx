import { View } from 'react-native';

import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { consentChanged } from './streetsSlice';

const BUTTON_PROPS = { size: 'compact', maxFontSizeMultiplier: 1.3, style: { flex: 1 } } as const;

/** An encrypted room's question before its map requests the first tile. */
export function StreetConsentCard() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const roomId = useRoom().id;
  const setConsent = (hasConsent: boolean) => dispatch(consentChanged({ roomId, hasConsent }));

  return (
    <View aria-live="polite" style={styles.card}>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
        Show streets?
      </Text>
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
        We would see which area you look at. Locations and meeting points stay encrypted.
      </Text>
      <View style={styles.buttons}>
        <Button {...BUTTON_PROPS} label="Show" onPress={() => setConsent(true)} />
        <Button
          {...BUTTON_PROPS}
          label="No thanks"
          variant="secondary"
          onPress={() => setConsent(false)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, raisedSurface, spacing }) => ({
  card: {
    ...raisedSurface,
    flex: 1,
    maxWidth: 480,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
}));
