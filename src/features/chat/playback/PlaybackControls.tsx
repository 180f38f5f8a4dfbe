import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ComponentProps } from 'react';

import { IconButton } from '../../../components/IconButton';
import { Waveform } from '../../recordings/components/Waveform';
import { getBubbleColors } from '../components/message/bubbleTheme';
import { describeAttachment } from '../lib/attachments';
import type { AttachmentPlayback } from './useAttachmentPlayback';

/** An audio file has no measured levels. */
const UNIFORM_LEVELS = [12];

interface PlayButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  playback: AttachmentPlayback;
}

export function PlayButton({
  playback: { file, isPlaying, hasDownloadFailed, togglePlaying },
  variant,
}: PlayButtonProps) {
  const playIcon = hasDownloadFailed ? RotateCw : Play;
  return (
    <IconButton
      icon={isPlaying ? Pause : playIcon}
      label={`${isPlaying ? 'Pause' : 'Play'} ${describeAttachment(file)}`}
      variant={variant}
      onPress={togglePlaying}
    />
  );
}

export function SeekBar({
  playback,
  isOwn = false,
}: {
  playback: AttachmentPlayback;
  isOwn?: boolean;
}) {
  const { role } = playback.file;
  const { accent, secondary } = getBubbleColors(isOwn);
  return (
    <Waveform
      levels={role?.type === 'voice' ? role.waveform : UNIFORM_LEVELS}
      height={32}
      positionSec={playback.positionSec}
      durationSec={playback.durationSec}
      onSeek={playback.seekTo}
      playedColor={accent}
      remainingColor={secondary}
      hasTimes={false}
    />
  );
}
