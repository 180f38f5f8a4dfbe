import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { makeStyles } from '../../../theme/theme';

interface Props {
  hasZoomButtons: boolean;
  onLocate: () => void;
  /** Without it the button is hidden. */
  onFit?: () => void;
  onZoom: (zoomChange: number) => void;
}

/** `children` are further buttons. */
export function MapControls({
  hasZoomButtons,
  onLocate,
  onFit,
  onZoom,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.group}>
        <IconButton icon={LocateFixed} label="Centre on me" variant="plain" onPress={onLocate} />
        {onFit && <IconButton icon={Scan} label="Show everyone" variant="plain" onPress={onFit} />}
        {children}
      </View>
      {hasZoomButtons && (
        <View style={styles.group}>
          <IconButton icon={Plus} label="Zoom in" variant="plain" onPress={() => onZoom(1)} />
          <IconButton icon={Minus} label="Zoom out" variant="plain" onPress={() => onZoom(-1)} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius, raisedSurface, spacing }) => ({
  column: { gap: spacing.sm, marginLeft: 'auto' },
  group: { ...raisedSurface, borderRadius: radius.pill },
}));
