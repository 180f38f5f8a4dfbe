import { PermissionsAndroid } from 'react-native';

import type { ActivityKind } from '../../backgroundActivity';
import type { TalkChannel } from '../../backgroundPushToTalk';
import type { Control, ServiceNotification, ServiceType } from '../../specs/NativeForegroundServiceAndroid';

/** Everything that the one foreground service runs for. */
export interface ServiceState {
  channel: TalkChannel | null;
  speakerName: string | null;
  isTransmitting: boolean;
  activities: Map<ActivityKind, { description: string; onStop?: () => void }>;
}

/** Android throws for a type whose runtime permission is not granted. */
export async function getServiceTypes({ channel, activities }: ServiceState): Promise<ServiceType[]> {
  const hasAudio = channel !== null || activities.has('call');
  const types: ServiceType[] = hasAudio ? ['mediaPlayback'] : [];
  // Also for a muted member, because a host can unmute them while the app is in the background.
  if (hasAudio && (await PermissionsAndroid.check('android.permission.RECORD_AUDIO'))) {
    types.push('microphone');
  }
  const hasLocation = activities.has('location') || activities.has('emergency');
  if (hasLocation && (await PermissionsAndroid.check('android.permission.ACCESS_COARSE_LOCATION'))) {
    types.push('location');
  }
  if (activities.has('messages')) {
    types.push('specialUse');
  }
  return types;
}

function getChannelStatus(channel: TalkChannel, state: ServiceState): string {
  if (!channel.isConnected) {
    return 'No connection. Reconnecting…';
  }
  if (state.isTransmitting) {
    return 'You’re on air';
  }
  if (state.speakerName !== null) {
    return `${state.speakerName} is talking`;
  }
  return channel.canTalk ? 'Channel free' : 'Listening only';
}

function getControls(channel: TalkChannel, state: ServiceState): Control[] {
  if (state.isTransmitting) {
    return ['stop', 'leave'];
  }
  return channel.canTalk ? ['talk', 'leave'] : ['leave'];
}

export function buildNotification(state: ServiceState): ServiceNotification {
  const { channel } = state;
  const activities = [...state.activities.values()];
  const descriptions = activities.map(({ description }) => description);
  if (!channel) {
    const [title = '', ...otherDescriptions] = descriptions;
    const controls: Control[] = activities.some(({ onStop }) => onStop) ? ['stop'] : [];
    return { title, text: otherDescriptions.join(' · '), subText: '', controls, hasHeadsetButtons: false };
  }
  return {
    title: channel.roomName,
    text: getChannelStatus(channel, state),
    subText: descriptions.join(' · '),
    controls: getControls(channel, state),
    hasHeadsetButtons: channel.hasHeadsetButtons,
  };
}
