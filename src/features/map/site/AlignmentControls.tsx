import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Slider } from '../../../components/Slider';
import { makeStyles } from '../../../theme/theme';
import { getPointAtOffset } from '../lib/camera';
import { formatDistance } from '../lib/distance';
import {
  MAX_PLAN_SIZE_M,
  MIN_PLAN_SIZE_M,
  type PlanFrame,
  toPlacement,
  toPlanFrame,
} from '../lib/planFrame';
import { useUnitSystem } from '../useUnitSystem';

/** In screen points, so a closer zoom gives a finer step. */
const MOVE_STEP = 3;
const SIZE_STEP_RATIO = 1.01;
/** The size slider is logarithmic, with this many steps for each doubling. */
const SLIDER_STEP_COUNT = 10;

const MOVES = [
  { direction: 'west', icon: ArrowLeft, x: -MOVE_STEP, y: 0 },
  { direction: 'north', icon: ArrowUp, x: 0, y: -MOVE_STEP },
  { direction: 'south', icon: ArrowDown, x: 0, y: MOVE_STEP },
  { direction: 'east', icon: ArrowRight, x: MOVE_STEP, y: 0 },
];

interface Props {
  frame: PlanFrame;
  onChange: (frame: PlanFrame) => void;
}

function toSliderValue(sizeM: number): number {
  return Math.round(Math.log2(sizeM) * SLIDER_STEP_COUNT);
}

export function MoveControl({ frame, zoom, onChange }: Props & { zoom: number }) {
  const styles = useStyles();

  function movePlan(move: (typeof MOVES)[number]) {
    const newFrame = { ...frame, ...getPointAtOffset({ ...frame, zoom }, move) };
    const { lat, lng } = toPlacement(newFrame);
    onChange(newFrame);
    AccessibilityInfo.announceForAccessibility(`Centre at ${lat.toFixed(5)}, ${lng.toFixed(5)}`);
  }

  return (
    <View style={styles.row}>
      {MOVES.map(move => (
        <IconButton
          key={move.direction}
          icon={move.icon}
          label={`Move ${move.direction}`}
          variant="tonal"
          style={styles.fill}
          onPress={() => movePlan(move)}
        />
      ))}
    </View>
  );
}

export function SizeControl({ frame, onChange }: Props) {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const placement = toPlacement(frame);
  const { sizeM } = placement;
  const setSize = (newSizeM: number) => onChange(toPlanFrame({ ...placement, sizeM: newSizeM }));

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label="Slightly smaller"
        variant="tonal"
        onPress={() => setSize(sizeM / SIZE_STEP_RATIO)}
      />
      <View style={styles.fill}>
        <Slider
          label="Size"
          valueText={formatDistance(sizeM, unitSystem)}
          value={toSliderValue(sizeM)}
          min={toSliderValue(MIN_PLAN_SIZE_M)}
          max={toSliderValue(MAX_PLAN_SIZE_M)}
          step={1}
          onChange={value => setSize(2 ** (value / SLIDER_STEP_COUNT))}
        />
      </View>
      <IconButton
        icon={Plus}
        label="Slightly larger"
        variant="tonal"
        onPress={() => setSize(sizeM * SIZE_STEP_RATIO)}
      />
    </View>
  );
}

export function RotationControl({ frame, onChange }: Props) {
  const styles = useStyles();
  const degrees = Math.round(frame.rotationDeg);
  const setRotation = (rotationDeg: number) => onChange({ ...frame, rotationDeg });

  return (
    <View style={styles.row}>
      <IconButton
        icon={RotateCcw}
        label="1 degree anticlockwise"
        variant="tonal"
        onPress={() => setRotation(degrees - 1)}
      />
      <View style={styles.fill}>
        <Slider
          label="Rotation"
          valueText={`${degrees} degrees`}
          value={degrees}
          min={-180}
          max={180}
          step={5}
          onChange={setRotation}
        />
      </View>
      <IconButton
        icon={RotateCw}
        label="1 degree clockwise"
        variant="tonal"
        onPress={() => setRotation(degrees + 1)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, direction: 'ltr' },
  fill: { flex: 1 },
}));
