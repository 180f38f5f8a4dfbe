import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { type RootState, useAppSelector } from '../../../app/redux';
import { TopBarLayout } from '../../../components/TopBarLayout';
import { spacing } from '../../../theme/layout';
import { selectTalkState } from '../talkSlice';
import { TalkBar } from './TalkBar';

const BAR_HEIGHT = 54;
const SCREENS_WITH_TALK_CONTROL = ['Rooms', 'Chat', 'Map', 'Engage'];

function selectIsTurnOffScreen(state: RootState): boolean {
  const talkState = selectTalkState(state);
  const screen = state.notifications.focusedScreen;
  if (talkState.status !== 'transmitting' || !screen) {
    return false;
  }
  return screen.name === 'Live'
    ? screen.roomId !== talkState.roomId
    : !SCREENS_WITH_TALK_CONTROL.includes(screen.name);
}

/** Shows the user's hands-free turn above each screen that has no control to end it. */
export function OnAirBar({ children }: PropsWithChildren) {
  const isVisible = useAppSelector(selectIsTurnOffScreen);
  return (
    <TopBarLayout bar={isVisible && <TalkBar style={styles.bar} />} barHeight={BAR_HEIGHT}>
      {children}
    </TopBarLayout>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.xs, marginBottom: 0 },
});
