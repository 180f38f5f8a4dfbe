import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../lib/projection';
import { EditPanel } from './EditPanel';
import type { NewPoint } from './NewPointSheet';
import { NewPointSymbol } from './PlaceSymbols';

/** A meet pin or site point for which the user is moving the map. */
export type UnplacedPoint = Omit<NewPoint, 'coordinates'>;

/** Stays at `offset` from the centre of the viewport while the map moves. */
export function PlacementMarker({ point, offset }: { point: UnplacedPoint; offset: Point }) {
  const transform = [{ translateX: offset.x }, { translateY: offset.y }];
  return (
    <View aria-hidden style={[styles.marker, { transform }]}>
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

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
