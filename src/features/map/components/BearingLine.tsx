import { useTheme } from '../../../theme/theme';
import { type Camera, getScreenOffset } from '../lib/camera';
import type { Point } from '../lib/projection';
import { OverlayPath } from '../viewport/OverlayPath';
import type { ReadonlyCamera } from '../viewport/sharedCamera';

/** In screen points. Dashing a line of millions of points would stall the UI thread. */
const MAX_LENGTH = 3000;

interface Props {
  camera: ReadonlyCamera;
  from: Point;
  to: Point;
}

/** A dotted line from the viewer towards a destination. Render inside an `Svg`. */
export function BearingLine({ camera, from: { x, y }, to: { x: targetX, y: targetY } }: Props) {
  const { colors } = useTheme();

  function buildLine(current: Camera): string {
    'worklet';
    const start = getScreenOffset(current, { x, y });
    const step = getScreenOffset({ x, y, zoom: current.zoom }, { x: targetX, y: targetY });
    const fraction = Math.min(MAX_LENGTH / Math.hypot(step.x, step.y), 1);
    return `M${start.x} ${start.y}l${step.x * fraction} ${step.y * fraction}`;
  }

  return (
    <OverlayPath
      camera={camera}
      buildPath={buildLine}
      stroke={colors.primary}
      strokeWidth={3.5}
      strokeDasharray="0.1 8"
      strokeLinecap="round"
    />
  );
}
