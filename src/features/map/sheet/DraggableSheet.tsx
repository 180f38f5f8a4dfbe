import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMeasuredSize } from '../../../components/useMeasuredSize';
import { makeStyles } from '../../../theme/theme';
import { clamp } from '../lib/projection';

export type SheetPosition = 'collapsed' | 'half' | 'full';

const HALF_HEIGHT_RATIO = 0.58;
const MIN_HALF_BODY_HEIGHT = 120;
/** A release settles at the position nearest to where its velocity leads in this time. */
const FLING_DURATION_SEC = 0.15;
const SPRING_OPTIONS = { duration: 250, dampingRatio: 1, overshootClamping: true };

export interface DraggableSheetProps {
  position: SheetPosition;
  maxHeight: number;
  footer: ReactNode;
  onPositionChange: (position: SheetPosition) => void;
  /** Reports the height at rest, up to that of `half`. */
  onHeightChange: (height: number) => void;
}

function findNearestPosition(
  heights: Record<SheetPosition, number>,
  height: number,
): SheetPosition {
  'worklet';
  if (height <= heights.half / 2) {
    return 'collapsed';
  }
  return height <= (heights.half + heights.full) / 2 ? 'half' : 'full';
}

/** Unlike `Sheet`, leaves the screen behind it usable. Dragging `header` reveals `children`. */
export function DraggableSheet({
  position,
  maxHeight,
  header,
  footer,
  children,
  onPositionChange,
  onHeightChange,
}: PropsWithChildren<DraggableSheetProps & { header: ReactNode }>) {
  const styles = useStyles();
  const headerLayout = useMeasuredSize();
  const footerLayout = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const bodyHeight = useSharedValue(0);

  const fixedHeight = headerLayout.size.height + footerLayout.size.height;
  const full = clamp(maxHeight - fixedHeight, 0, contentHeight);
  const half = Math.min(
    Math.max(maxHeight * HALF_HEIGHT_RATIO - fixedHeight, MIN_HALF_BODY_HEIGHT),
    full,
  );
  const heights = { collapsed: 0, half, full };
  const targetHeight = heights[position];
  const isBodyClipped = targetHeight > 0 && targetHeight < contentHeight;
  const restingHeight = fixedHeight + Math.min(targetHeight, half);

  useEffect(() => {
    if (!isDragging) {
      bodyHeight.set(withSpring(targetHeight, SPRING_OPTIONS));
    }
  }, [bodyHeight, targetHeight, isDragging]);

  useEffect(() => onHeightChange(restingHeight), [onHeightChange, restingHeight]);

  function endDrag(newPosition: SheetPosition) {
    onPositionChange(newPosition);
    setIsDragging(false);
  }

  const pan = Gesture.Pan()
    .activeOffsetY([-8, 8])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onChange(({ changeY }) =>
      bodyHeight.set(clamp(bodyHeight.get() - changeY, 0, Math.max(maxHeight - fixedHeight, 0))),
    )
    .onEnd(({ velocityY }) => {
      const height = bodyHeight.get() - velocityY * FLING_DURATION_SEC;
      scheduleOnRN(endDrag, findNearestPosition(heights, height));
    });
  const bodyStyle = useAnimatedStyle(() => ({ height: bodyHeight.get() }));

  return (
    <View style={styles.sheet}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} onLayout={headerLayout.onLayout} style={styles.section}>
          <View testID="sheet-handle" style={styles.handle} />
          {header}
        </View>
      </GestureDetector>
      <Animated.View style={[styles.body, isBodyClipped && styles.clippedBody, bodyStyle]}>
        {(position !== 'collapsed' || isDragging) && (
          <ScrollView
            contentContainerStyle={styles.section}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
      <View onLayout={footerLayout.onLayout} style={styles.section}>
        {footer}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface, spacing }) => ({
  sheet: { ...raisedSurface, borderRadius: radius.sheet },
  section: { paddingHorizontal: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 6,
    borderRadius: radius.pill,
    opacity: 0.35,
    backgroundColor: colors.onSurfaceVariant,
  },
  body: { overflow: 'hidden' },
  clippedBody: { borderBottomWidth: 1, borderColor: colors.outline },
}));
