import { SerialQueue } from '../../../utils/SerialQueue';
import type { BackgroundPushToTalk, BackgroundTalkEvent,  TalkChannel } from '../../backgroundPushToTalk';
import type { CrashReporter } from '../../crashReporter';
import type { ChannelEvent, Spec } from '../../specs/NativePushToTalkIOS';
import type { WakeLock } from '../../wakeLock';
import { BufferedEmitter } from '../BufferedEmitter';
import { ConditionWaiter } from '../ConditionWaiter';
import { SystemAudio } from './SystemAudio';
import { Transmitter } from './Transmitter';

/** Longer than the 30 s for which the relay keeps a turn for a waking phone. */
export const PUSHED_TURN_TIMEOUT_MS = 35_000;
/** Every wake-up reconnects. iOS is told only of an outage that lasts longer than this. */
export const OUTAGE_DELAY_MS = 15_000;

/**
 * Drives Apple's PushToTalk framework. While no channel is joined, WebRTC activates audio itself,
 * so talking still works in the foreground after iOS has refused a join.
 */
export class IosPushToTalk implements BackgroundPushToTalk {
  readonly suspendsBetweenTurns = true;

  private readonly events = new BufferedEmitter<BackgroundTalkEvent>();
  private readonly channelQueue = new SerialQueue();
  private readonly waiters = {
    channel: new ConditionWaiter(),
    playback: new ConditionWaiter(),
    transmission: new ConditionWaiter(),
  };
  private readonly transmitter: Transmitter;
  private readonly audio: SystemAudio;
  private isJoined = false;
  private isLeaveRequested = false;
  /** Between `beginTransmission` and `endTransmission`, with or without a channel. */
  private isAppTransmitting = false;
  private isCaptureRequested = false;
  private speakerName: string | null = null;
  /** Set while iOS shows the speaker of a push instead of `speakerName`. */
  private pushedTurnTimer?: ReturnType<typeof setTimeout>;
  private outageTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly nativeModule: Spec,
    wakeLock: WakeLock,
    private readonly crashReporter: CrashReporter,
  ) {
    this.audio = new SystemAudio(wakeLock, this.events);
    this.transmitter = new Transmitter(nativeModule);
    nativeModule.onChannelEvent(event => {
      this.handleEvent(event);
      this.audio.reportPlayability(this.isJoined);
      Object.values(this.waiters).forEach(waiter => waiter.checkConditions());
    });
    nativeModule.startEvents();
  }

  setChannel(channel: TalkChannel | null): Promise<void> {
    clearTimeout(this.outageTimer);
    if (channel && !channel.isConnected) {
      this.outageTimer = setTimeout(() => {
        this.channelQueue.run(() => this.showOutage(channel)).catch(this.crashReporter.reportError);
      }, OUTAGE_DELAY_MS);
    }
    return this.channelQueue.run(() => (channel ? this.applyChannel(channel) : this.leaveChannel()));
  }

  async setSpeakerName(name: string | null): Promise<void> {
    if (name !== this.speakerName || this.pushedTurnTimer !== undefined) {
      this.speakerName = name;
      await this.applySpeakerName();
    }
    await this.waiters.playback.waitUntil(
      'PushToTalk audio activation',
      () => this.audio.isActive || !this.isJoined || this.speakerName === null,
    );
  }

  async beginTransmission(): Promise<void> {
    this.isAppTransmitting = true;
    if (!this.isJoined) {
      // A join in progress is about to take the audio session from WebRTC.
      await this.channelQueue.run(() => Promise.resolve());
    }
    if (!this.isJoined || !this.isAppTransmitting) {
      return;
    }

    const { transmitter } = this;
    transmitter.setRequested(true);
    try {
      await this.waiters.transmission.waitUntil(
        'PushToTalk transmission',
        () => !transmitter.isRequested || (transmitter.status === 'transmitting' && this.audio.isActive),
      );
    } catch (error) {
      this.isAppTransmitting = false;
      transmitter.handleBeginFailure();
      throw error;
    }
  }

  beginCapturedTransmission(): Promise<void> {
    this.isCaptureRequested = true;
    return this.beginTransmission().finally(() => {
      this.isCaptureRequested = false;
    });
  }

  endTransmission(): Promise<void> {
    this.isAppTransmitting = false;
    this.transmitter.setRequested(false);
    this.waiters.transmission.checkConditions();
    return Promise.resolve();
  }

  hasSystemTones(): boolean {
    return this.isJoined;
  }

  setCaptureEnabled(isEnabled: boolean): void {
    this.nativeModule.setCaptureEnabled(isEnabled);
  }

  addListener(listener: (event: BackgroundTalkEvent) => void): void {
    this.events.addListener(listener);
  }

  private async applyChannel({ roomId, roomName, canTalk, hasHeadsetButtons }: TalkChannel): Promise<void> {
    const wasJoined = this.isJoined;
    this.isLeaveRequested = false;
    if (!wasJoined) {
      const join = this.waiters.channel.waitUntil('PushToTalk join', () => this.isJoined);
      await Promise.all([join, this.nativeModule.requestJoin(roomId, roomName)]);
    }
    await this.nativeModule.updateChannel(roomId, roomName, canTalk, true);

    // A turn that began before the join is silent until iOS knows of it.
    if (!wasJoined && this.isAppTransmitting) {
      this.transmitter.setRequested(true);
    }
    if (!wasJoined && this.speakerName !== null) {
      await this.applySpeakerName();
    }
    await this.nativeModule.setHeadsetButtonsEnabled(hasHeadsetButtons);
  }

  private async showOutage({ roomId, roomName, canTalk }: TalkChannel): Promise<void> {
    if (this.isJoined) {
      await this.nativeModule.updateChannel(roomId, roomName, canTalk, false);
    }
  }

  private async leaveChannel(): Promise<void> {
    if (this.isJoined) {
      this.isLeaveRequested = true;
      this.nativeModule.requestLeave();
      await this.waiters.channel.waitUntil('PushToTalk leave', () => !this.isJoined);
    }
  }

  private async applySpeakerName(): Promise<void> {
    clearTimeout(this.pushedTurnTimer);
    this.pushedTurnTimer = undefined;
    if (this.isJoined) {
      await this.nativeModule.setSpeakerName(this.speakerName);
    }
  }

  private async handlePush(roomId: string): Promise<void> {
    // iOS shows the push's speaker until it is cleared, even if the turn never reaches the app.
    clearTimeout(this.pushedTurnTimer);
    this.pushedTurnTimer = setTimeout(() => {
      this.applySpeakerName().catch(this.crashReporter.reportError);
    }, PUSHED_TURN_TIMEOUT_MS);

    await this.waiters.playback.waitUntil('Audio activation after a push', () => this.audio.isActive);
    this.events.emit({ type: 'turnPushReceived', roomId });
  }

  private handleEvent({ type, detail }: ChannelEvent): void {
    switch (type) {
      case 'joined':
        this.isJoined = true;
        break;
      case 'restored':
        if (!this.isJoined) {
          this.isJoined = true;
          this.events.emit({ type: 'channelRestored', roomId: detail });
        }
        break;
      case 'left':
        this.isJoined = false;
        this.transmitter.reset();
        if (!this.isLeaveRequested) {
          this.events.emit({ type: 'channelLeft' });
        }
        break;
      case 'joinFailed':
        this.waiters.channel.rejectAll(new Error(`PushToTalk ${type}: ${detail}`));
        this.events.emit({ type });
        break;
      case 'leaveFailed':
        this.waiters.channel.rejectAll(new Error(`PushToTalk ${type}: ${detail}`));
        break;
      case 'appTransmissionBegan':
        this.transmitter.handleBegin('app');
        if (this.isCaptureRequested) {
          // The event comes first, because its listener enables capture.
          this.events.emit({ type: 'transmissionStarted', capturedAtMs: Date.now() });
          this.nativeModule.startCapture();
        }
        break;
      case 'systemTransmissionBegan':
        this.transmitter.handleBegin('system');
        this.events.emit({ type: 'transmissionStarted', capturedAtMs: this.audio.getCaptureTimeMs() });
        break;
      case 'headsetTransmissionBegan':
        this.transmitter.handleBegin('system');
        this.events.emit({ type: 'headsetTransmissionStarted', capturedAtMs: this.audio.getCaptureTimeMs() });
        break;
      case 'beginFailed':
        this.transmitter.handleBeginFailure();
        this.waiters.transmission.rejectAll(new Error(`PushToTalk ${type}: ${detail}`));
        break;
      case 'transmissionEnded':
        if (this.transmitter.handleEnd()) {
          this.isAppTransmitting = false;
          this.events.emit({ type: 'transmissionEnded' });
        }
        break;
      case 'audioActivated':
      case 'audioDeactivated':
        this.audio.setActive(type === 'audioActivated');
        break;
      case 'captureStarted':
      case 'captureEnded':
        this.audio.setCapturing(type === 'captureStarted');
        break;
      case 'audioCaptured':
        this.audio.handleChunk(detail);
        break;
      case 'captureFailed':
        this.events.emit({ type });
        this.crashReporter.reportError(new Error(`PushToTalk ${type}: ${detail}`));
        break;
      case 'pushReceived':
        this.handlePush(detail).catch(this.crashReporter.reportError);
        break;
      case 'tokenReceived':
        this.events.emit({ type: 'tokenReceived', token: detail });
        break;
    }
  }
}
