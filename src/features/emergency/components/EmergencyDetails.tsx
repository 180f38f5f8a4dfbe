import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { View } from 'react-native';

import type { Emergency } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { routeRequested } from '../../../navigation/navigationSlice';
import { makeStyles } from '../../../theme/theme';
import { clearEmergency } from '../emergencyThunks';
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
  const [isClearing, setIsClearing] = useState(false);
  const { title, subtitle, positionText, canClear, openDirections } =
    useEmergencyDetails(emergency);
  const buttonProps = { size: 'compact', style: styles.action } as const;

  function openRoom() {
    onNavigate();
    dispatch(
      routeRequested({ name: 'Room', params: { roomId: emergency.roomId, screen: 'Live' } }),
    );
  }

  function handleClear() {
    setIsClearing(true);
    void dispatch(clearEmergency(emergency)).then(() => setIsClearing(false));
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
          <Button label="Directions" icon={Navigation} onPress={openDirections} {...buttonProps} />
        )}
        <Button label="Open room" variant="tonal" onPress={openRoom} {...buttonProps} />
        {canClear && (
          <Button
            label="Clear for everyone"
            variant="secondary"
            isLoading={isClearing}
            onPress={handleClear}
            {...buttonProps}
          />
        )}
      </View>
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
