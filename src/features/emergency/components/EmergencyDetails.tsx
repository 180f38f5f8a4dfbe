import Navigation from 'lucide-react-native/icons/navigation';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { type Emergency, useClearEmergencyMutation } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { Text } from '../../../components/Text';
import { routeRequested } from '../../../navigation/navigationSlice';
import { makeStyles } from '../../../theme/theme';
import { switchRoomOn } from '../../walkie/listeningThunks';
import { useEmergencyDetails } from '../useEmergencyDetails';

export function EmergencyDetails({
  emergency,
  onNavigate,
}: {
  emergency: Emergency;
  onNavigate: () => void;
}) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [clearEmergency, { error, isLoading }] = useClearEmergencyMutation();
  const { title, subtitle, positionText, canClear, openDirections } =
    useEmergencyDetails(emergency);
  const buttonProps = {
    size: 'compact',
    maxFontSizeMultiplier: 1.4,
    style: styles.action,
  } as const;

  function openRoom() {
    onNavigate();
    dispatch(switchRoomOn(emergency.roomId));
    dispatch(
      routeRequested({ name: 'Room', params: { roomId: emergency.roomId, screen: 'Live' } }),
    );
  }

  function showDirections() {
    onNavigate();
    openDirections?.();
  }

  return (
    <View style={styles.container}>
      <View style={styles.sender}>
        <Avatar profile={emergency.sender} size={48} />
        <View style={styles.texts}>
          <Text variant="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
            {subtitle}
            {'\n'}
            {positionText}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {openDirections && (
          <Button label="Directions" icon={Navigation} onPress={showDirections} {...buttonProps} />
        )}
        <Button label="Open room" variant="tonal" onPress={openRoom} {...buttonProps} />
        {canClear && (
          <Button
            label="Clear for everyone"
            variant="secondary"
            isLoading={isLoading}
            onPress={() =>
              void clearEmergency({ roomId: emergency.roomId, emergencyId: emergency.id })
            }
            {...buttonProps}
          />
        )}
      </View>
      <InlineError message={error && getErrorMessage(error)} />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { gap: spacing.md },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
