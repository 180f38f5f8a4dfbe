import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Ear from 'lucide-react-native/icons/ear';
import Headphones from 'lucide-react-native/icons/headphones';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';

import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import { CaptionedButton } from '../../../components/CaptionedButton';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/MenuSheet';
import type { AudioRoute } from '../../../platform/audioSession';
import { useToast } from '../toast/useToast';

const ROUTES: Record<AudioRoute, { title: string; icon: LucideIcon }> = {
  speaker: { title: 'Speaker', icon: Volume },
  earpiece: { title: 'Earpiece', icon: Ear },
  bluetooth: { title: 'Bluetooth', icon: Bluetooth },
  wired: { title: 'Headphones', icon: Headphones },
};

export function AudioRouteButton({
  hasCaption,
  disabled,
}: {
  hasCaption?: boolean;
  disabled?: boolean;
}) {
  const { audioSession } = useDependencies().services;
  const { showMessage } = useToast();
  const currentRoute = useAppSelector(state => state.mediaSession.audioRoute);
  const availableRoutes = useAppSelector(state => state.mediaSession.availableAudioRoutes);
  const [isOpen, setIsOpen] = useState(false);

  const { title, icon } = ROUTES[currentRoute];
  const label = `Audio output: ${title}`;
  const buttonProps = { icon, disabled, onPress: () => setIsOpen(true) };

  function selectRoute(route: AudioRoute) {
    audioSession
      .setRoute(route)
      .catch(() => showMessage(`Couldn’t switch to ${ROUTES[route].title}.`));
  }

  return (
    <>
      {hasCaption ? (
        <CaptionedButton {...buttonProps} caption={title} aria-label={label} />
      ) : (
        <IconButton {...buttonProps} label={label} />
      )}
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Play sound through"
        items={availableRoutes.map(route => ({
          ...ROUTES[route],
          isSelected: route === currentRoute,
          onPress: () => selectRoute(route),
        }))}
      />
    </>
  );
}
