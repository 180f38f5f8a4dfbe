import ImagePlus from 'lucide-react-native/icons/image-plus';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';

import type { SplashKind } from '../../../../api/generated';
import { useDependencies } from '../../../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { makeStyles } from '../../../../theme/theme';
import { useRoom } from '../../../base/rooms/RoomContext';
import { SPLASH_IMAGE_FIELDS } from '../splashFields';
import { previewStarted, previewStopped } from '../splashSlice';
import { useSplashFile } from '../useSplashFile';
import { SplashView } from './SplashView';

const IMAGE_SIZE_PX = 1600;

export function SplashImageEditor({ kind }: { kind: SplashKind }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const room = useRoom();
  const { photoPicker } = useDependencies().services;
  const isPreviewing = useAppSelector(state => state.splash.preview?.kind === kind);
  const field = SPLASH_IMAGE_FIELDS[kind];
  const { isSaving, replaceFile, resetFile } = useSplashFile(field, () =>
    photoPicker.pickPhotos({ source: 'library', maxCount: 1, maxSizePx: IMAGE_SIZE_PX }),
  );

  return (
    <>
      <SplashView kind={kind} style={styles.splash}>
        <IconButton
          icon={isPreviewing ? Square : Play}
          label={isPreviewing ? 'Stop preview' : 'Preview with music'}
          variant="overlay"
          onPress={() =>
            dispatch(isPreviewing ? previewStopped() : previewStarted({ roomId: room.id, kind }))
          }
        />
      </SplashView>
      <View style={styles.buttons}>
        <Button
          label="Choose image"
          icon={ImagePlus}
          variant="tonal"
          size="compact"
          isLoading={isSaving}
          style={styles.button}
          onPress={replaceFile}
        />
        {room[field] && (
          <Button
            label="Use default"
            aria-label="Use default image"
            variant="secondary"
            size="compact"
            disabled={isSaving}
            style={styles.button}
            onPress={resetFile}
          />
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  splash: { flexGrow: 1, maxHeight: 420 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
