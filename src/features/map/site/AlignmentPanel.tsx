import Focus from 'lucide-react-native/icons/focus';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { InlineError } from '../../../components/InlineError';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRoom } from '../../base/rooms/RoomContext';
import { EditPanel } from '../components/EditPanel';
import { formatDistance } from '../lib/distance';
import { type PlanFrame, toPlacement } from '../lib/planFrame';
import { useUnitSystem } from '../useUnitSystem';
import { MoveControl, RotationControl, SizeControl } from './AlignmentControls';
import { sendSitePlan } from './siteThunks';
import type { PlanDraft } from './useSitePlan';

const TOOL_OPTIONS = [
  { value: 'map', label: 'Map' },
  { value: 'move', label: 'Move' },
  { value: 'size', label: 'Size' },
  { value: 'rotate', label: 'Rotate' },
] as const;

/** With `map`, gestures move the camera. With every other tool they move the plan. */
export type AlignmentTool = (typeof TOOL_OPTIONS)[number]['value'];

interface Props {
  draft: PlanDraft;
  tool: AlignmentTool;
  zoom: number;
  onToolChange: (tool: AlignmentTool) => void;
  onFrameChange: (frame: PlanFrame) => void;
  onMoveToView: () => void;
  onClose: () => void;
}

/** Aligns a plan with one finger or a screen reader, and saves it. `children` are the last row. */
export function AlignmentPanel({
  draft,
  tool,
  zoom,
  onToolChange,
  onFrameChange,
  onMoveToView,
  onClose,
  children,
}: PropsWithChildren<Props>) {
  const dispatch = useAppDispatch();
  const roomId = useRoom().id;
  const unitSystem = useUnitSystem();
  const uploadRef = useRef<AbortController>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const placement = toPlacement(draft.frame);
  const controlProps = { frame: draft.frame, onChange: onFrameChange };
  const hints = {
    map: 'Move the map until it shows your site',
    move: 'Drag, pinch or twist the plan',
    size: `The longer side is ${formatDistance(placement.sizeM, unitSystem)}`,
    rotate: `Rotated by ${Math.round(placement.rotationDeg)}°`,
  };

  useEffect(() => () => uploadRef.current?.abort(), []);

  async function savePlan() {
    uploadRef.current = new AbortController();
    setIsSaving(true);
    setErrorMessage(undefined);
    try {
      await dispatch(sendSitePlan(roomId, draft.source, placement, uploadRef.current.signal));
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsSaving(false);
    }
  }

  return (
    <EditPanel
      hint={hints[tool]}
      confirmLabel="Save plan"
      isSaving={isSaving}
      footer={children}
      onConfirm={() => void savePlan()}
      onCancel={onClose}
    >
      <SegmentedControl
        label="Align the site plan"
        options={TOOL_OPTIONS}
        value={tool}
        onChange={onToolChange}
      />
      {tool === 'map' && (
        <Button
          label="Put the plan here"
          icon={Focus}
          variant="tonal"
          size="compact"
          maxFontSizeMultiplier={1.4}
          onPress={onMoveToView}
        />
      )}
      {tool === 'move' && <MoveControl {...controlProps} zoom={zoom} />}
      {tool === 'size' && <SizeControl {...controlProps} />}
      {tool === 'rotate' && <RotationControl {...controlProps} />}
      <InlineError message={errorMessage} />
      <DiscardGuard hasChanges />
    </EditPanel>
  );
}
