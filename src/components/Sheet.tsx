import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';

import { makeStyles, useTheme } from '../theme/theme';
import { useReportModalOpen } from './ModalOpenContext';
import { OverlayOutlet } from './OverlayLayout';
import { Text } from './Text';
import { TopBarOutlet } from './TopBarLayout';

/**
 * The library reports the close before iOS has dismissed the modal. A picker presented in between
 * is dismissed instead of the modal, which then stays and blocks every touch.
 */
const IOS_DISMISSAL_DELAY_MS = 150;

const MAX_PHONE_WIDTH = 480;

/** Beyond a phone's width, the sheet grows slowly. At a fixed width, a rotation would misplace it. */
function getSheetWidth(backdropWidth: number): number {
  return Math.min(backdropWidth, MAX_PHONE_WIDTH + (backdropWidth - MAX_PHONE_WIDTH) / 4);
}

export interface SheetProps {
  isOpen: boolean;
  /** Called when the sheet has left the screen, whether the user or `isOpen` closed it. */
  onClose: () => void;
  title?: string;
  message?: string;
}

/** A bottom sheet that scrolls and follows the keyboard. `children` are mounted only while it is open. */
export function Sheet({
  isOpen,
  onClose,
  title,
  message,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  // The library positions the sheet when its size changes. Following the backdrop's width makes that
  // happen after a rotation has been measured, not before.
  const [backdropWidth, setBackdropWidth] = useState<number>();
  const { width: windowWidth } = useWindowDimensions();
  useReportModalOpen(isOpen);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  function handleClose() {
    if (Platform.OS === 'ios') {
      setTimeout(onClose, IOS_DISMISSAL_DELAY_MS);
    } else {
      onClose();
    }
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      onClose={handleClose}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.55}
      backdropProps={{
        role: 'button',
        'aria-label': 'Close sheet',
        onLayout: ({ nativeEvent }) => setBackdropWidth(nativeEvent.layout.width),
      }}
      containerStyle={{ ...styles.sheet, width: getSheetWidth(backdropWidth ?? windowWidth) }}
      indicatorStyle={styles.handle}
      ExtraOverlayComponent={
        <>
          <OverlayOutlet />
          <TopBarOutlet />
        </>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {title ? (
          <View style={styles.titles}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="onSurfaceVariant">{message}</Text> : null}
          </View>
        ) : null}
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 44, height: 5, marginTop: spacing.md, backgroundColor: colors.outline },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  titles: { gap: spacing.xs },
}));
