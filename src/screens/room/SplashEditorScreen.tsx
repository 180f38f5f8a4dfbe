import { useEffect, useState } from 'react';

import type { SplashKind } from '../../api/generated';
import { useAppDispatch } from '../../app/redux';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { SplashImageEditor } from '../../features/podium/splash/components/SplashImageEditor';
import { SplashMusicEditor } from '../../features/podium/splash/components/SplashMusicEditor';
import { previewStopped } from '../../features/podium/splash/splashSlice';

const KINDS = [
  { value: 'opening', label: 'Opening' },
  { value: 'closing', label: 'Closing' },
] as const;

export function SplashEditorScreen() {
  const dispatch = useAppDispatch();
  const { name, encrypted } = useRoom();
  const [kind, setKind] = useState<SplashKind>('opening');

  useEffect(() => () => void dispatch(previewStopped()), [dispatch, kind]);

  return (
    <Screen>
      <Header title="Opening and closing" subtitle={name} />
      <ScrollBody>
        <SegmentedControl label="Screen" options={KINDS} value={kind} onChange={setKind} />
        <SplashImageEditor key={kind} kind={kind} />
        <SectionHeader title="Music" />
        <SplashMusicEditor />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          The first 10 seconds play when you go live and when you end. Use an MP3, M4A or WAV file
          of up to 25 MB.
          {encrypted && ' These images and the music aren’t end-to-end encrypted.'}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
