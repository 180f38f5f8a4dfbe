import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { InlineError } from '../../../components/InlineError';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { createTextValidator } from '../../../utils/text';
import { useRoom } from '../../base/rooms/RoomContext';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { describeSurroundings } from '../lib/baseMap';
import type { MapItem } from '../lib/mapItems';
import type { Coordinates } from '../lib/projection';
import { sendMeetPin } from '../mapThunks';
import { sendSitePoint } from '../site/siteThunks';
import { useUnitSystem } from '../useUnitSystem';

const TYPE_OPTIONS = [
  { value: 'pin', label: 'Meeting point' },
  { value: 'point', label: 'Site point' },
] as const;

const FORMS = {
  pin: {
    noun: 'meeting point',
    defaultLabel: 'Meet here',
    action: 'Set meeting point',
    icon: Flag,
  },
  point: { noun: 'site point', defaultLabel: '', action: 'Add point', icon: Signpost },
};

/** A meet pin or site point that the user is naming. */
export interface NewPoint {
  type: keyof typeof FORMS;
  coordinates: Coordinates;
  /** The point that is being edited. */
  replacedPoint?: Pick<MapItem, 'id' | 'name'>;
}

interface Props {
  /** The sheet is open while this is set. */
  point?: NewPoint;
  hasOwnPin: boolean;
  onChange: (point: NewPoint | undefined) => void;
}

/** The form outlives the sheet, so a label survives closing it to choose another point. */
export function NewPointSheet({ point, hasOwnPin, onChange }: Props) {
  const dispatch = useAppDispatch();
  const room = useRoom();
  const unitSystem = useUnitSystem();
  const { pinLabelMaxLength } = useCurrentUser().inputLimits;
  const { selectAction, sheetProps } = useSheetSelection({
    isOpen: point !== undefined,
    onClose: () => onChange(undefined),
  });
  const type = point?.type ?? 'pin';
  const replacedPoint = point?.replacedPoint;
  const { noun, defaultLabel, action, icon } = FORMS[type];
  const { control, formState, handleSubmit, reset, setError } = useForm({
    values: { label: replacedPoint?.name ?? defaultLabel },
    resetOptions: { keepDirtyValues: true },
  });
  const pinNote = hasOwnPin
    ? 'This replaces your earlier one and notifies the room.'
    : 'This notifies the room.';

  const submitPoint = handleSubmit(async ({ label }) => {
    if (!point) {
      return;
    }
    const content = { ...point.coordinates, label };
    try {
      await dispatch(
        type === 'pin'
          ? sendMeetPin(room, content)
          : sendSitePoint(room.id, content, replacedPoint?.id),
      );
      selectAction(() => reset({ label: FORMS.pin.defaultLabel }, { keepDirtyValues: false }));
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      {...sheetProps}
      title={`${replacedPoint ? 'Edit' : 'New'} ${noun}`}
      message={point && describeSurroundings(point.coordinates, unitSystem)}
    >
      {point && !replacedPoint && room.permissions.includes('editRoom') && (
        <SegmentedControl
          label="Kind of point"
          optionRole="radio"
          options={TYPE_OPTIONS}
          value={type}
          onChange={newType => onChange({ ...point, type: newType })}
        />
      )}
      <FormTextField
        control={control}
        name="label"
        rules={{
          validate: createTextValidator('Enter a label, such as “Gate B”.', pinLabelMaxLength),
        }}
        label="Label"
        characterLimit={pinLabelMaxLength}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitPoint()}
      />
      <InlineError message={formState.errors.root?.message} />
      <Button
        label={replacedPoint ? 'Save' : action}
        icon={icon}
        isLoading={formState.isSubmitting}
        onPress={submitPoint}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {type === 'pin' ? pinNote : 'It stays on everyone’s map until a host removes it.'}
      </Text>
    </Sheet>
  );
}
