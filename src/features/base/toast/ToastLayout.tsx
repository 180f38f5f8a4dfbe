import { type PropsWithChildren, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { OverlayLayout } from '../../../components/OverlayLayout';
import { useContentInsets } from '../../../components/useContentInsets';
import { makeStyles } from '../../../theme/theme';
import { toastDismissed } from './toastSlice';

const DURATION_MS = 4000;

/** Keeps a one-line toast within the header's height, clear of the talk bar. */
const MAX_FONT_SCALE = 1.4;

/**
 * Shows the toast above every screen, sheet and modal in `children`. It lies over the header, where
 * it covers neither a talk control nor the keyboard.
 */
export function ToastLayout({ children }: PropsWithChildren) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top, left, right } = useContentInsets();
  const { message, isVisible } = useAppSelector(state => state.toast);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    // Snackbar is a live region, which only Android announces.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
    // Snackbar's own timer would restart whenever a sheet opens or closes.
    const timer = setTimeout(() => dispatch(toastDismissed()), DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isVisible, message]);

  return (
    <OverlayLayout
      overlay={
        <Snackbar
          key={message}
          pointerEvents="none"
          visible={isVisible}
          duration={Infinity}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onDismiss={() => dispatch(toastDismissed())}
          wrapperStyle={[styles.wrapper, { top, paddingLeft: left, paddingRight: right }]}
          style={styles.snackbar}
        >
          {message}
        </Snackbar>
      }
    >
      {children}
    </OverlayLayout>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  wrapper: { bottom: 'auto' },
  snackbar: { borderRadius: radius.lg, marginHorizontal: spacing.lg, marginVertical: spacing.xs },
}));
