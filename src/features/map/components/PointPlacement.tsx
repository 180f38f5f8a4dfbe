import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../../theme/theme';
import type { Point } from '../lib/projection';
import { EditPanel } from './EditPanel';
import type { NewPoint } from './NewPointSheet';
import { NewPointSymbol } from './PlaceSymbols';

/** In screen points, at the default text size. */
export const PLACEMENT_PANEL_HEIGHT = 120;

/** A meet pin or site point for which the user is moving the map. */
export type UnplacedPoint = Omit<NewPoint, 'coordinates'>;

/** Stays at `offset` from the centre of the viewport while the map moves. */
export function PlacementMarker({ point, offset }: { point: UnplacedPoint; offset: Point }) {
  const styles = useStyles();
  const transform = [{ translateX: offset.x }, { translateY: offset.y }];
  return (
    <View aria-hidden style={[styles.marker, { transform }]}>
      <View style={styles.ring} />
      <NewPointSymbol type={point.type} />
    </View>
  );
}

function describePoint({ type, replacedPoint }: UnplacedPoint): string {
  if (replacedPoint) {
    return `“${replacedPoint.name}”`;
  }
  return type === 'pin' ? 'the meeting point' : 'the site point';
}

interface PanelProps {
  point: UnplacedPoint;
  onConfirm: () => void;
  onCancel: () => void;
}

export function PlacementPanel({ point, children, ...props }: PropsWithChildren<PanelProps>) {
  return (
    <EditPanel
      {...props}
      hint={`Move the map to place ${describePoint(point)}`}
      confirmLabel="Next"
      footer={children}
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  marker: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    width: 64,
    height: 64,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    opacity: 0.7,
  },
}));
