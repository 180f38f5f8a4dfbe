import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Profile, ScheduledEvent } from '../api/generated';
import type { SafetyNumber } from '../features/base/encryption/useSafetyNumber';
import type { UpgradeReason } from '../features/billing/lib/upgradeReasons';

export type AuthStackParams = {
  SignIn: undefined;
  VerifyCode: { email: string };
};

export type HomeTabParams = {
  Rooms: undefined;
  Discover: undefined;
  Settings: undefined;
};

export type RoomTabParams = {
  Live: undefined;
  Chat: { messageId?: string } | undefined;
  Map: { user: Profile } | undefined;
  Engage: { section: 'polls' | 'questions' | 'events' } | undefined;
};

export type MainStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  CreateRoom: undefined;
  Plans: { reason?: UpgradeReason } | undefined;
  JoinRoom: undefined;
  ScanInvite: undefined;
  RoomPreview: { code: string } | { roomId: string };
  BlockedPeople: undefined;
  SavedAreas: undefined;

  EditProfile: undefined;
  NotificationSettings: undefined;
  RadioCheck: undefined;
  TalkButton: undefined;
  TalkSettings: undefined;
  Appearance: undefined;
  Usage: undefined;
  Privacy: undefined;
  About: undefined;
  Licenses: undefined;
  DeleteAccount: undefined;

  Room: { roomId: string } & Partial<NavigatorScreenParams<RoomTabParams>>;
  EditRoom: { roomId: string };
  PinnedMessages: { roomId: string };
  SearchMessages: { roomId: string };
  RoomInfo: { roomId: string };
  RoomMedia: { roomId: string };
  Members: { roomId: string };
  AddPeople: { roomId: string };
  SafetyNumbers: { roomId: string };
  SafetyNumber: { roomId: string; user: Profile };
  ScanSafetyNumber: { roomId: string; user: Profile; safetyNumber: SafetyNumber };
  TransferRoom: { roomId: string };
  HostTools: { roomId: string; tab?: 'people' | 'invites' | 'log' | 'reports' };
  Replay: { roomId: string };
  Recordings: { roomId: string };
  Recording: { roomId: string; recordingId: string };
  BannedPeople: { roomId: string };
  SplashEditor: { roomId: string };
  PodiumFullScreen: { roomId: string };
  EventEditor: { roomId: string; event?: ScheduledEvent };
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = NativeStackScreenProps<
  AuthStackParams,
  Name
>;
export type MainScreenProps<Name extends keyof MainStackParams> = NativeStackScreenProps<
  MainStackParams,
  Name
>;

export function useMainNavigation() {
  return useNavigation<NativeStackNavigationProp<MainStackParams>>();
}
