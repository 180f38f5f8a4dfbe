import { Text } from '../../../components/Text';
import { makeStyles, useTheme } from '../../../theme/theme';
import { type Camera, getScreenOffset } from '../lib/camera';
import { formatDistance, getRoundDistanceM, type UnitSystem } from '../lib/distance';
import { getMetersPerUnit, getWorldSize, type Point } from '../lib/projection';
import { Anchor } from '../viewport/Anchor';
import { OverlayPath } from '../viewport/OverlayPath';
import type { ReadonlyCamera } from '../viewport/sharedCamera';
import { useMapColors } from '../viewport/useMapColors';

const RING_NUMBERS = [1, 2, 3, 4, 5, 6];
/** In screen points, as are the next three. */
const MAX_RING_INTERVAL = 110;
const MAX_COMPASS_RADIUS = 135;
const DIAL_WIDTH = 26;
const TICK_LENGTH = 5;
const TICK_COUNT = 72;
const CARDINAL_DIRECTIONS = [
  { text: 'N', x: 0, y: -1 },
  { text: 'E', x: 1, y: 0 },
  { text: 'S', x: 0, y: 1 },
  { text: 'W', x: -1, y: 0 },
];

/** Lengths are in projected units. */
interface Rings extends Point {
  unitSystem: UnitSystem;
  intervalM: number;
  interval: number;
  compassRadius: number;
}

interface Props {
  camera: ReadonlyCamera;
  rings: Rings;
}

export function getRings({ x, y }: Point, zoom: number, unitSystem: UnitSystem): Rings {
  const metersPerUnit = getMetersPerUnit({ x, y });
  const intervalM = getRoundDistanceM(
    (MAX_RING_INTERVAL * metersPerUnit) / getWorldSize(zoom),
    unitSystem,
  );
  const interval = intervalM / metersPerUnit;
  const compassRadius = Math.floor(MAX_COMPASS_RADIUS / getWorldSize(zoom) / interval) * interval;
  return { x, y, unitSystem, intervalM, interval, compassRadius };
}

function buildCircle(camera: Camera, center: Point, projectedRadius: number): string {
  'worklet';
  const { x, y } = getScreenOffset(camera, center);
  const radius = projectedRadius * getWorldSize(camera.zoom);
  const arc = `A${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}`;
}

/** Concentric distance rings, one of which carries a compass scale. Render inside an `Svg`. */
export function RangeRings({ camera, rings }: Props) {
  const { colors } = useTheme();
  const { compassDial } = useMapColors();

  function buildRings(current: Camera): string {
    'worklet';
    return RING_NUMBERS.map(ringNumber =>
      buildCircle(current, rings, ringNumber * rings.interval),
    ).join('');
  }

  function buildDial(current: Camera): string {
    'worklet';
    return buildCircle(current, rings, rings.compassRadius);
  }

  function buildTicks(current: Camera): string {
    'worklet';
    const { x, y } = getScreenOffset(current, rings);
    const radius = rings.compassRadius * getWorldSize(current.zoom);
    return Array.from({ length: TICK_COUNT }, (_value, index) => {
      const sine = Math.sin((2 * Math.PI * index) / TICK_COUNT);
      const cosine = Math.cos((2 * Math.PI * index) / TICK_COUNT);
      const innerRadius = radius - (index % 9 === 0 ? 2 : 1) * TICK_LENGTH;
      return `M${x + sine * radius} ${y + cosine * radius}L${x + sine * innerRadius} ${y + cosine * innerRadius}`;
    }).join('');
  }

  return (
    <>
      <OverlayPath
        camera={camera}
        buildPath={buildDial}
        stroke={compassDial}
        strokeWidth={DIAL_WIDTH}
      />
      <OverlayPath
        camera={camera}
        buildPath={buildRings}
        stroke={colors.primary}
        strokeOpacity={0.3}
      />
      <OverlayPath
        camera={camera}
        buildPath={buildTicks}
        stroke={colors.primary}
        strokeOpacity={0.55}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </>
  );
}

export function RangeRingLabels({ camera, rings }: Props) {
  const styles = useStyles();
  const getPoint = (direction: Point, radius: number) => ({
    x: rings.x + direction.x * radius,
    y: rings.y + direction.y * radius,
  });
  const labels = [
    ...CARDINAL_DIRECTIONS.map(direction => ({
      text: direction.text,
      point: getPoint(direction, rings.compassRadius),
    })),
    ...RING_NUMBERS.map(ringNumber => ({
      text: formatDistance(ringNumber * rings.intervalM, rings.unitSystem),
      point: getPoint({ x: -Math.SQRT1_2, y: Math.SQRT1_2 }, ringNumber * rings.interval),
    })),
  ];

  return labels.map(({ text, point }) => (
    <Anchor key={text} camera={camera} point={point}>
      <Text
        aria-hidden
        variant="micro"
        color="primary"
        allowFontScaling={false}
        style={styles.label}
      >
        {text}
      </Text>
    </Anchor>
  ));
}

const useStyles = makeStyles(({ colors, radius }) => ({
  label: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.md,
    overflow: 'hidden',
    fontSize: 10,
    textAlign: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
