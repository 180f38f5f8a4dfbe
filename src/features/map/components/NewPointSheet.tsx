import Flag from 'lucide-react-native/icons/flag';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../api/errorMessages';
import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { InlineError } from '../../../components/InlineError';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { createTextValidator } from '../../../utils/text';
import { useRoom } from '../../base/rooms/RoomContext';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { describeSurroundings } from '../lib/baseMap';
import type { Coordinates } from '../lib/projection';
import { sendMeetPin } from '../mapThunks';

interface Props {
  /** The sheet is open while this is set. */
  coordinates?: Coordinates;
  isReplacement: boolean;
  onClose: () => void;
}

/** The form outlives the sheet, so a label survives closing it to choose another point. */
export function NewMeetPinSheet({ coordinates, isReplacement, onClose }: Props) {
  const dispatch = useAppDispatch();
  const room = useRoom();
  const { pinLabelMaxLength } = useCurrentUser().inputLimits;
  const { selectAction, sheetProps } = useSheetSelection({
    isOpen: coordinates !== undefined,
    onClose,
  });
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { label: 'Meet here' },
  });

  const submitMeetPin = handleSubmit(async ({ label }) => {
    if (!coordinates) {
      return;
    }
    try {
      await dispatch(sendMeetPin(room, { ...coordinates, label }));
      selectAction(reset);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      {...sheetProps}
      title="New meeting point"
      message={coordinates && describeSurroundings(coordinates)}
    >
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
        onSubmitEditing={() => submitMeetPin()}
      />
      <InlineError message={formState.errors.root?.message} />
      <Button
        label="Drop pin"
        icon={Flag}
        isLoading={formState.isSubmitting}
        onPress={submitMeetPin}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {isReplacement
          ? 'This replaces your pin and notifies the room.'
          : 'This notifies the room.'}
      </Text>
    </Sheet>
  );
}
