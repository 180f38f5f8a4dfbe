import { useIsFocused } from '@react-navigation/native';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useEffect } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SharedScreen } from '../../features/call/components/SharedScreen';
import { PodiumNotice } from '../../features/podium/components/PodiumNotice';
import { FullScreenDocument } from '../../features/podium/documents/components/FullScreenDocument';
import { usePresentation } from '../../features/podium/usePresentation';
import type { MainScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/layout';
import { darkTheme, ThemeContext } from '../../theme/theme';

/** Shows only the stage's document or shared screen, and closes when there is neither. */
export function PodiumFullScreen({ navigation }: MainScreenProps<'PodiumFullScreen'>) {
  const { presentedDocument, sharer } = usePresentation();
  const isFocused = useIsFocused();
  const hasContent = Boolean(presentedDocument ?? sharer);

  useEffect(() => {
    if (isFocused && !hasContent) {
      navigation.goBack();
    }
  }, [hasContent, isFocused, navigation]);

  return (
    <ThemeContext value={darkTheme}>
      <Screen>
        <StatusBar hidden={isFocused} />
        <View style={styles.content}>
          {presentedDocument && (
            <FullScreenDocument key={presentedDocument.id} presentedDocument={presentedDocument} />
          )}
          {sharer && <SharedScreen sharer={sharer} style={styles.content} />}
          <View style={styles.topBar}>
            <IconButton
              icon={Minimize}
              label="Exit full screen"
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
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
  topBar: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  notice: { flex: 1, maxWidth: 420, pointerEvents: 'box-none' },
});
