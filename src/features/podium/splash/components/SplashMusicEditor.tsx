import Music from 'lucide-react-native/icons/music';
import Undo from 'lucide-react-native/icons/undo-2';

import { useDependencies } from '../../../../app/dependencies';
import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useSplashFile } from '../useSplashFile';

export function SplashMusicEditor() {
  const { splashMusicName } = useRoom();
  const { fileUi } = useDependencies().services;
  const { isSaving, replaceFile, resetFile } = useSplashFile('splashMusicUrl', () =>
    fileUi.pickFiles({ type: 'audio', allowsMultiple: false }),
  );

  return (
    <ListCard>
      <ListRow
        icon={Music}
        title={splashMusicName ?? 'Squelch theme'}
        trailing={
          <Button
            label="Change"
            aria-label="Change music"
            variant="tonal"
            size="compact"
            maxFontSizeMultiplier={1.3}
            isLoading={isSaving}
            onPress={replaceFile}
          />
        }
      />
      {splashMusicName && (
        <ListRow
          icon={Undo}
          title="Use the Squelch theme"
          trailing={null}
          disabled={isSaving}
          onPress={resetFile}
        />
      )}
    </ListCard>
  );
}
