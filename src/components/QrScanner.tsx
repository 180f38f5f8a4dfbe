import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useRef, useState } from 'react';
import { AppState, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDependencies } from '../app/dependencies';
import { PermissionDeniedError } from '../platform/permissions';
import { makeStyles, useTheme } from '../theme/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

const CORNERS_PATH =
  'M1 22V11Q1 1 11 1H22M78 1H89Q99 1 99 11V22M99 78V89Q99 99 89 99H78M22 99H11Q1 99 1 89V78';

interface Props {
  hint: string;
  /** Called once for a code that stays in view. */
  onScan: (text: string) => void;
}

/** Fills the free space with a viewfinder, or with the reason why the camera is unavailable. */
export function QrScanner({ hint, onScan }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { qrCamera, systemUi } = useDependencies().services;
  const isFocused = useIsFocused();
  const [error, setError] = useState<Error>();
  const lastTextRef = useRef<string>(undefined);

  // The user can grant the permission in Settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setError(undefined);
      }
    });
    return () => subscription.remove();
  }, []);

  function handleScan(text: string) {
    if (text !== lastTextRef.current) {
      lastTextRef.current = text;
      onScan(text);
    }
  }

  if (error instanceof PermissionDeniedError) {
    return (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title="Camera access is off"
        message="Allow Squelch to use the camera to scan QR codes."
      >
        <Button label="Open Settings" onPress={() => systemUi.openSettings()} />
      </EmptyState>
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title="The camera didn’t start"
        message="A call or another app may be using it."
      >
        <Button label="Try again" onPress={() => setError(undefined)} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.frame}>
      {isFocused && <qrCamera.Viewfinder onScan={handleScan} onError={setError} />}
      <View style={styles.overlay}>
        <Svg width="68%" height="68%" viewBox="0 0 100 100" aria-hidden>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.onMedia}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
        <Text variant="label" color="onMedia" align="center" style={styles.hint}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  frame: {
    flex: 1,
    minHeight: 320,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.lg,
    backgroundColor: colors.mediaOverlay,
  },
}));
