import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import type { InkStroke } from '../../../../api/generated';
import { useAppSelector } from '../../../../app/redux';
import type { Size } from '../../../../components/useMeasuredSize';
import { INK_COLORS } from '../../../../theme/podiumColors';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import type { PageAddress } from '../documentSlice';
import { buildStrokePath } from '../lib/pageGeometry';
import { useAnnotationGesture } from '../useAnnotationGesture';
import { LaserPointer } from './LaserPointer';

/** A fraction of the page's width, so that ink covers the same words on every screen. */
const STROKE_WIDTH_RATIO = 0.009;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const Stroke = memo(function Stroke({ stroke, ...size }: Size & { stroke: InkStroke }) {
  return (
    <Path
      testID="ink-stroke"
      d={buildStrokePath(stroke.points, size)}
      stroke={INK_COLORS[stroke.color]}
    />
  );
});

interface Props {
  page: PageAddress;
  strokes: InkStroke[];
  size: Size;
}

/** The ink and the laser pointer over one page, and the presenter's touches on it. */
export function AnnotationLayer({ page, strokes, size }: Props) {
  const { id: userId } = useCurrentUser();
  const { gesture, touchPoints, tool, color } = useAnnotationGesture(page, size);
  const receivedPoint = useAppSelector(({ document: { pointer } }) =>
    pointer && pointer.authorId !== userId ? pointer.point : null,
  );
  const remotePoint = useDerivedValue(() => receivedPoint);
  const localPoint = useDerivedValue(() =>
    tool === 'pointer' ? (touchPoints.get()[0] ?? null) : null,
  );
  const touchPathProps = useAnimatedProps(() => ({
    d: buildStrokePath(tool === 'pen' ? touchPoints.get() : [], size) || 'M0 0',
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg {...size} pointerEvents="none">
          <G
            fill="none"
            strokeWidth={size.width * STROKE_WIDTH_RATIO}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {strokes.map(stroke => (
              <Stroke key={stroke.id} stroke={stroke} {...size} />
            ))}
            <AnimatedPath stroke={INK_COLORS[color]} animatedProps={touchPathProps} />
          </G>
        </Svg>
        <LaserPointer testID="laser-pointer" point={remotePoint} size={size} moveDurationMs={140} />
        <LaserPointer point={localPoint} size={size} moveDurationMs={0} />
      </View>
    </GestureDetector>
  );
}
