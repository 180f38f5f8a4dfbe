import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { promptExplanationChanged } from './mediaSessionSlice';

/** Tells a listener why iOS is about to ask for the microphone. */
export function MicrophonePromptSheet() {
  const dispatch = useAppDispatch();
  const { selectAction, sheetProps } = useSheetSelection({
    isOpen: useAppSelector(state => state.mediaSession.isExplainingPrompt),
    onClose: () => dispatch(promptExplanationChanged(false)),
  });

  return (
    <Sheet
      {...sheetProps}
      title="You’re only listening"
      message="Your iPhone asks for the microphone before it plays a room. Nobody can hear you while you listen, and an orange bar always shows when you’re on air."
    >
      <Button label="Continue" onPress={() => selectAction()} />
    </Sheet>
  );
}
