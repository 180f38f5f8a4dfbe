import { useIsFocused } from '@react-navigation/native';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useEffect } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { isOnStage } from '../../features/base/rooms/isOnStage';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { MicrophoneToggle } from '../../features/call/components/CallToggle';
import { SharedScreen } from '../../features/call/components/SharedScreen';
import { HandQueueButton } from '../../features/podium/components/HandQueueButton';
import { PodiumNotice } from '../../features/podium/components/PodiumNotice';
import { FullScreenDocument } from '../../features/podium/documents/components/FullScreenDocument';
import { usePresentation } from '../../features/podium/usePresentation';
import type { MainScreenProps } from '../../navigation/types';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { darkTheme, ThemeContext } from '../../theme/theme';

/** Shows only the stage's document or shared screen, and closes when there is neither. */
export function PodiumFullScreen({ navigation }: MainScreenProps<'PodiumFullScreen'>) {
  const { presentedDocument, sharer } = usePresentation();
  const room = useRoom();
  const isLive = room.state === 'live';
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isPortrait = height > width;
  const hasContent = Boolean(presentedDocument ?? sharer);

  useEffect(() => {
    if (isFocused && !hasContent) {
      navigation.goBack();
    }
  }, [hasContent, isFocused, navigation]);

  return (
    <ThemeContext value={darkTheme}>
      <Screen width="full">
        <StatusBar hidden={isFocused} />
        <View style={styles.content}>
          {presentedDocument && (
            <FullScreenDocument key={presentedDocument.id} presentedDocument={presentedDocument} />
          )}
          {sharer && <SharedScreen sharer={sharer} style={styles.sharedScreen} />}
          <View style={[styles.topBar, !isPortrait && styles.row]}>
            <View style={[styles.buttons, isPortrait && styles.row]}>
              <IconButton
                icon={Minimize}
                label="Exit full screen"
                variant="secondary"
                onPress={() => navigation.goBack()}
              />
              {isLive && isOnStage(room) && <MicrophoneToggle size={MIN_TOUCH_SIZE} />}
              {isLive && room.permissions.includes('controlBroadcast') && (
                <HandQueueButton size={MIN_TOUCH_SIZE} />
              )}
            </View>
            <View style={styles.notice}>
              <PodiumNotice />
            </View>
          </View>
        </View>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  sharedScreen: { flex: 1, borderRadius: 0, backgroundColor: darkTheme.colors.background },
  topBar: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row' },
  buttons: { gap: spacing.sm, pointerEvents: 'box-none' },
  notice: { flexGrow: 1, flexShrink: 1, maxWidth: 420, pointerEvents: 'box-none' },
});
