import { formatPercent } from '../../utils/format';
import type { RadioCheckOutcome } from './radioCheckSlice';

const MIN_VOLUME = 0.3;

export type Topic = 'microphone' | 'notifications' | 'battery' | 'volume' | 'network';
export type Remedy =
  'allowMicrophone' | 'openSystemSettings' | 'openNotificationSettings' | 'openBatterySettings';

export interface Finding {
  status: 'ok' | 'problem' | 'unknown';
  message: string;
  remedy?: Remedy;
}

interface Facts {
  hasMicrophonePermission: boolean;
  /** The user has denied the prompt, which the system may not show again. */
  isMicrophoneDenied: boolean;
  areNotificationsOn: boolean;
  isBatteryRestricted: boolean;
  volume: number;
  isOffline: boolean;
  isCheckRunning: boolean;
  outcome: RadioCheckOutcome | null;
}

function checkMicrophone({ hasMicrophonePermission, isMicrophoneDenied, outcome }: Facts): Finding {
  if (!hasMicrophonePermission) {
    return {
      status: 'problem',
      message: 'Nobody can hear you until you allow it.',
      remedy: isMicrophoneDenied ? 'openSystemSettings' : 'allowMicrophone',
    };
  }
  return outcome === 'silent' || outcome === 'noMicrophone'
    ? {
        status: 'problem',
        message: 'No sound. Uncover it, check your headset, and close other apps that record.',
      }
    : { status: 'ok', message: 'Allowed' };
}

function checkNotifications({ areNotificationsOn }: Facts): Finding {
  return areNotificationsOn
    ? { status: 'ok', message: 'On' }
    : {
        status: 'problem',
        message: 'Alerts and emergencies won’t show while your phone is locked.',
        remedy: 'openNotificationSettings',
      };
}

function checkBattery({ isBatteryRestricted }: Facts): Finding {
  return isBatteryRestricted
    ? {
        status: 'problem',
        message:
          'Your phone may stop Squelch while the screen is off. Turn off battery optimisation for it.',
        remedy: 'openBatterySettings',
      }
    : { status: 'ok', message: 'Not restricted' };
}

function checkVolume({ volume }: Facts): Finding {
  return volume < MIN_VOLUME
    ? {
        status: 'problem',
        message: `At ${formatPercent(volume)} you could miss a turn. Press volume up while your voice plays back.`,
      }
    : { status: 'ok', message: formatPercent(volume) };
}

function checkNetwork({ isCheckRunning, isOffline, outcome }: Facts): Finding {
  if (isOffline) {
    return { status: 'problem', message: 'You’re offline. Turn on Wi-Fi or mobile data.' };
  }
  if (isCheckRunning) {
    return { status: 'unknown', message: 'Testing…' };
  }
  if (outcome === 'blocked') {
    return {
      status: 'problem',
      message:
        'Switch to mobile data, turn off any VPN, or ask whoever runs this network to allow voice calls (UDP).',
    };
  }
  if (outcome === 'lossy') {
    return {
      status: 'problem',
      message: 'The signal is weak. Move, or switch between Wi-Fi and mobile data.',
    };
  }
  return outcome === 'clear' || outcome === 'silent'
    ? { status: 'ok', message: 'Voice gets through' }
    : { status: 'unknown', message: 'Start the check to test it' };
}

/** What could stop talk in the background, in the order of the screen. */
export function listFindings(facts: Facts): [Topic, Finding][] {
  return [
    ['microphone', checkMicrophone(facts)],
    ['network', checkNetwork(facts)],
    ['volume', checkVolume(facts)],
    ['notifications', checkNotifications(facts)],
    ['battery', checkBattery(facts)],
  ];
}
