import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { makeStyles } from '../../../theme/theme';
import { toastDismissed } from './toastSlice';

const DURATION_MS = 4000;

/** Shown over the header, where it covers neither a talk control nor the keyboard. */
export function Toast() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const { message, isVisible } = useAppSelector(state => state.toast);

  // Snackbar is a live region, which only Android announces.
  useEffect(() => {
    if (isVisible && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isVisible, message]);

  return (
    <Snackbar
      key={message}
      pointerEvents="none"
      visible={isVisible}
      duration={DURATION_MS}
      onDismiss={() => dispatch(toastDismissed())}
      wrapperStyle={[styles.wrapper, { top }]}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  wrapper: { bottom: 'auto' },
  snackbar: { borderRadius: radius.lg, marginHorizontal: spacing.lg, marginVertical: spacing.xs },
}));
