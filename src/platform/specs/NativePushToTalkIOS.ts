import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** One callback of `PTChannelManagerDelegate`, or an event of TurnCapture.swift. */
export type ChannelEvent = {
  type:
    | 'joined'
    | 'restored'
    | 'joinFailed'
    | 'left'
    | 'leaveFailed'
    | 'appTransmissionBegan'
    | 'systemTransmissionBegan'
    | 'headsetTransmissionBegan'
    | 'beginFailed'
    | 'transmissionEnded'
    | 'audioActivated'
    | 'audioDeactivated'
    | 'captureStarted'
    | 'audioCaptured'
    | 'captureFailed'
    | 'captureEnded'
    | 'pushReceived'
    | 'tokenReceived';
  /** The room id for `restored` and `pushReceived`, the hex token, base64 PCM, a failure's cause, or empty. */
  detail: string;
};

/** The outcome of each `request` method arrives as an event. */
export interface Spec extends TurboModule {
  /** Emits the events queued since launch, and later events as they occur. */
  startEvents(): void;
  /** Rejects where PushToTalk is unavailable, such as in the simulator. */
  requestJoin(roomId: string, roomName: string): Promise<void>;
  requestLeave(): void;
  requestBeginTransmitting(): void;
  requestStopTransmitting(): void;
  updateChannel(
    roomId: string,
    roomName: string,
    canTalk: boolean,
    isConnected: boolean,
  ): Promise<void>;
  /** Does nothing on iOS 16, where the buttons are always enabled. */
  setHeadsetButtonsEnabled(isEnabled: boolean): Promise<void>;
  setCaptureEnabled(isEnabled: boolean): void;
  /** Captures the running transmission, if capture is enabled. */
  startCapture(): void;
  setSpeakerName(name: string | null): Promise<void>;

  readonly onChannelEvent: CodegenTypes.EventEmitter<ChannelEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PushToTalkIOS');
